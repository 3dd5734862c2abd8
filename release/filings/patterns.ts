/** A pattern for any of the comma-separated patterns in `patternList`. */
export function anyOf(patternList: string): string {
  return `(?:${patternList.trim().split(/,\s+/).join('|')})`;
}

/** Matches any of the comma-separated patterns in `patternList` as whole words, in any letter case. */
export function compileWords(patternList: string): RegExp {
  return new RegExp(`\\b${anyOf(patternList)}\\b`, 'i');
}

export function compileCues(...cues: string[]): RegExp {
  return new RegExp(cues.join('|'), 'i');
}

export const APPLICATION = `\\b${anyOf('s?NDA, s?BLA, application, (?:re)?submission, filing')}s?\\b`;
export const AGENCY = anyOf('\\bFDA\\b, Food (?:and|&) Drug Administration');
/** Other regulators have applications and dates of the same names. */
export const US_CUE = new RegExp(`${AGENCY}|PDUFA|User Fee|\\bU\\.?S\\b|United States`);
export const PRODUCT_NOUN = `\\b${anyOf(`product, candidate, asset, vaccine, therapy, antibody, inhibitor,
  (?:ant)?agonist, agent, formulation, patch, spray, gel, cream, solution, suspension, injection, tablet`)}\\b`;
export const FUNCTION_WORD = `${anyOf('for, in, of, to, with, and, or, by, on, as, is, was, has, will, that, which, under')}\\b`;
export const NOUN_PHRASE = `(?:(?!${FUNCTION_WORD})[\\w'/-]+(?![\\w'/-]) ?)+`;
