import { addLateEvents } from '../tests/support/watched-sample';
import { expect, test } from './support/fixtures';

const TEN_WEEKS_MILLISECONDS = 70 * 86_400_000;

const getWeekCard = (app) => app.page.getByRole('button', { name: /authorised this week/ });

test('Home’s card opens the brief with the authorisations that it counts', async ({
  app,
  page,
}) => {
  const expectedCount = parseInt(await getWeekCard(app).innerText());
  await app.tapControl(getWeekCard(app));
  await expect(page.getByRole('heading', { name: `Authorised · ${expectedCount}` })).toBeVisible();
  await app.tapControl(app.getButton('Show all').first());
  await app.pressButton('Kallivent');
  await expect(page.getByRole('heading', { name: 'Kallivent' })).toBeVisible();
});

test('the region stays chosen in an earlier week, and both stay after a medicine', async ({
  app,
  page,
}) => {
  await app.tapControl(getWeekCard(app));
  await app.selectOption('EU');
  await app.pressButton('Earlier week', 'Injexa', 'Back');
  await expect(page.getByRole('heading', { name: 'Last week' })).toBeVisible();
  await expect(app.getButton('Injexa')).toContainText('Atopic dermatitis');
  await expect(app.getButton('Migrelto')).toBeHidden();
});

test('a stale release leads from Home to its last week with news', async ({ app, page }) => {
  await page.clock.setSystemTime(Date.now() + TEN_WEEKS_MILLISECONDS);
  const restartedApp = await app.restartApp();
  await expect(restartedApp.getButton('This week is not covered')).toContainText('EU data ends');
  await restartedApp.pressButton('Latest news:');
  await expect(restartedApp.getButton('Quorvex')).toBeVisible();
});

test('late events of a star stay new through a restart and Clear cache, until it is opened', async ({
  app,
  standIn,
}) => {
  await app.pressButton('EU medicines', 'Quorvex', 'Add to watchlist', 'Back', 'Back');
  await expect(app.getGroup('Changed on your watchlist')).toBeHidden();
  standIn.state.release = await addLateEvents(standIn.state.release);
  await app.refreshData();
  await expect(app.getGroup('Changed on your watchlist')).toContainText('2 new');

  await app.pressButton('Settings', 'Clear cache', 'Clear it', 'Dismiss message');
  const restartedApp = await app.restartApp();
  await expect(restartedApp.getGroup('Changed on your watchlist')).toContainText('2 new');
  await restartedApp.pressButton('Watchlist');
  await expect(restartedApp.getButton('Quorvex')).toContainText(
    'Dosing changed · EU · 12 May 2020',
  );

  await restartedApp.pressButton('Open Quorvex');
  await restartedApp.getButton('Remove from watchlist').waitFor();
  await restartedApp.pressButton('Back');
  await expect(restartedApp.getButton('Quorvex')).not.toContainText('Dosing changed');
});
