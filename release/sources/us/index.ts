import type { Source } from '../source';
import { actionDatesSource } from './action-dates';
import { cellGeneProductsSource } from './cell-gene-products';
import { drugBulletinsSource } from './drug-bulletins';
import { drugsFdaSource } from './drugs-fda';
import { novelApprovalsSource } from './novel-approvals';
import { novelCompilationSource } from './novel-compilation';
import { oncologyNotificationsSource } from './oncology-notifications';
import { pressReleasesSource } from './press-releases';
import { purpleBookSource } from './purple-book';

export const US_SOURCES: Source<unknown>[] = [
  drugsFdaSource,
  purpleBookSource,
  novelApprovalsSource,
  novelCompilationSource,
  pressReleasesSource,
  oncologyNotificationsSource,
  drugBulletinsSource,
  cellGeneProductsSource,
  actionDatesSource,
];
