import compact from 'lodash/compact';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { formatCondition, type StatedIndication } from '@/models/label/stated-indication';
import { collapseWhitespace } from '@/models/text-folding';

import { getPurpose, selectBadgedConditions } from './indications/badges';
import { readStatements, type PassageReading } from './indications/read-passages';
import type { Criterion } from './indications/statement/criteria';

function describeCondition(condition: Criterion): StatedIndication['conditions'][number] {
  return { name: condition.label, purpose: getPurpose(condition) };
}

/** The row of one passage of `text`. Under the notice it still has the passage's conditions. */
export function describeIndication(text: string, reading: PassageReading): StatedIndication | null {
  const { passage, statement, isAccelerated, restoreSpan } = reading;
  if (!statement) return null;
  const conditions = statement.criteria
    .filter(({ kind }) => kind === 'condition')
    .map(describeCondition);
  const contexts = statement.mentions.flatMap(({ kind, members }) =>
    kind === 'context' ? members : [],
  );
  const biomarkers = statement.criteria
    .flatMap(({ members }) => members)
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
    exclusions: statement.criteria
      .filter(({ kind }) => kind === 'exclusion')
      .map(restoreSpan)
      .map(({ start, end }) => collapseWhitespace(text.slice(start, end))),
    isAccelerated,
    isUnderstood: statement.comprehension === 'whole',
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
