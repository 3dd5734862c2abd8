import type { AppPage } from './app-page';

type Step = [screenName: string, openScreen: (app: AppPage) => Promise<unknown>];

const pressAll =
  (...names: string[]) =>
  (app: AppPage) =>
    app.pressButton(...names);

const STEPS: Step[] = [
  ['Home', pressAll('I understand')],
  ['This week', pressAll('8 authorised this week')],
  ['US drugs', pressAll('Back', 'US drugs', 'Date range:')],
  ['EU medicines', pressAll('Back', 'EU medicines')],
  ['Saved filters', pressAll('Saved filters')],
  ['Upcoming dates', pressAll('Close', 'Back', 'Upcoming dates')],
  ['Opinion detail', pressAll('Halcyrin')],
  ['Empty watchlist', pressAll('Back', 'Back', 'Watchlist')],
  ['Devices', pressAll('Back', 'Devices')],
  ['Device detail', pressAll('Aurevalve', 'Add to watchlist')],
  ['Note', pressAll('Add a note')],
  ['Recalls', (app) => app.pressButton('Close', 'Back').then(() => app.selectOption('Recalls'))],
  ['Trials', pressAll('Back', 'Trials')],
  ['Trial detail', (app) => app.page.getByRole('button', { name: 'NCT99000011' }).click()],
  ['Critical medicines', pressAll('Back', 'Back', 'Critical medicines')],
  ['Cell & gene therapy', pressAll('Back', 'Cell & gene therapy')],
  ['Watchlist', pressAll('Back', 'Watchlist')],
  [
    'Toast',
    (app) => app.pressButton('Delete Aurevalve').then(() => app.getButton('Undo').waitFor()),
  ],
  ['Settings', pressAll('Dismiss message', 'Back', 'Settings')],
  ['Compare picker', pressAll('Back', 'Compare')],
  ['Targets', selectThreeTargets],
  ['Comparison', pressAll('Compare 3 medicines', 'Compare dosing')],
  [
    'Search results',
    (app) => app.pressButton('Back', 'Back').then(() => app.enterSearch('Zerolyn')),
  ],
  [
    'Medicine detail',
    pressAll(
      'Zerolyn',
      'Authorisation history',
      'First line',
      '1 FDA companion diagnostic',
      'US dosing',
    ),
  ],
];

async function selectThreeTargets(app: AppPage) {
  await app.pressButton('Back', 'Targets & biomarkers');
  await app.enterSearch('KRAS');
  for (const name of ['Kravexa', 'Sotrelia', 'Zerolyn']) await app.toggleCheckbox(name);
}

/** Visits every screen from first launch on, and returns the violations found, by screen name. */
export async function inspectEveryScreen(app: AppPage, findViolations: () => Promise<string[]>) {
  await app.page.goto('/');
  await app.getButton('I understand').waitFor();
  const violations = (await findViolations()).map((violation) => `First launch: ${violation}`);
  for (const [screenName, openScreen] of STEPS) {
    await openScreen(app);
    await app.page.getByRole('heading').first().waitFor();
    await app.page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
    violations.push(...(await findViolations()).map((violation) => `${screenName}: ${violation}`));
  }
  return violations;
}
