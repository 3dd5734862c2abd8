import { z } from 'zod';

import { sourceReportSchema, type SourceId, type SourceReport } from './data-source';

/** Increment when a released app can no longer read the release's tables. */
export const RELEASE_FORMAT_VERSION = 1;

export const MANIFEST_FILE_NAME = 'manifest.json';

export const manifestSchema = z.object({
  version: z.string().min(1),
  publishedAt: z.iso.datetime(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  /** A plain file name, so that a manifest cannot point the app at another host. */
  file: z.string().regex(/^\w[\w.-]*$/),
  bytes: z.int().positive(),
  formatVersion: z.int().positive(),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Days from a positive opinion to the EC decision, over the release's last three years. */
const decisionWindowSchema = z.object({
  startDay: z.int(),
  medianDay: z.int(),
  endDay: z.int(),
  sampleCount: z.int(),
});
export type DecisionWindow = z.infer<typeof decisionWindowSchema>;

/** Stored inside the release file, so that it changes atomically with the data. */
export const releaseMetadataSchema = manifestSchema
  .pick({ version: true, publishedAt: true, formatVersion: true })
  .extend({
    sources: z.array(sourceReportSchema),
    decisionWindow: decisionWindowSchema.nullable(),
  });
export type ReleaseMetadata = z.infer<typeof releaseMetadataSchema>;

export interface InstalledRelease extends ReleaseMetadata {
  sha256: string;
}

export function getSourceReport(metadata: ReleaseMetadata, sourceId: SourceId): SourceReport {
  const report = metadata.sources.find((source) => source.id === sourceId);
  return (
    report ?? {
      id: sourceId,
      dataDate: null,
      readCount: 0,
      keptCount: 0,
      rejectedCount: 0,
      fetchError: null,
    }
  );
}
