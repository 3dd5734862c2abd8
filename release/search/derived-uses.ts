import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';

import type { StatedIndication } from '@/models/label/stated-indication';
import type { LinkedMedicine } from '@/models/medicine';
import { conditionUseSchema, type ConditionUse } from '@/models/search/condition-use';
import type { derivedUses } from '@/storage/release/schema/search';

import { includesChildren } from '../labels/ages/indication-age';
import type { TextReading } from '../labels/label-summary';
import type { RecordLabel } from '../labels/record-label';
import { isManifestationOf } from './manifestations';

type StatedCondition = StatedIndication['conditions'][number];

export function buildDerivedUseRows(
  medicines: LinkedMedicine[],
  labels: Map<string, RecordLabel>,
  readText: (text: string) => TextReading,
): (typeof derivedUses.$inferInsert)[] {
  const readIndications = (text: string): StatedIndication[] =>
    compact(readText(text).statedIndications);
  const usesBySource = new Map<string, ConditionUse[]>();

  for (const [recordKey, { presentations }] of labels) {
    const uses = presentations
      .flatMap(({ indicationText }) => readIndications(indicationText))
      .flatMap((indication) => buildUses(indication, listUnderlyingDiseases(indication)));
    usesBySource.set(recordKey, uses);
  }
  for (const [text, phrases] of listPendingUses(medicines)) {
    const uses = phrases
      // The reader takes only a sentence that states a use.
      .flatMap((phrase) => readIndications(`It is indicated for ${phrase}`))
      .flatMap((indication) =>
        buildUses(indication, [...indication.conditions, ...listUnderlyingDiseases(indication)]),
      );
    usesBySource.set(text, uses);
  }
  return [...usesBySource].flatMap(([source, uses]) =>
    uniqWith(uses, isEqual).map((use, position) => ({
      source,
      position,
      condition: use.condition,
      use,
    })),
  );
}

/** The `use` of each open action date and recommended new use, with a phrase for each indication. */
function listPendingUses(medicines: LinkedMedicine[]): Map<string, string[]> {
  const phrasesByText = new Map<string, string[]>();
  for (const { us, eu } of medicines) {
    for (const { use } of us?.openActionDates ?? []) phrasesByText.set(use, [use]);
    for (const { kind, use, estimatedDecisionDate } of eu?.events ?? []) {
      if (kind !== 'newUseRecommended' || !use || !estimatedDecisionDate) continue;
      phrasesByText.set(use, use.split('; ').map(rewriteAsPhrase));
    }
  }
  return phrasesByText;
}

/** "Asthma: ≥2 years" gives "Asthma in patients ≥2 years", and "Gout: Adults" gives "Gout in Adults". */
function rewriteAsPhrase(badgeText: string): string {
  return badgeText.replace(/: (?![a-z])/i, ' in patients ').replace(': ', ' in ');
}

/** "Bleeding in haemophilia A" gives Haemophilia A, with bleeding as its purpose. */
function listUnderlyingDiseases({ conditions, contexts }: StatedIndication): StatedCondition[] {
  return contexts.flatMap((context) =>
    conditions
      .filter(({ name }) => isManifestationOf(name, context))
      .map(({ name, purpose }) => ({
        name: context,
        purpose: compact([name, purpose]).join(': '),
      })),
  );
}

function buildUses(indication: StatedIndication, conditions: StatedCondition[]): ConditionUse[] {
  const { age, qualifiers } = indication;
  return conditions.map(({ name, purpose }) =>
    conditionUseSchema.parse({
      ...indication,
      condition: name,
      purpose,
      isContext: false,
      qualifiers: qualifiers.filter(({ category }) => category !== 'context'),
      ageLabel: age?.label ?? null,
      includesChildren: age !== null && includesChildren(age),
    }),
  );
}
