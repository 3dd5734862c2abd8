import type { BuiltRelease } from '@release/build-release';

/** A release whose file holds only `version`. Publishing does not open the file. */
export function buildTextRelease(version: string): BuiltRelease {
  return {
    metadata: {
      version,
      publishedAt: '2026-09-01T06:00:00.000Z',
      formatVersion: 1,
      sources: [],
      decisionWindow: null,
    },
    bytes: Buffer.from(version),
  };
}
