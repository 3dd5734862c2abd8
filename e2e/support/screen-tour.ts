import type { StandIn } from '@dev/stand-in/stand-in-server';

import { addLateEvents } from '../../tests/support/watched-sample';
import type { AppPage } from './app-page';

type Step = [screenName: string, openScreen: (app: AppPage, standIn: StandIn) => Promise<unknown>];

// Lets a screen's queries and incremental rendering finish before it is inspected.
const RENDER_DELAY_MILLISECONDS = 300;

const createPressStep =
  (...names: string[]) =>
  (app: AppPage) =>
    app.pressButton(...names);

const STEPS: Step[] = [
  ['Home', createPressStep('I understand')],
  ['This week', createPressStep('7 authorised this week')],
  ['Earlier week', createPressStep('Earlier week', 'Earlier week')],
  ['Week without entries', (app) => app.toggleCheckbox('Starred')],
  ['US drugs', createPressStep('Back', 'US drugs')],
  ['Picker', createPressStep('Date:')],
  [
    'Data sources',
    (app) => app.pressButton('Close Date').then(() => app.tapControl(app.getText(/· FDA, /))),
  ],
  ['EU medicines', createPressStep('Close', 'Back', 'EU medicines')],
  ['Saved filters', createPressStep('Saved filters')],
  ['Upcoming dates', createPressStep('Close', 'Back', 'Upcoming dates')],
  ['Opinion detail', createPressStep('Halcyrin')],
  ['Empty watchlist', createPressStep('Back', 'Back', 'Watchlist')],
  ['Devices', createPressStep('Back', 'Devices')],
  ['Device detail', createPressStep('Aurevalve', 'Add to watchlist')],
  ['Note', createPressStep('Add a note')],
  ['Recalls', (app) => app.pressButton('Close', 'Back').then(() => app.selectOption('Recalls'))],
  ['Trials', createPressStep('Back', 'Trials')],
  ['Trial detail', (app) => app.tapControl(app.page.getByRole('button', { name: 'NCT99000011' }))],
  ['Critical medicines', createPressStep('Back', 'Back', 'Critical medicines')],
  ['Cell & gene therapy', createPressStep('Back', 'Cell & gene therapy')],
  ['Home with unseen events', receiveUnseenEvents],
  ['Watchlist', createPressStep('Watchlist')],
  [
    'Toast',
    (app) =>
      app
        .pressButton('Mark all as seen', 'Delete Aurevalve')
        .then(() => app.getButton('Undo').waitFor()),
  ],
  ['Recently removed', createPressStep('Dismiss message', 'Recently removed')],
  ['Removed item', createPressStep('Aurevalve')],
  ['Settings', createPressStep('Close', 'Back', 'Back', 'Settings')],
  ['Compare picker', createPressStep('Back', 'Compare')],
  ['Targets', selectThreeTargets],
  ['Comparison', createPressStep('Compare 3 medicines', 'Non-small cell lung cancer')],
  ['Dosing comparison', (app) => app.selectOption('Dosing')],
  [
    'Condition',
    (app) =>
      app
        .pressButton('Back')
        .then(() => openSearchResult(app, 'nsclc', 'Non-small cell lung cancer')),
  ],
  ['Company', (app) => openSearchResult(app, 'northfield', 'Northfield Pharma')],
  ['Search results', (app) => app.pressButton('Back').then(() => app.enterSearch('Zerolyn'))],
  ['Indications', createPressStep('Zerolyn', 'First line')],
  [
    'Biomarkers',
    (app) =>
      app.selectOption('Biomarkers').then(() => app.pressButton('1 FDA companion diagnostic')),
  ],
  ['Dosing', (app) => app.selectOption('Dosing').then(() => app.selectOption('US label'))],
  ['Changed label', (app) => app.pressButton('Back').then(() => app.openMedicine('Artivane'))],
  ['Boxed warning', createPressStep('Boxed warning')],
  ['History', (app) => app.pressButton('Close').then(() => app.selectOption('History'))],
  ['Condition index', openConditionIndex],
];

async function receiveUnseenEvents(app: AppPage, { state }: StandIn) {
  await app.pressButton('Quorvex', 'Add to watchlist', 'Back', 'Back');
  state.release = await addLateEvents(state.release);
  await app.refreshData();
  await app.getGroup('Changed on your watchlist').waitFor();
}

async function openSearchResult(app: AppPage, search: string, name: string) {
  await app.pressButton('Back');
  await app.enterSearch(search);
  await app.pressButton(name);
}

async function openConditionIndex(app: AppPage) {
  await app.pressButton('Back');
  await app.openMedicine('Cefravex');
  await app.selectOption('US label');
  await app.pressButton('Ventilator-associated pneumonia');
}

async function selectThreeTargets(app: AppPage) {
  await app.pressButton('Back', 'Targets & biomarkers');
  await app.enterSearch('KRAS');
  for (const name of ['Kravexa', 'Sotrelia', 'Zerolyn']) await app.toggleCheckbox(name);
}

/** Visits every screen from first launch on, and returns the violations found, by screen name. */
export async function inspectEveryScreen(
  app: AppPage,
  standIn: StandIn,
  findViolations: () => Promise<string[]>,
) {
  await app.page.goto('/');
  await app.getButton('I understand').waitFor();
  const violations = (await findViolations()).map((violation) => `First launch: ${violation}`);
  for (const [screenName, openScreen] of STEPS) {
    await openScreen(app, standIn);
    await app.page.getByRole('heading').first().waitFor();
    await app.page.waitForTimeout(RENDER_DELAY_MILLISECONDS);
    violations.push(...(await findViolations()).map((violation) => `${screenName}: ${violation}`));
  }
  return violations;
}
