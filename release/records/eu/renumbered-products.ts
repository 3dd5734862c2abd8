import type { EuRecord } from '@/models/eu/eu-record';

import type { BuildInput } from '../../build-input';
import { emaMedicinesSource } from '../../sources/eu/ema-medicines';
import { getEmaRowKey } from '../../sources/eu/ema-row-retention';
import { buildTableRecord } from './table-record';

/** Gives a previous record the key of its corrected product number, so its id and events follow. */
export function followRenumberedProducts(input: BuildInput): BuildInput {
  const { previousRelease, snapshots } = input;
  if (!previousRelease) return input;
  const rows = snapshots.getRows(emaMedicinesSource);
  const keys = new Set(rows.map(getEmaRowKey));
  const previousKeys = new Set(previousRelease.medicines.map(({ eu }) => eu?.key));
  const addedRecords = rows
    .filter((row) => !previousKeys.has(getEmaRowKey(row)))
    .map(buildTableRecord);
  const getCurrentKey = ({ key, name, opinionDate }: EuRecord): string => {
    if (keys.has(key)) return key;
    return (
      addedRecords.find((added) => added.name === name && added.opinionDate === opinionDate)?.key ??
      key
    );
  };
  const medicines = previousRelease.medicines.map(({ eu, ...medicine }) => ({
    ...medicine,
    eu: eu && { ...eu, key: getCurrentKey(eu) },
  }));
  return { ...input, previousRelease: { ...previousRelease, medicines } };
}
