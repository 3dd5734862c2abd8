import { cleanBrandName } from '@/models/brand';
import { getFingerprint } from '@/models/change-mark';
import { getCompanyKey } from '@/models/company';
import { storedEuRecordSchema, type StoredEuRecord } from '@/models/eu/eu-record';
import { getPrimaryRecord, type Medicine } from '@/models/medicine';
import { parsePublishedValue } from '@/models/published-value';
import { buildRecordText } from '@/models/search/product-text';
import { getNameKey } from '@/models/search/search-query';
import { getSubstanceKey } from '@/models/substances/substance-key';
import { foldText } from '@/models/text-folding';
import { storedUsRecordSchema, type StoredUsRecord } from '@/models/us/us-record';

import { euRecords, medicines, usRecords } from './schema/tracking';

type UsRow = typeof usRecords.$inferInsert;
type EuRow = typeof euRecords.$inferInsert;

/** The input of `parseMedicineRow`, for a query that joins the three tables. */
export const MEDICINE_COLUMNS = { id: medicines.id, us: usRecords.record, eu: euRecords.record };

export function parseMedicineRow({
  id,
  us,
  eu,
}: {
  id: string;
  us: unknown;
  eu: unknown;
}): Medicine {
  return {
    id,
    us: us === null ? null : parsePublishedValue(storedUsRecordSchema, us),
    eu: eu === null ? null : parsePublishedValue(storedEuRecordSchema, eu),
  };
}

export function buildMedicineRow(medicine: Medicine): typeof medicines.$inferInsert {
  return {
    id: medicine.id,
    sortName: foldText(getPrimaryRecord(medicine).name),
  };
}

export function buildUsRow(medicine: Medicine, record: StoredUsRecord): UsRow {
  return {
    ...buildSharedColumns(medicine, record),
    isNovel: record.isNovel,
    novelDate: record.novelDate ?? null,
    isCellGeneTherapy: record.isCellGeneTherapy,
    isAccelerated: record.isAccelerated ?? false,
    hasOpenActionDate: record.openActionDates.length > 0,
  };
}

export function buildEuRow(medicine: Medicine, record: StoredEuRecord): EuRow {
  return {
    ...buildSharedColumns(medicine, record),
    isOrphan: record.isOrphan,
    isPrime: record.isPrime,
    isAtmp: record.isAtmp,
    isGeneric: record.isGeneric,
    isConditional: record.authorisationType === 'conditional',
    isDrugDevice: record.isDrugDevice,
    isConfirmedInRegister: record.isConfirmedInRegister,
  };
}

function buildSharedColumns(
  medicine: Medicine,
  record: StoredEuRecord | StoredUsRecord,
): Pick<UsRow, keyof UsRow & keyof EuRow> {
  return {
    key: record.key,
    medicineId: medicine.id,
    status: record.status,
    statusDate: record.statusDate,
    sortName: foldText(record.name),
    nameKey: getNameKey(cleanBrandName(record.name)),
    substanceKey: getSubstanceKey(record.ingredient),
    companyKey: getCompanyKey(record.company),
    // FDA assigns no ATC code, so a US record takes those of its EU record.
    searchText: buildRecordText(record, medicine.eu?.atcCodes ?? []),
    fingerprint: getFingerprint(record),
    isBiosimilar: record.isBiosimilar,
    record,
  };
}
