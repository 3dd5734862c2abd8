import groupBy from 'lodash/groupBy';

import { foldText } from '@/models/text-folding';
import { splitBrandNames } from '@/models/us/product-name';

import { readSpl } from '../../labels/documents/spl/read-spl';
import { createRepackagerTest, isHolderLabel } from '../../labels/labelers';
import { isHostFailure } from '../download-failures';
import type { MarketedApplication } from './application-queue';
import { downloadSpl, getLabelPageUrl, listSets, type ListedSet } from './dailymed';
import { appendVersion } from './label-history';
import type { LabelVersion, UsLabelRow } from './label-rows';
import type { LabelRun } from './label-run';

type UsLabelRun = LabelRun<UsLabelRow>;

/** Limits the search for a holder that labels under a trading name. */
const MAX_CANDIDATE_COUNT = 5;
const OTHER_BRANDS = '';

/** Downloads the labels that a record of `application` may show, and marks the retired ones. */
export async function updateApplication(
  { applicationNumber, holder, productNames }: MarketedApplication,
  run: UsLabelRun,
): Promise<void> {
  const sets = await listSets(run.context, { application_number: applicationNumber });
  for (const brandSets of groupByBrand(sets, productNames)) {
    const holderSets = brandSets.filter((set) => isHolderLabel(set, holder));
    for (const set of holderSets) await updateSet(set, run);
    if (holderSets.length === 0) await updateCandidates(brandSets, run);
  }

  for (const row of run.rows.values()) {
    if (!row.applicationNumbers.includes(applicationNumber)) continue;
    let set = sets.find(({ setId }) => setId === row.setId);
    if (!set && !row.isRetired) [set] = await listSets(run.context, { setid: row.setId });
    if (set) await updateSet(set, run);
    else run.rows.set(row.setId, { ...row, isRetired: true });
  }
}

/** Two brands of one application may have different labelers. Other names are the last resort. */
function groupByBrand(sets: ListedSet[], productNames: string[]): ListedSet[][] {
  const getFirstWord = (name: string): string => foldText(name).split(' ')[0] ?? '';
  const brandWords = productNames.flatMap(splitBrandNames).map(getFirstWord);
  const { [OTHER_BRANDS]: otherSets = [], ...setsByBrand } = groupBy(
    sets,
    ({ title }) => brandWords.find((word) => word === getFirstWord(title)) ?? OTHER_BRANDS,
  );
  const brandGroups = Object.values(setsByBrand);
  return brandGroups.length > 0 ? brandGroups : [otherSets];
}

/** A popular medicine has dozens of repackagers, so a known one's label is the last resort. */
async function updateCandidates(sets: ListedSet[], run: UsLabelRun): Promise<void> {
  const [newestSet] = sets;
  if (!newestSet) return;
  const isRepackager = createRepackagerTest([...run.rows.values()]);
  let candidateCount = 0;
  for (const set of sets.filter((candidate) => !isRepackager(candidate))) {
    await updateSet(set, run);
    if (!run.rows.get(set.setId)?.isRepackaged) candidateCount++;
    if (candidateCount === MAX_CANDIDATE_COUNT) break;
  }
  if (candidateCount === 0) await updateSet(newestSet, run);
}

/** After a failure, the earlier version stays under its own dates. */
export async function updateSet(set: ListedSet, run: UsLabelRun): Promise<void> {
  const row = run.rows.get(set.setId);
  if (row && (row.versionNumber ?? 0) >= set.versionNumber) {
    run.rows.set(set.setId, { ...row, isRetired: undefined });
    return;
  }
  if (run.attemptedKeys.has(set.setId)) return;
  run.attemptedKeys.add(set.setId);
  try {
    run.rows.set(set.setId, await downloadRow(set, run));
    run.downloadCount++;
  } catch (error) {
    if (isHostFailure(error)) throw error;
    run.addRejection(`${set.title} (${set.setId})`, error);
  }
}

async function downloadRow(set: ListedSet, { rows, context }: UsLabelRun): Promise<UsLabelRow> {
  const { documents, today } = context;
  const previousRow = rows.get(set.setId);
  const bytes = await downloadSpl(context, set.setId);
  const label = readSpl(bytes);
  if (label.setId !== set.setId) throw new Error(`The document has the setId ${label.setId}`);
  if ((label.versionNumber ?? 0) < set.versionNumber) {
    throw new Error(`The document is version ${label.versionNumber}, not ${set.versionNumber}`);
  }
  if (previousRow?.indicationText && !label.indicationText) {
    throw new Error(`Version ${label.versionNumber} has no indications section`);
  }
  const version: LabelVersion = {
    source: 'dailyMed',
    sourceUrl: getLabelPageUrl(set.setId),
    date: set.publishedDate,
    retrievedDate: today,
    documentHash: await documents.saveDocument(bytes),
  };
  const history = await appendVersion(previousRow ?? {}, version, [label], async (earlier) => {
    const earlierLabel = readSpl(await documents.loadDocument(earlier.documentHash));
    return earlierLabel.indicationText ? [earlierLabel] : [];
  });
  return { ...label, ...history, source: 'dailyMed', retrievedDate: today };
}
