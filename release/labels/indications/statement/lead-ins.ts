import { EFFECT, isTreatment } from '../../vocabulary/purposes';
import { joinLabels } from '../../vocabulary/running-text';
import { isKind, type Keyword } from '../keywords/keywords';
import type { Phrase } from './phrases';

function mayStatePurpose(phrase: Phrase): boolean {
  return phrase.holds('purpose') && isKind(phrase.opener, 'preposition', 'useVerb', 'regimen');
}

/** True for "treatment of X" and "to treat X", and false for "radiation treatment". */
export function statesPurpose(phrase: Phrase): boolean {
  const { words, isBare, head, next } = phrase;
  if (!mayStatePurpose(phrase)) return false;
  if (head !== 'purpose') return !isBare || words[0]?.kind === 'purpose';
  return next?.opener.label === 'of' || (!isBare && !phrase.opensWith('in'));
}

/** True when the purpose that `phrase` states is that of this medicine. */
export function isLeadIn(phrase: Phrase): boolean {
  const { governor, isBare, parallel, words } = phrase;
  if (!mayStatePurpose(phrase) || phrase.opensWith('with', 'on')) return false;
  if (governor.role === 'object' || (isBare && parallel?.isLeadIn)) return true;
  // Neither "an adjunct to other treatment" nor "failure of treatment".
  const isPartner = phrase.opensWith('to') && words[0]?.kind !== 'purpose';
  if (governor.role === 'manner' ? isPartner : phrase.opensWith('of')) return false;
  const isNested = governor.hasRole('aside', 'digression', 'setting') && !governor.awaitsObject;
  const isSetOff = phrase.startsItem || (!isBare && phrase.followsPunctuation);
  return statesPurpose(phrase) && (!isNested || isSetOff);
}

/** "Treatment and prevention of" has both purposes; "prophylaxis to reduce" keeps the first. */
export function findPurpose(phrase: Phrase, earlier: Phrase[]): Keyword | undefined {
  const { parallel, governor, conjunction } = phrase;
  const purposes = phrase.isLeadIn ? phrase.words.filter(({ kind }) => kind === 'purpose') : [];
  const own = purposes.find((purpose) => !isTreatment(purpose)) ?? purposes[0];
  if (!own) return (phrase.isBare && parallel ? parallel : governor).purpose;
  const sharesObject = earlier.slice(parallel?.index).every(({ awaitsObject }) => awaitsObject);
  const shared = parallel?.isLeadIn && sharesObject && parallel.purpose;
  if (own.label === EFFECT) return shared || (governor.awaitsObject && governor.purpose) || own;
  if (!shared || shared.label === EFFECT) return own;
  return { ...own, start: shared.start, label: joinLabels(shared.label, conjunction, own.label) };
}
