import { getStandInEndpoints } from '@dev/stand-in/stand-in-endpoints';

import { AppPage } from './support/app-page';
import { PRODUCTION_PROJECT_ROOT, PRODUCTION_RELEASE_URL } from './support/export-builds';
import { expect, test } from './support/fixtures';

test.use({ projectRoot: PRODUCTION_PROJECT_ROOT });

test('the production entry contacts only the release host and the three providers', async ({
  page,
  context,
  standIn,
}) => {
  const endpoints = getStandInEndpoints(standIn.url);
  const redirects = Object.entries({
    [PRODUCTION_RELEASE_URL]: endpoints.getReleaseUrl(),
    'https://api.fda.gov': endpoints.openFdaUrl,
    'https://clinicaltrials.gov/api/v2': endpoints.trialRegistryUrl,
    'https://ec.europa.eu/health/documents/community-register': endpoints.unionRegisterUrl,
  });
  const requestedHosts = new Set<string>();
  // No request leaves the machine: the stand-in answers the known ones, and the rest are aborted.
  await context.route(
    (url) => url.origin !== standIn.url,
    async (route) => {
      const url = route.request().url();
      requestedHosts.add(new URL(url).host);
      const redirect = redirects.find(([providerUrl]) => url.startsWith(`${providerUrl}/`));
      if (redirect)
        await route.fulfill({ response: await context.request.get(url.replace(...redirect)) });
      else await route.abort();
    },
  );

  const app = new AppPage(page);
  await app.completeFirstLaunch();
  await expect(app.getDataStatus()).toHaveText(/verified · refreshed \d\d:\d\d$/);
  await app.pressButton('Devices', 'Aurevalve', 'Add to watchlist', 'Back', 'Back', 'Trials');
  await app.getText('28 results ·').waitFor();
  await app.pressButton(
    'Back',
    'EU medicines',
    'Quorvex',
    'Add to watchlist',
    'Back',
    'Back',
    'Settings',
  );

  expect([...requestedHosts].sort()).toEqual([
    'api.fda.gov',
    'clinicaltrials.gov',
    'ec.europa.eu',
    'releases.example',
  ]);
});
