import compact from 'lodash/compact';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { formatCondition, type StatedIndication } from '@/models/label/stated-indication';
import { collapseWhitespace } from '@/models/text-folding';

import { selectBadgedConditions } from './indications/badges';
import { isAmong, isKind, listMembers, type Kind } from './indications/keywords/keywords';
import { readStatements, type PassageReading } from './indications/read-passages';
import type { Condition } from './indications/statement/conditions';
import { isContext } from './indications/statement/contexts';
import type { Statement } from './indications/statement/read-statement';

const PATIENT_KINDS: Kind[] = ['age', 'weight', 'population', 'biomarker'];
/** Outside the use itself, these describe an earlier treatment. */
const USE_KINDS: Kind[] = ['stage', 'line', 'regimen'];

function describeCondition({ name, purpose }: Condition): StatedIndication['conditions'][number] {
  return { name, purpose: purpose?.label ?? null };
}

/** False when the statement names a qualifier that its row lacks. */
function keepsEveryQualifier({ isMultiple, phrases, qualifiers, age }: Statement): boolean {
  const keptQualifiers = qualifiers.filter(({ kind }) => kind !== 'age' || age);
  const namedWords = phrases.flatMap((phrase) =>
    phrase.words.filter(
      (word) =>
        (isKind(word, PATIENT_KINDS) && phrase.role !== 'digression') ||
        (isKind(word, USE_KINDS) && phrase.hasRole('manner', 'aim', 'object', 'patients')),
    ),
  );
  return !isMultiple && namedWords.every((word) => isAmong(word, keptQualifiers));
}

/** The row of one passage. Under the notice it still has the passage's conditions. */
export function describeIndication(reading: PassageReading): StatedIndication | null {
  const { passage, statement, isAccelerated } = reading;
  if (!statement) return null;
  const conditions = statement.conditions.map(describeCondition);
  const contexts = statement.phrases.filter(isContext).map(({ condition }) => condition);
  const biomarkers = statement.qualifiers
    .flatMap(listMembers)
    .flatMap(({ biomarker }) =>
      biomarker?.sign ? { name: biomarker.name, label: biomarker.label, sign: biomarker.sign } : [],
    );
  return {
    conditions: uniqBy(conditions, 'name'),
    contexts: difference(
      uniq(contexts.map(({ label }) => label)),
      conditions.map(({ name }) => name),
    ),
    age: statement.age,
    biomarkers: uniqBy(biomarkers, 'label'),
    qualifiers: passage.badges
      .filter(({ category }) => !['condition', 'purpose', 'age', 'approval'].includes(category))
      .map(({ label, category }) => ({ label, category })),
    exclusions: statement.phrases
      .flatMap(({ words }) => words)
      .filter(({ kind }) => kind === 'exclusion')
      .map(({ label }) => collapseWhitespace(label)),
    isAccelerated,
    isUnderstood: keepsEveryQualifier(statement),
  };
}

/**
 * What a label, or a phrase such as "To treat …", says that a medicine is for, in the words of its
 * badges: `Gout`, `Stroke (risk reduction)`. Where nothing treated has a term, its contexts.
 */
export function listUses(text: string, readings = readStatements(text)): string[] {
  const conditions = compact(readings.map(({ statement }) => statement))
    .flatMap(selectBadgedConditions)
    .map(describeCondition);
  if (conditions.length > 0) return uniqBy(conditions, 'name').map(formatCondition);
  const badges = readings.flatMap(({ passage }) => passage.badges);
  return uniq(badges.filter(({ category }) => category === 'context').map(({ label }) => label));
}
