import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { EuRecord } from '@/models/eu/eu-record';
import type { Medicine } from '@/models/medicine';
import {
  molecularProfileSchema,
  type Diagnostic,
  type MolecularProfile,
} from '@/models/molecular/molecular-profile';
import { getMolecularKey } from '@/models/molecular/molecular-search';
import type { UsRecord } from '@/models/us/us-record';
import type { Database } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import {
  molecularMatches,
  molecularNames,
  molecularProfiles,
} from '@/storage/release/schema/molecular';

import type { BuildInput } from '../build-input';
import type { RecordLabel } from '../labels/record-label';
import { companionDiagnosticsSource } from '../sources/companion-diagnostics';
import { findBiomarkers, type FoundBiomarker } from './find-biomarkers';
import { findTargets } from './find-targets';
import { findTestingStatements } from './find-testing-statements';
import { createDiagnosticMatcher } from './match-diagnostics';
import { listBiomarkerSearchNames, listTargetSearchNames } from './search-names';

type RegionalRecord = EuRecord | UsRecord;
type NameRow = typeof molecularNames.$inferInsert;
type MatchRow = typeof molecularMatches.$inferInsert;

interface LabelFacts extends Omit<MolecularProfile, 'diagnostics'> {
  biomarkers: FoundBiomarker[];
}

interface RecordFacts extends LabelFacts {
  medicineId: string;
  record: RegionalRecord;
  diagnostics: Diagnostic[];
}

const AUTHORISED_STATUSES: RegionalRecord['status'][] = ['authorised', 'approved', 'announced'];

export async function writeMolecularData(
  database: Database,
  medicines: Medicine[],
  labels: Map<string, RecordLabel>,
  input: BuildInput,
): Promise<void> {
  const matchDiagnostics = createDiagnosticMatcher(
    input.snapshots.getRows(companionDiagnosticsSource),
  );
  const allFacts = medicines.flatMap(({ id, eu, us }) =>
    [eu, us]
      .filter((record) => record !== null)
      .map((record) => ({
        medicineId: id,
        record,
        ...readLabelFacts(labels.get(record.key), record),
        diagnostics: record === us ? matchDiagnostics(us) : [],
      })),
  );
  const profileRows = allFacts.filter(hasAnyFact).map((facts) => ({
    recordKey: facts.record.key,
    profile: molecularProfileSchema.parse(facts),
  }));
  await insertRows(database, molecularProfiles, profileRows);

  const searchableFacts = allFacts.filter(({ record }) =>
    AUTHORISED_STATUSES.includes(record.status),
  );
  await insertRows(database, molecularNames, buildNameRows(searchableFacts));
  await insertRows(database, molecularMatches, searchableFacts.flatMap(buildMatchRows));
}

function readLabelFacts(label: RecordLabel | undefined, record: RegionalRecord): LabelFacts {
  if (!label) return { targets: [], biomarkers: [], testingStatements: [] };
  return {
    targets: findTargets(label, record),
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
    ...biomarkers.map(({ name }): MatchRow => ({ label: name, kind: 'biomarker', medicineId })),
  ];
}
