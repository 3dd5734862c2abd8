import { addDays, type CalendarDate } from '@/models/calendar-date';
import { companionDiagnosticsSource } from '@release/sources/companion-diagnostics';
import { criticalMedicinesSource } from '@release/sources/eu/critical-medicines';
import { emaMedicinesSource } from '@release/sources/eu/ema-medicines';
import { opinionPagesSource } from '@release/sources/eu/opinion-pages';
import { postAuthorisationSource } from '@release/sources/eu/post-authorisation';
import { unionRegisterSource } from '@release/sources/eu/union-register';
import { unionRegisterPagesSource } from '@release/sources/eu/union-register-pages';
import { euLabelsSource } from '@release/sources/labels/eu-labels';
import { usLabelsSource } from '@release/sources/labels/us-labels';
import { secFilingsSource } from '@release/sources/sec/sec-filings';
import { SnapshotSet } from '@release/sources/snapshot-set';
import type { Source } from '@release/sources/source';
import { actionDatesSource } from '@release/sources/us/action-dates';
import { cellGeneProductsSource } from '@release/sources/us/cell-gene-products';
import { drugBulletinsSource } from '@release/sources/us/drug-bulletins';
import { drugsFdaSource } from '@release/sources/us/drugs-fda';
import { novelApprovalsSource } from '@release/sources/us/novel-approvals';
import { novelCompilationSource } from '@release/sources/us/novel-compilation';
import { oncologyNotificationsSource } from '@release/sources/us/oncology-notifications';
import { pressReleasesSource } from '@release/sources/us/press-releases';
import { purpleBookSource } from '@release/sources/us/purple-book';

import { createActionDates } from './rows/action-dates';
import { createCriticalSubstances } from './rows/critical-substances';
import { createEmaMedicines, createRegisterEntries, createRegisterPages } from './rows/eu-rows';
import { createOpinionPages, createVariations } from './rows/eu-variations';
import { createFilings } from './rows/filings';
import { createCompanionDiagnostics, createEuLabels, createUsLabels } from './rows/label-rows';
import {
  createAnnouncements,
  createCellGeneProducts,
  createCompilationRows,
  createDrugsFdaApplications,
  createNovelApprovals,
  createPurpleBookRows,
} from './rows/us-rows';

// Drugs@FDA trails FDA's announcements, which is what leaves a decision "announced".
const DRUGS_FDA_DELAY_DAYS = 3;

/** The builder's input for the invented sample, with every date counted from `today`. */
export function createSampleSnapshots(today: CalendarDate): SnapshotSet {
  const snapshots = new SnapshotSet();
  function setRows<Row>(source: Source<Row>, rows: Row[], dataDate = today): void {
    snapshots.setSnapshot(source, {
      dataDate,
      rows: rows.map((row) => source.rowSchema.parse(row)),
      readCount: rows.length,
      rejections: [],
    });
  }

  setRows(emaMedicinesSource, createEmaMedicines(today));
  setRows(unionRegisterSource, createRegisterEntries(today));
  setRows(unionRegisterPagesSource, createRegisterPages(today));
  setRows(postAuthorisationSource, createVariations(today));
  setRows(opinionPagesSource, createOpinionPages(today));
  setRows(criticalMedicinesSource, createCriticalSubstances(today));
  setRows(drugsFdaSource, createDrugsFdaApplications(today), addDays(today, -DRUGS_FDA_DELAY_DAYS));
  setRows(purpleBookSource, createPurpleBookRows(today));
  setRows(novelApprovalsSource, createNovelApprovals(today));
  setRows(novelCompilationSource, createCompilationRows(today));
  for (const source of [pressReleasesSource, oncologyNotificationsSource, drugBulletinsSource]) {
    setRows(source, createAnnouncements(source.id, today));
  }
  setRows(secFilingsSource, createFilings(today));
  setRows(actionDatesSource, createActionDates(today));
  setRows(cellGeneProductsSource, createCellGeneProducts());
  setRows(companionDiagnosticsSource, createCompanionDiagnostics());
  setRows(euLabelsSource, createEuLabels(today));
  setRows(usLabelsSource, createUsLabels(today));
  return snapshots;
}
