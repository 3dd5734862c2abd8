import { getCompanyKey } from '@/models/company';

test.each([
  ['Novo', 'Novo Nordisk A/S'],
  ['NOVARTIS PHARMS CORP', 'Novartis Europharm Limited'],
  ['Bristol', 'Bristol-Myers Squibb Pharma EEIG'],
  ['Lilly', 'Eli Lilly Nederland B.V.'],
  ['Lundbeck NA Ltd', 'H. Lundbeck A/S'],
  ['Servier Pharma LLC', 'Les Laboratoires Servier'],
  ['Labs Farms Rovi SA', 'Laboratorios Farmacéuticos Rovi, S.A.'],
  ['UNITED THERAP', 'United Therapeutics Europe Ltd'],
  ['Meridian Medcl Techn', 'Meridian Medical Technologies'],
  ['MSD Sub Merck', 'Merck Sharp & Dohme B.V.'],
  ['EMD Serono Inc', 'Merck Europe B.V.'],
  ['Hoffmann-La Roche Inc.', 'Roche Registration GmbH'],
  ['Glaxo GRP Ltd', 'GSK Vaccines S.r.l.'],
  ['Dompe Farmaceutici', 'Dompé Biotec S.p.A.'],
])('%s and %s are one company', (first, second) => {
  expect(getCompanyKey(first)).toBe(getCompanyKey(second));
});

test.each([
  ['Merck', 'Merck Europe B.V.'],
  ['United Guardian', 'United Therapeutics'],
  ['Blue Earth', 'Blue Water Biotech'],
  ['Dr. Falk Pharma GmbH', 'Dr Reddys'],
  ['Laboratoires Théa', 'Laboratoires Delbert'],
  ['Pharma Mar S.A.', 'Pharm Assoc'],
  ['Genentech', 'Roche'],
])('%s and %s are different companies', (first, second) => {
  expect(getCompanyKey(first)).not.toBe(getCompanyKey(second));
});

test.each([null, '', ' - '])('the key of %p is empty', (company) => {
  expect(getCompanyKey(company)).toBe('');
});
