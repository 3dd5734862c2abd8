import { CUE, OTHER_SUBJECT, TRAILING_EFFECT, TRAILING_ROLE } from './action-cues';
import { findTargetMentions, normaliseNotation, type TargetMention } from './target-mentions';

/** What the cues so far make of the words that come next. */
type Scope = 'neutral' | 'action' | 'aside' | 'closed';

/** The targets that one sentence about a medicine, or one class name, says it acts on. */
export function findActedOnNames(sentence: string): string[] {
  const text = normaliseNotation(sentence);
  const mentions = findTargetMentions(text);
  if (mentions.length === 0 || OTHER_SUBJECT.test(text)) return [];
  const context = mentions.reduce(maskMention, text);
  const cues = Array.from(context.matchAll(CUE));

  return mentions
    .filter(({ start, end }) => {
      const precedingCues = cues.filter((cue) => cue.index + cue[0].length <= start);
      return isActedOn(precedingCues.reduce(applyCue, 'neutral'), context.slice(end));
    })
    .map(({ term }) => term.label);
}

/** A name may hold a cue ("tissue factor pathway inhibitor"), or separate another from its role. */
function maskMention(text: string, { start, end }: TargetMention): string {
  return text.slice(0, start) + ' '.repeat(end - start) + text.slice(end);
}

function applyCue(scope: Scope, { groups }: RegExpExecArray): Scope {
  if (scope === 'closed' || groups?.closing) return 'closed';
  if (groups?.aside) return 'aside';
  if (groups?.definition) return scope === 'aside' ? 'neutral' : scope;
  return 'action';
}

function isActedOn(scope: Scope, followingText: string): boolean {
  if (scope === 'closed' || scope === 'aside') return false;
  if (TRAILING_ROLE.test(followingText)) return true;
  return scope === 'action' && !TRAILING_EFFECT.test(followingText);
}
