import { memoizeByDocument, type FilingDocument } from './filing-document';
import type { Sentence } from './filing-text';
import type { Medicine } from './mentions';
import { compileCues } from './patterns';

/** Within this many sentences, a filing may postpone a decision without naming its medicine again. */
const MAX_DISTANCE = 20;
const DELAY = compileCues(
  '\\b(?:FDA|Agency)\\b.* (?:will not (?:be able to )?|unable to |does not expect to )(?:meet|act|complete)',
  '\\b(?:FDA|Agency)\\b.* (?:postpon|delay|defer|put|push|extend)\\w* (?:\\S+ ){0,2}(?:decision|action|review)\\b',
  '\\b(?:FDA|Agency)\\b.* (?:need|require)\\w* (?:more|additional) time',
  '\\b(?:decision|action|review|date)\\b.{0,40} (?:was|has (?:since )?been|will be) (?:postponed|delayed|deferred|pushed|extended)',
);
const HYPOTHESIS = /\b(?:may|might|can|could|would|[Ii]f|whether|risks?|often|sometimes|no)\b/;

export function announcesDelay(text: string): boolean {
  const match = DELAY.exec(text);
  return match !== null && !HYPOTHESIS.test(text.slice(0, match.index + match[0].length));
}

/** Omits the sentences that recount a year before `firstYear`. */
const findDelays = memoizeByDocument(({ sentences }, firstYear: string) =>
  sentences.filter(
    ({ text }) =>
      announcesDelay(text) && !text.match(/\b20\d\d\b/g)?.some((year) => year < firstYear),
  ),
);

/** A delay is of the medicine that it names, or else of the last one named since the `dated` sentence. */
export function isDelayed(document: FilingDocument, dated: Sentence, medicine: Medicine): boolean {
  return findDelays(document, document.filedDate.slice(0, 4)).some((delay) => {
    if (delay.index <= dated.index) return false;
    if (delay.index - dated.index > MAX_DISTANCE) return document.hasMention(delay.text, medicine);
    const sentences = document.sentences.slice(dated.index + 1, delay.index + 1);
    const naming = sentences.findLast(({ text }) => document.hasMention(text));
    return !naming || document.hasMention(naming.text, medicine);
  });
}
