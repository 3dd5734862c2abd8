import { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';

test('check 1: a fresh install loads verified data and has an empty watchlist', async ({ app }) => {
  await expect(app.getDataStatus()).toContainText(/Release sample-.* · verified/);
  await expect(app.getButton('7 authorised this week')).toContainText('2 label changes');
  await app.pressButton('Watchlist');
  await expect(app.getText('Nothing saved yet — tap the star on any record.')).toBeVisible();
});

test('the first launch shows every statement of the disclaimer', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('main')).toContainText(
    /For quick scanning only.*No medical advice.*not endorsed by/,
  );
});

test('a link opens its screen once the disclaimer is accepted', async ({ page }) => {
  await page.goto('/upcoming');
  await new AppPage(page).pressButton('I understand');
  await expect(page.getByRole('heading', { name: 'Decision pending' })).toBeVisible();
});

test('a first launch without a release host says so, and Retry loads the data', async ({
  page,
  standIn,
}) => {
  const app = new AppPage(page);
  standIn.state.fault = 'unreachable';
  await page.goto('/');
  await app.pressButton('I understand');
  await expect(app.getDataStatus()).toContainText('No release · pending');
  await expect(app.getAlert()).toContainText('could not be reached');

  standIn.state.fault = 'none';
  await app.pressButton('Retry');
  await expect(app.getDataStatus()).toContainText('verified');
});

test('an unknown link leads back to Home', async ({ app }) => {
  const restartedApp = await app.restartApp('/no-such-page');
  await restartedApp.pressButton('Go to Home');
  await expect(restartedApp.getDataStatus()).toContainText('verified');
});
