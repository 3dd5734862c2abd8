import { z } from 'zod';

import { sourceReportSchema, type SourceId, type SourceReport } from './data-source';

/** Increment when a released app could misread a release. What it can skip needs no increment. */
export const RELEASE_FORMAT_VERSION = 2;

export const MANIFEST_FILE_NAME = 'manifest.json';

/** Bounds what a phone holds in memory, and how long it hashes without a pause. */
export const MAX_FILE_BYTES = 2_000_000;

const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

const fileEntrySchema = z.object({
  sha256: sha256Schema,
  /** A relative path, so that a release cannot point the app at another host or directory. */
  file: z.string().regex(/^(\w+\/)?\w[\w.-]*$/),
  bytes: z.int().positive(),
});
export type FileEntry = z.infer<typeof fileEntrySchema>;

/** Its file is the index. */
export const manifestSchema = z.object({
  version: z.string().min(1),
  publishedAt: z.iso.datetime(),
  ...fileEntrySchema.shape,
  formatVersion: z.int().positive(),
});
export type Manifest = z.infer<typeof manifestSchema>;

const releaseIdentitySchema = manifestSchema.pick({
  version: true,
  publishedAt: true,
  formatVersion: true,
});

/** The column names of each table. */
const releaseLayoutSchema = z.record(z.string(), z.array(z.string()));
export type ReleaseLayout = z.infer<typeof releaseLayoutSchema>;

/** The files that turn the release with `baseSha256` into the one published after it. */
const changeSetSchema = z.object({
  baseSha256: sha256Schema,
  publishedAt: z.iso.datetime(),
  files: z.array(fileEntrySchema),
});
export type ChangeSet = z.infer<typeof changeSetSchema>;

export const releaseIndexSchema = releaseIdentitySchema.extend({
  layout: releaseLayoutSchema,
  parts: z.array(fileEntrySchema),
  /** Consecutive, oldest first; the last one leads to this release. */
  changes: z.array(changeSetSchema),
});
export type ReleaseIndex = z.infer<typeof releaseIndexSchema>;

/** Days from a positive opinion to the EC decision, over the release's last three years. */
const decisionWindowSchema = z.object({
  startDay: z.int(),
  medianDay: z.int(),
  endDay: z.int(),
  sampleCount: z.int(),
});
export type DecisionWindow = z.infer<typeof decisionWindowSchema>;

/** A row of the release, so that it changes atomically with the data. */
export const releaseMetadataSchema = releaseIdentitySchema.extend({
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
