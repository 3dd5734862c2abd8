import { getLocalDate } from '@/models/calendar-date';
import { buildRelease } from '@release/build-release';
import { packageRelease } from '@release/publish/package-release';
import type { PublishedRelease } from '@release/publish/release-directory';

import { createSampleHistory } from './sample/sample-history';
import { createSampleSnapshots } from './sample/sample-snapshots';

/** Runs the invented sample through the real builder, dated relative to `publishedAt`. */
export async function buildSampleRelease(publishedAt: Date): Promise<PublishedRelease> {
  const today = getLocalDate(publishedAt);
  const release = await buildRelease({
    snapshots: createSampleSnapshots(today),
    previousRelease: createSampleHistory(today),
    publishedAt,
    version: `sample-${today.replaceAll('-', '.')}`,
  });
  return packageRelease(release);
}
