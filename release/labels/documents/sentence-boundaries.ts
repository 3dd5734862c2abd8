import { buildAlternation } from '../text/patterns';

const CONNECTIVE = buildAlternation(
  'a|an|the|and|or|is|are|be|also|than|that|when|who',
  'as|at|by|for|from|in|of|on|to|under|with',
  '[Ss]ee|section|subsection|heading|Adult|Pa?ediatric|Geriatric',
);
const FINAL_CONNECTIVE = new RegExp(String.raw`(?:,|(?:^|[\s(\[])${CONNECTIVE})$`);
const LONGEST_CONNECTIVE_LENGTH = 12;

/** Words that take a capital where a sentence starts, and are no part of a name. */
const OPENING_WORD = buildAlternation(
  'The|This|These|There|It|An|No|All|Each|Patients|Limited|Data|Experience|Caution',
  'In|For|If|When|As|At|On|To|After|Before|Prior|During|Since|Because|Due|Based|Although',
  'Do|Use|Administer|Advise|Assess|Avoid|Consider|Evaluate|Individualize|Initiate|Instruct',
  'Monitor|Obtain|Perform|Premedicate|Reconstitute|Reduce|Select|Swallow|Take|Verify',
  'Always|Visually|Aseptically|Confirm|Determine|Dilute|Discontinue|Ensure|Exclude|Follow',
  'Inject|Inspect|Instill|Manage|Modify|Prepare|Refer|Remove|Shake|Vaccinate',
);
const WHOLE_OPENING_WORD = new RegExp(`^${OPENING_WORD}$`);
/** As in the title "Testing Prior to Initiation". */
const TITLE_CONTINUATION = String.raw`(?:to|in|with|of|for|on|and|or|at) (?:the )?[A-Z<>≥\d]`;
const SENTENCE_START = `${OPENING_WORD} (?!${TITLE_CONTINUATION})[a-z]`;
const LEADING_SENTENCE_START = new RegExp(`^${SENTENCE_START}`);
const UNPUNCTUATED_SENTENCE_START = new RegExp(
  String.raw` (?=${SENTENCE_START})(?<=[\w)\]] )`,
  'g',
);

/** Whether `text` stops in mid-phrase, as after "treated with". */
export function endsInConnective(text: string): boolean {
  return FINAL_CONNECTIVE.test(text.slice(-LONGEST_CONNECTIVE_LENGTH));
}

export function isOpeningWord(word: string): boolean {
  return WHOLE_OPENING_WORD.test(word);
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
