import { test as base } from '@playwright/test';

import { getLocalDate } from '@/models/calendar-date';
import { buildSampleRelease } from '@dev/build-sample-release';
import { DEV_PROJECT_ROOT, getWebBuildDirectory } from '@dev/export-web-build';
import { startStandIn, type StandIn } from '@dev/stand-in/stand-in-server';
import { createStandInState } from '@dev/stand-in/stand-in-state';
import type { PublishedRelease } from '@release/publish/release-directory';

import { AppPage } from './app-page';

export { expect } from '@playwright/test';

export const test = base.extend<
  { projectRoot: string; standIn: StandIn; app: AppPage },
  { sampleRelease: PublishedRelease }
>({
  sampleRelease: [
    // Playwright reads a fixture's dependencies from the pattern of its first parameter.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => provide(await buildSampleRelease(new Date())),
    { scope: 'worker' },
  ],

  projectRoot: [DEV_PROJECT_ROOT, { option: true }],

  standIn: async ({ sampleRelease, projectRoot }, provide) => {
    const state = await createStandInState(sampleRelease, getLocalDate(new Date()));
    const standIn = await startStandIn(state, {
      webBuildDirectory: getWebBuildDirectory(projectRoot),
    });
    await provide(standIn);
    standIn.close();
  },

  baseURL: ({ standIn }, provide) => provide(standIn.url),

  /** A fresh install on Home, after its first refresh. */
  app: async ({ page }, provide) => {
    const app = new AppPage(page);
    await app.completeFirstLaunch();
    await provide(app);
  },
});
