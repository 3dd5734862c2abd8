import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { isAuthorisedIn } from '@/models/counterparts';
import type { Medicine } from '@/models/medicine';
import {
  molecularProfileSchema,
  type Diagnostic,
  type MolecularProfile,
} from '@/models/molecular/molecular-profile';
import { getMolecularKey } from '@/models/molecular/molecular-search';
import { regionSchema } from '@/models/region';
import type { Database } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import {
  molecularMatches,
  molecularNames,
  molecularProfiles,
} from '@/storage/release/schema/molecular';
import { searchTopics } from '@/storage/release/schema/search';

import type { BuildInput } from '../../build-input';
import type { RecordLabel } from '../record-label';
import { buildTargetTopics } from '../../search/target-topics';
import { companionDiagnosticsSource } from '../../sources/companion-diagnostics';
import { findBiomarkers, type FoundBiomarker } from './find-biomarkers';
import { findTargets } from './find-targets';
import { findTestingStatements } from './find-testing-statements';
import { createDiagnosticMatcher } from './match-diagnostics';
import type { MedicineNames } from './mechanism-sentences';
import { listBiomarkerSearchNames, listTargetSearchNames } from './search-names';

type NameRow = typeof molecularNames.$inferInsert;
type MatchRow = typeof molecularMatches.$inferInsert;

interface LabelFacts extends Omit<MolecularProfile, 'diagnostics'> {
  biomarkers: FoundBiomarker[];
}

interface RecordFacts extends LabelFacts {
  medicineId: string;
  recordKey: string;
  isAuthorised: boolean;
  diagnostics: Diagnostic[];
}

export async function writeMolecularData(
  database: Database,
  medicines: Medicine[],
  labels: Map<string, RecordLabel>,
  input: BuildInput,
): Promise<void> {
  const allFacts = readRecordFacts(medicines, labels, input);
  const profileRows = allFacts.filter(hasAnyFact).map((facts) => ({
    recordKey: facts.recordKey,
    profile: molecularProfileSchema.parse(facts),
  }));
  await insertRows(database, molecularProfiles, profileRows);

  const searchableFacts = allFacts.filter((facts) => facts.isAuthorised);
  await insertRows(database, molecularNames, removeDuplicateRows(buildNameRows(searchableFacts)));
  await insertRows(
    database,
    molecularMatches,
    removeDuplicateRows(searchableFacts.flatMap(buildMatchRows)),
  );
  await insertRows(database, searchTopics, buildTargetTopics(searchableFacts));
}

function removeDuplicateRows<Row>(rows: Row[]): Row[] {
  return uniqBy(rows, (row) => JSON.stringify(row));
}

function readRecordFacts(
  medicines: Medicine[],
  labels: Map<string, RecordLabel>,
  { snapshots }: BuildInput,
): RecordFacts[] {
  const matchDiagnostics = createDiagnosticMatcher(snapshots.getRows(companionDiagnosticsSource));
  return medicines.flatMap((medicine) =>
    regionSchema.options.flatMap((region) => {
      const record = region === 'US' ? medicine.us : medicine.eu;
      if (!record) return [];
      return {
        medicineId: medicine.id,
        recordKey: record.key,
        isAuthorised: isAuthorisedIn(medicine, region),
        ...readLabelFacts(labels.get(record.key), record),
        diagnostics: record === medicine.us ? matchDiagnostics(medicine.us) : [],
      };
    }),
  );
}

function readLabelFacts(label: RecordLabel | undefined, medicineNames: MedicineNames): LabelFacts {
  if (!label) return { targets: [], biomarkers: [], testingStatements: [] };
  return {
    targets: findTargets(label, medicineNames),
    biomarkers: findBiomarkers(label),
    testingStatements: findTestingStatements(label),
  };
}

function hasAnyFact({ targets, biomarkers, testingStatements, diagnostics }: RecordFacts): boolean {
  return [targets, biomarkers, testingStatements, diagnostics].some((list) => list.length > 0);
}

function buildNameRows(allFacts: RecordFacts[]): NameRow[] {
  const targets = uniqBy(
    allFacts.flatMap((facts) => facts.targets),
    'name',
  );
  const biomarkers = uniqBy(
    allFacts.flatMap((facts) => facts.biomarkers),
    'name',
  );
  return [
    ...targets.flatMap(({ name }) => buildLabelRows(name, listTargetSearchNames(name))),
    ...biomarkers.flatMap((biomarker) =>
      buildLabelRows(biomarker.name, listBiomarkerSearchNames(biomarker)),
    ),
  ];
}

function buildLabelRows(label: string, searchNames: string[]): NameRow[] {
  return uniq(searchNames.map(getMolecularKey)).map((searchKey) => ({ searchKey, label }));
}

function buildMatchRows({ medicineId, targets, biomarkers }: RecordFacts): MatchRow[] {
  return [
    ...targets.map(({ name }): MatchRow => ({ label: name, kind: 'target', medicineId })),
    ...biomarkers.map(({ name, sign }): MatchRow => ({
      label: name,
      kind: sign === 'positive' ? 'biomarker' : 'negativeBiomarker',
      medicineId,
    })),
  ];
}
