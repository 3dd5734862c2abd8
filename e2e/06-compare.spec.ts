import { expect, test } from './support/fixtures';

test('check 11: an EU-only medicine is not authorised in the US column', async ({ app }) => {
  await app.openMedicine('Quorvex');
  await app.pressButton('Compare EU and US');
  await expect(app.getGroup('US column: Quorvex')).toContainText(
    /Not authorised in this region.*Searched: Drugs@FDA/,
  );
});

test('check 12: three results of a target search compare in three columns', async ({ app }) => {
  await app.pressButton('Targets & biomarkers');
  await app.enterSearch('KRAS');
  for (const name of ['Zerolyn', 'Kravexa', 'Sotrelia']) await app.toggleCheckbox(name);
  await app.pressButton('Compare 3 medicines');
  await expect(app.getGroup(/column:/)).toHaveText([/Zerolyn/, /Kravexa/, /Sotrelia/]);
  await expect(app.getGroup('EU column: Sotrelia')).toBeInViewport({ ratio: 1 });
});

test('a fourth medicine cannot be selected', async ({ app, page }) => {
  await app.pressButton('Targets & biomarkers');
  await app.enterSearch('KRAS');
  for (const name of ['Zerolyn', 'Kravexa', 'Sotrelia', 'Panivecta'])
    await app.toggleCheckbox(name);
  await expect(app.getAlert()).toContainText('up to 3 medicines');
  await expect(page.getByRole('checkbox', { name: 'Panivecta' })).not.toBeChecked();
});

test('a biomarker hit is named as one, with its sign', async ({ app, page }) => {
  await app.pressButton('Targets & biomarkers');
  await app.enterSearch('KRAS');
  await expect(page.getByRole('checkbox', { name: 'Panivecta' })).toContainText('KRAS wild-type');
  await expect(app.getText('Negative biomarker')).toBeVisible();
});

test('Compare opened from Home lets the user pick, and says which rows differ', async ({ app }) => {
  await app.pressButton('Compare');
  await app.enterSearch('Zerolyn');
  await app.toggleCheckbox('Zerolyn');
  await app.pressButton('Compare EU and US', 'Full texts side by side');
  await expect(app.getGroup('Indications')).toContainText('Differs');
  await app.selectOption('Targets');
  await expect(app.getGroup('Targets')).toContainText('Same');
  await app.selectOption('Dosing');
  await expect(app.getGroup('Dosing')).toContainText('Differs');
});

test('a condition shows its age in each label, and opens the passages', async ({ app }) => {
  await app.openMedicine('Eosivant');
  await app.pressButton('Compare EU and US');
  await expect(app.getButton('Asthma')).toHaveAccessibleName(
    'Asthma EU: ≥6 years. US: ≥12 years. The ages differ.',
  );
  await app.pressButton('Asthma');
  await expect(app.getGroup('Asthma')).toContainText(/aged 6 years.*aged 12 years/);
  await app.pressButton('Other wording in these labels');
  await expect(app.getText(/relief of acute bronchospasm/)).toBeVisible();
  await app.selectOption('Ages');
  await expect(app.getGroup('Age limits')).toContainText('Differs');
});
