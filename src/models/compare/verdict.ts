/** `unknown` when a side was not found or not understood, which is neither agreement nor difference. */
export type Verdict = 'same' | 'differs' | 'unknown';

/** One certain difference decides; `same` needs every part to be the same. */
export function combineVerdicts(verdicts: Verdict[]): Verdict {
  if (verdicts.includes('differs')) return 'differs';
  return verdicts.length === 0 || verdicts.includes('unknown') ? 'unknown' : 'same';
}
