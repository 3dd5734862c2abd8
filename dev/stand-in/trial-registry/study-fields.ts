import { getFieldValues } from '../open-fda/field-values';

/** The registry's field names, with their paths under `protocolSection`. */
const FIELD_PATHS = new Map([
  ['NCTId', 'identificationModule.nctId'],
  ['BriefTitle', 'identificationModule.briefTitle'],
  ['Phase', 'designModule.phases'],
  ['OverallStatus', 'statusModule.overallStatus'],
  ['Condition', 'conditionsModule.conditions'],
  ['InterventionName', 'armsInterventionsModule.interventions.name'],
  ['LeadSponsorName', 'sponsorCollaboratorsModule.leadSponsor.name'],
  ['StartDate', 'statusModule.startDateStruct.date'],
  ['StartDateType', 'statusModule.startDateStruct.type'],
  ['PrimaryCompletionDate', 'statusModule.primaryCompletionDateStruct.date'],
  ['PrimaryCompletionDateType', 'statusModule.primaryCompletionDateStruct.type'],
  ['LastUpdatePostDate', 'statusModule.lastUpdatePostDateStruct.date'],
]);

export function getStudyPath(field: string): string {
  const path = FIELD_PATHS.get(field);
  if (!path) throw new Error(`Unknown field name: ${field}`);
  return `protocolSection.${path}`;
}

export function getStudyValue(study: object, field: string): string {
  return getFieldValues(study, getStudyPath(field))[0] ?? '';
}

/** A copy of `value` that holds only the dotted `paths`, in every element of an array. */
export function selectPaths(value: unknown, paths: string[]): unknown {
  if (Array.isArray(value)) return value.map((element) => selectPaths(element, paths));
  if (typeof value !== 'object' || value === null) return value;

  const entries = Object.entries(value).flatMap(([key, child]) => {
    const childPaths = paths
      .filter((path) => path.split('.')[0] === key)
      .map((path) => path.slice(key.length + 1));
    return childPaths.length > 0 ? [[key, selectPaths(child, childPaths)]] : [];
  });
  return Object.fromEntries(entries);
}
