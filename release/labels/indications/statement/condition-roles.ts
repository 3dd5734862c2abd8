import { areRelated, isNarrower, isSettingOnly } from '../../vocabulary/conditions/hierarchy';
import { EFFECT, isTreatment } from '../../vocabulary/purposes';
import type { Keyword } from '../keywords/keywords';
import type { Phrase } from './phrases';

/** "Of", "for" and "with" take their sense from the phrase before them, whose head must be known. */
function isAccountedFor(phrase: Phrase): boolean {
  const { governor, role } = phrase;
  // In "in healthy and in HIV-infected adults", the first group has no term.
  if (role === 'patients') return phrase.parallel?.head !== 'word';
  if (phrase.opensWith('to', 'including') || !phrase.hasRole('attribute', 'setting')) return false;
  if (!phrase.opensWith('of', 'for', 'with') || !governor.hasRole('attribute', 'setting'))
    return true;
  const isUnknown = governor.head === 'word' || governor.head === 'purpose';
  return !isUnknown && isAccountedFor(governor);
}

/** Brackets restate or narrow what is treated. Another name in them may be a symptom or a cause. */
function isRestated({ label }: Keyword, { words, head, purpose, role }: Phrase): boolean {
  return (
    head !== 'condition' ||
    (role === 'object' && !isTreatment(purpose)) ||
    words.some((word) => !word.isBracketed && areRelated(word.label, label))
  );
}

/** What the condition `word` is to the statement, or null where the grammar does not account for it. */
export function findConditionKind(word: Keyword, phrase: Phrase): 'condition' | 'context' | null {
  const { role, words, condition, purpose, governor } = phrase;
  const isObject = role === 'object';
  // In "who develop X" and "whose X", the verb or the predicate is unknown.
  if (phrase.opensWith('who', 'that')) return null;
  if (word.isBracketed && !isRestated(word, phrase)) return null;
  if (isSettingOnly(word.label) && (isObject || phrase.opensWith('for')))
    return isObject && isTreatment(purpose) ? 'context' : null;
  // In "HIV-associated lipodystrophy" and "asthma monitoring", the first condition is a modifier.
  const isHead = (word.label === condition || word.isBracketed) && !word.isModifier;
  if (isObject && isHead) return 'condition';
  // "…, and a reduction in X" is an outcome.
  const isOutcome = !governor.isLeadIn && governor.words.at(-1)?.label === EFFECT;
  const isMain = word === words.find(({ label }) => label === condition);
  // Two names in a row may be a list that lost its bullets.
  const isLinked = words[words.indexOf(word) + 1]?.kind !== 'condition';
  const isContext = isObject ? isLinked : isMain && !isOutcome && isAccountedFor(phrase);
  return isContext && !word.isBracketed && !isNarrower(word.label, 'Diagnostic imaging')
    ? 'context'
    : null;
}
