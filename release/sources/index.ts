import { companionDiagnosticsSource } from './companion-diagnostics';
import { EU_SOURCES } from './eu';
import { LABEL_SOURCES } from './labels';
import { secFilingsSource } from './sec/sec-filings';
import type { Source } from './source';
import { US_SOURCES } from './us';

/** In fetch order: a source may read the snapshots of those before it. */
export const SOURCES: Source<unknown>[] = [
  ...EU_SOURCES,
  ...US_SOURCES,
  secFilingsSource,
  companionDiagnosticsSource,
  ...LABEL_SOURCES,
];
