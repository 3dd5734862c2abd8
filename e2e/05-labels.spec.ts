import { expect, test } from './support/fixtures';

test('check 3: both presentations show indications and dosing with a retrieval date', async ({
  app,
}) => {
  await app.openMedicine('Zerolyn');
  const forms = ['120 mg film-coated tablets', '40 mg granules in sachet'];
  const dates = 'EMA label of [^·]+· retrieved \\d+ \\w+ \\d{4}';
  for (const form of forms) {
    await expect(app.getGroup('EU indications')).toContainText(
      new RegExp(`${form}Section 4.1 · ${dates}.Zerolyn`),
    );
  }
  await app.selectOption('Dosing');
  for (const form of forms) {
    await app.pressButton(form);
    await expect(app.getGroup('EU dosing')).toContainText(
      new RegExp(`${form}Section 4.2 · ${dates}[^·]*recommended dose`),
    );
  }
});

test('check 4: an excluded biomarker gets no badge', async ({ app }) => {
  await app.openMedicine('Zerolyn');
  await expect(app.getText(/^excluding patients with EGFR mutations$/)).toHaveCSS(
    'text-decoration-line',
    'underline',
  );
  await expect(app.getGroup('At a glance').first().getByRole('button')).toHaveText([
    'Non-small cell lung cancer',
    'KRAS G12C',
    'Adults',
    'First line',
  ]);
});

test('check 5: a multi-indication passage shows the notice and no badges', async ({ app }) => {
  await app.openMedicine('Zerolyn');
  const passage = app.page
    .getByRole('article')
    .filter({ hasText: 'colorectal cancer and prevention of its recurrence' });
  await expect(passage).toContainText(
    'This passage may cover more than one indication — read the text',
  );
  await expect(passage.getByRole('button')).toHaveCount(0);
});

test('check 6: differing age limits show the notice with both wordings', async ({ app }) => {
  await app.openMedicine('Pediavon');
  await expect(app.getText('EMA’s table and the label give different age limits')).toBeVisible();
  await expect(app.getText(/Table of \d/)).toHaveText(
    /12 years.*Label retrieved.*(adults|18 years)/s,
  );
});

test('tapping a badge highlights its words', async ({ app }) => {
  await app.openMedicine('Zerolyn');
  await app.pressButton('First line');
  await expect(app.getText(/^first-line$/)).toHaveCSS('background-color', 'rgb(24, 95, 102)');
});

test('a US dosing table is drawn cell by cell', async ({ app, page }) => {
  await app.openMedicine('Zerolyn');
  await app.selectOption('Dosing');
  await app.selectOption('US label');
  await expect(page.getByRole('row', { name: 'First reduction' }).getByRole('cell')).toHaveText([
    'First reduction',
    '360 mg once daily',
    '3',
  ]);
});

test('an EU dosing table is replaced by a link to the label', async ({ app, page }) => {
  await app.openMedicine('Zerolyn');
  await app.selectOption('Dosing');
  await app.pressButton('120 mg');
  await expect(page.getByRole('link', { name: 'Read this table in the label' })).toBeVisible();
});

test('a medicine opened from the US list starts on its US label', async ({ app }) => {
  await app.pressButton('US drugs');
  await app.openMedicine('Zerolyn');
  await expect(app.getGroup('US indications')).toContainText('ZEROLYN is indicated');
});

test('the boxed warning opens from its tag', async ({ app, page }) => {
  await app.openMedicine('Artivane');
  await app.pressButton('Boxed warning');
  await expect(page.getByRole('dialog')).toContainText('infections that need hospital care');
});

test('a change in the history opens its passage on screen', async ({ app }) => {
  await app.openMedicine('Artivane');
  await app.selectOption('History');
  await app.pressButton('US · Dosing changed');
  await expect(app.getGroup('US dosing').getByText('25', { exact: true })).toBeInViewport();
});

test('a long label opens as an index, whose row holds every age group', async ({ app, page }) => {
  await app.openMedicine('Cefravex');
  await app.selectOption('US label');
  await app.pressButton('Complicated urinary tract infections');
  await expect(page.getByRole('article')).toContainText(['in adults', 'aged 2 to 17 years']);
});

test('a label change in the brief opens the page at that change', async ({ app, page }) => {
  await app.tapControl(page.getByRole('button', { name: /authorised this week/ }));
  await app.selectOption('US');
  await page.mouse.wheel(0, 2_000);
  await app.tapControl(page.getByRole('button', { name: /Artivane.*Boxed warning changed/ }));
  await expect(page.getByRole('dialog').getByText('and during', { exact: true })).toBeInViewport();
});
