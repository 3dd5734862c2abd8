const CONNECTIVES =
  'a|an|and|are|as|at|be|by|for|from|in|is|of|on|or|see|than|that|the|to|under|when|who|with|also|section|heading|subsection';
const FINAL_CONNECTIVE = new RegExp(String.raw`(?:,|(?:^|[\s(\[])(?:${CONNECTIVES}|See))$`);

/** Words that take a capital only where a sentence starts. */
const SENTENCE_OPENERS = [
  'The|This|These|There|It|An|No|All|Each',
  'In|For|If|When|As|At|After|Before|Prior|During|Since|Because|Due|Based|Although|Once|To',
  'Patients|Limited|Data|Experience|Caution|Use|Do|Administer',
].join('|');
const SENTENCE_START = String.raw`(?:${SENTENCE_OPENERS}) [a-z]`;
const LEADING_SENTENCE_START = new RegExp(`^${SENTENCE_START}`);
const UNPUNCTUATED_SENTENCE_START = new RegExp(
  String.raw`(?<=[\p{L}\d)\]]) (?=${SENTENCE_START})`,
  'gu',
);
const LONGEST_CONNECTIVE_LENGTH = 12;

/** Whether `text` stops in mid-phrase, as after "treated with". */
export function endsInConnective(text: string): boolean {
  return FINAL_CONNECTIVE.test(text.slice(-LONGEST_CONNECTIVE_LENGTH));
}

export function startsSentence(text: string): boolean {
  return LEADING_SENTENCE_START.test(text);
}

/** Replaces each space that `boundary` matches with a line break, except in mid-phrase. */
export function breakLinesAt(text: string, boundary: RegExp): string {
  return text.replace(boundary, (space: string, offset: number) =>
    endsInConnective(text.slice(0, offset)) ? space : '\n',
  );
}

/** Restores the line break in "Missed dose If a dose is missed ...". */
export function separateRunInHeadings(text: string): string {
  return breakLinesAt(text, UNPUNCTUATED_SENTENCE_START);
}
