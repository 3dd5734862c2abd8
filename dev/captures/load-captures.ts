import { existsSync } from 'node:fs';
import path from 'node:path';

import { SnapshotSet } from '@release/sources/snapshot-set';

import type { CaptureOptions } from './capture-options';
import { loadEuCaptures } from './eu-captures';
import { loadLabelCaptures } from './label-captures';
import { loadMolecularCaptures } from './molecular-captures';
import { loadUsCaptures } from './us-captures';

export async function loadCaptures(options: CaptureOptions): Promise<SnapshotSet> {
  for (const subdirectory of ['eu', 'us']) {
    if (!existsSync(path.join(options.capturesDirectory, subdirectory))) {
      throw new Error(
        `${options.capturesDirectory} holds no captures: ${subdirectory}/ is missing`,
      );
    }
  }
  const snapshots = new SnapshotSet();
  await loadEuCaptures(snapshots, options);
  await loadUsCaptures(snapshots, options);
  await loadLabelCaptures(snapshots, options);
  await loadMolecularCaptures(snapshots, options);
  return snapshots;
}
