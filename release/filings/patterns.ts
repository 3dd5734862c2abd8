/** A pattern for any of the comma-separated patterns in `patternList`. */
export function anyOf(patternList: string): string {
  return `(?:${patternList.trim().split(/,\s+/).join('|')})`;
}

export const APPLICATION = `\\b${anyOf('s?NDA, s?BLA, application, (?:re)?submission, filing')}s?\\b`;
export const AGENCY = anyOf('\\bFDA\\b, Food (?:and|&) Drug Administration');
