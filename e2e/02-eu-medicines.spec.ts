import { expect, test } from './support/fixtures';

test('check 2: Orphan and ATMP together leave only records with both flags', async ({ app }) => {
  await app.pressButton('EU medicines');
  await app.toggleCheckbox('Orphan');
  await app.toggleCheckbox('ATMP');
  await expect(app.getText(/^3 of \d+/)).toBeVisible();
  await expect(app.getRows()).toHaveCount(3);
  for (const name of ['Quorvex', 'Genvarta', 'Cellitra'])
    await expect(app.getButton(name)).toContainText(/Orphan.*ATMP/);
});

test('the status picker narrows the list to one status', async ({ app }) => {
  await app.pressButton('EU medicines', 'Status:');
  await app.selectOption('Positive opinion');
  await expect(app.getButton('Velmarya')).toContainText(
    /Positive opinion.*\d+ \w+ \d{4}.*estimated \d+ \w+ \d{4}/,
  );
  await expect(app.getButton('Quorvex')).toBeHidden();
});

test('a negative opinion has no estimated decision', async ({ app }) => {
  await app.pressButton('EU medicines');
  await app.enterSearch('Ardelvo');
  await expect(app.getButton('Ardelvo')).toContainText('Negative opinion');
  await expect(app.getButton('Ardelvo')).not.toContainText('estimated');
});

test('the Drug+Device filter says how it is derived', async ({ app }) => {
  await app.pressButton('EU medicines');
  await app.toggleCheckbox('Drug+Device');
  await expect(app.getButton('Injexa')).toContainText('Drug+Device');
  await expect(app.getText(/read from the dose form.*unknown for \d+ medicines/)).toBeVisible();
});

test('a record that leaves the Union Register is tagged and counted', async ({ app, standIn }) => {
  const { register } = standIn.state;
  register.entries = register.entries.filter((entry) => entry.name !== 'Zerolyn');
  await app.refreshData();
  await app.pressButton('EU medicines');
  await app.enterSearch('Zerolyn');
  await expect(app.getButton('Zerolyn')).toContainText('Not confirmed in Union Register');
  await app.pressButton('Back', 'Settings');
  await expect(app.getText(/Today at \d\d:\d\d · 2 mismatches/)).toBeVisible();
});

test('an opinion that enters the Union Register becomes authorised', async ({ app, standIn }) => {
  const year = String(new Date().getFullYear()).slice(2);
  standIn.state.register.entries.push({ name: 'Ostrelia', euNumber: `EU/1/${year}/9900` });
  await app.refreshData();
  await app.pressButton('EU medicines');
  await expect(app.getButton('Ostrelia')).toContainText(/Authorised.*first seen in Register/s);
});

test('a change of type shows with its date and source', async ({ app, page }) => {
  await app.openMedicine('Zerolyn');
  await expect(app.getGroup('EU status')).toContainText(/Conditional → standard, \d+ \w+ \d{4}/);
  await app.selectOption('History');
  await expect(page.getByRole('link', { name: 'Conditional → standard' })).toContainText(
    'Union Register product pages',
  );
});
