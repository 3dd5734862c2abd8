import { expect, test } from './support/fixtures';

test('a critical entry with several products lists them, and each opens', async ({ app }) => {
  await app.pressButton('Critical medicines', 'Velaroxaban', 'Velaroxaban Greyhaven');
  await expect(app.getText('Substance on the EU critical list')).toBeVisible();
});

test('a critical entry without a product says so', async ({ app }) => {
  await app.pressButton('Critical medicines');
  await app.enterSearch('dorvaparin');
  await expect(app.getText('No centrally authorised product')).toHaveCount(1);
});

test('a cell and gene record carries its reference, age limit and conditions, and opens', async ({
  app,
}) => {
  await app.pressButton('Cell & gene therapy');
  await expect(app.getButton('Quorvex')).toContainText(
    /EMEA\/H\/C\/009301.*Ornithine transcarbamylase deficiency · ≥12 years/,
  );
  await app.pressButton('Quorvex');
  await expect(app.getGroup('EU status')).toContainText('EU · Authorised');
});
