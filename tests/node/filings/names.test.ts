import { readDates, readText } from './read-dates';

const readName = (name, otherSentence) =>
  readDates(`${otherSentence}\nWe await news on ${name}, with a PDUFA date of March 18, 2027.`);

test.each([
  ['Veltrana', 'Net sales of Veltrana rose.'],
  ['Veltrana', 'We make Veltrana (oral veltranib).'],
  ['Veltrana', 'We make Veltrana(R).'],
  ['Veltrana', 'Veltrana is an oral kinase inhibitor for gout.'],
  ['VelXT', 'We make VelXT (veltranib).'],
  ['oxymorphone', 'We sell oxymorphone tablets.'],
  ['NVN 204', 'We filed an NDA for NVN 204.'],
  ['Overture', 'We filed an NDA for Overture (veltranib).'],
  ['Veltrana', 'The capsule is trade-named Veltrana.'],
  ['Veltrana', 'Our lead asset, Veltrana, grew.'],
  ['Veltrana', 'A panel weighed the benefits of Veltrana.'],
  ['Veltrana', 'We will market Veltrana.'],
  ['Veltrana', 'We resubmitted Veltrana.'],
  ['veltramulin', 'Work on intravenous and oral veltramulin has ended.'],
  ['veltramer', 'The dossier for veltramer has been accepted.'],
  ['V-VEC', 'Costs fell.'],
  ['VLT', "VLT, the Company's investigational medicine, works."],
  ['VLTR', 'We make VLTR (zinc quorzinate) extended-release tablets.'],
  ['VLT', 'We filed an NDA for VLT, and prepare the launch of VLT in May.'],
  ['V204', 'We make the investigational flu vaccine V204.'],
  ['Veltrana', 'The FDA did not approve Veltrana at first.'],
  ['Veltrana', 'We expect Veltrana to be commercially available soon.'],
])('recognises %s through "%s"', (name, otherSentence) => {
  expect(readName(name, otherSentence)).toEqual([`${name} 2027-03-18`]);
});

test.each([
  ['Veltrana', 'Costs fell.'],
  ['VELTRANA', 'The VELTRANA trial ended.'],
  ['Duchenne', 'We filed an NDA for Duchenne.'],
  ['Overture', 'We filed an NDA for Overture.'],
  ['QRD', 'We filed an NDA for QRD (quorzal renal disease) with injection data.'],
  ['TKI', 'We make an investigational tyrosine kinase inhibitor (TKI).'],
  ['DTC', 'We prepare the launch of DTC in May.'],
  ['Aldavia', 'The launch of Aldavia in May went well. Aldavia expects growth.'],
])('does not take %s for a medicine after "%s"', (name, otherSentence) => {
  expect(readName(name, otherSentence)).toEqual([]);
});

test('a salt is not a medicine of its own', () => {
  const text =
    'We make veltranib HBr (veltranib hydrobromide).\nThe veltranib HBr NDA has a PDUFA date of March 18, 2027.';
  expect(readDates(text)).toEqual(['veltranib 2027-03-18']);
});

test('an ingredient without a stem is a synonym of the brand before it', () => {
  const text = 'The NDA for Veltrana (quorzimin) has a PDUFA date of March 18, 2027.';
  expect(readText(text).dates).toMatchObject([
    { names: [{ text: 'Veltrana' }, { text: 'quorzimin' }] },
  ]);
});

test('a name in apposition to a code is its synonym', () => {
  const text = 'NV-204, veltranib, is under review with a PDUFA date of March 18, 2027.';
  expect(readText(text).dates).toMatchObject([
    { names: [{ text: 'NV-204' }, { text: 'veltranib' }] },
  ]);
});

test('a dosage form is not a medicine of its own', () => {
  const text =
    'We sell Veltrana® Depot (veltranib).\nThe Veltrana Depot NDA has a PDUFA date of March 18, 2027.';
  expect(readDates(text)).not.toContain('Depot 2027-03-18');
});

test.each([
  ['Veltrana', 'Veltrana QuickPen™ Autoinjector PDUFA date March 18, 2027'],
  ['Veltrana', 'We filed in gout for Veltrana. The FDA set a PDUFA date of March 18, 2027.'],
  ['VELTRANA', 'VELTRANA is with the FDA and carries a PDUFA date of March 18, 2027.'],
  ['VELTRANA', "The PDUFA date for VELTRANA's second use is March 18, 2027."],
])('takes %s, the only possible name in "%s"', (name, text) => {
  expect(readDates(text)).toEqual([`${name} 2027-03-18`]);
});

test.each([
  [
    'either of two coined words',
    'We filed for Veltrana and Quorzel. The PDUFA date is March 18, 2027.',
  ],
  ['a subject that may be a company', 'Aldane was given a PDUFA date of March 18, 2027.'],
  ['a place in a dateline', 'WALTHAM, Mass. The FDA set a PDUFA date of March 18, 2027.'],
  ['a trial', 'The QUORUMA trial ended.\nThe PDUFA date for QUORUMA is March 18, 2027.'],
])('does not take %s for the only possible name', (_, text) => {
  expect(readDates(text)).toEqual([]);
});

test('a word that lost the space before its article is no name', () => {
  expect(readDates('The FDA granteda PDUFA date of March 18, 2027.')).toEqual([]);
});

test('a division with its own sales is no medicine', () => {
  const text = [
    'Aldavia sales rose. Aldavia revenue doubled.',
    'The NDA for veltranib was accepted. Aldavia expects the FDA will complete its review by March 18, 2027.',
  ].join('\n');
  expect(readDates(text)).not.toContain('Aldavia 2027-03-18');
});

test.each([
  'The NDA for veltranib plus low-dose quorzumab has a PDUFA date of March 18, 2027.',
  'The NDA for veltranib after a regimen that included quorzumab was accepted. The PDUFA date is March 18, 2027.',
  'We learned that the PDUFA date for veltranib had been extended to March 18, 2027.',
  'Quorzumab complements veltranib, which has been assigned a PDUFA date of March 18, 2027.',
  'The PDUFA date is March 18, 2027, with a planned U.S. launch of veltranib in May.',
  'The FDA set a PDUFA date of March 18, 2027. We cannot say that veltranib will receive approval.',
  'Our newest asset, veltranib, is a kinase blocker. The FDA set a PDUFA date of March 18, 2027.',
  'The PDUFA date of March 18, 2027 is a key event for the veltranib team.',
  'Our drug veltranib was accepted for review in the U.S. and Europe. The PDUFA date is March 18, 2027.',
])('takes veltranib from "%s"', (text) => {
  expect(readDates(text)).toEqual(['veltranib 2027-03-18']);
});

test.each([
  ['VELTRANA', 'the NDA for VELTRANA550'],
  ['veltranib', 'the NDA for veltranib-QUIKTAB'],
  ['Veltrana', 'the Veltrana 550 mg NDA'],
  ['NV-204', 'the NDA for zinc quorzinate (NV-204)'],
  ['veltranib/quorzavir', 'the NDA for a regimen of veltranib 5 mg and quorzavir 9 mg'],
  ['veltranib', 'the NDA for veltranib in combination with aspirin and quorzelimab'],
  ['NVN 204', 'the NDA for NVN 204'],
  ['NV204', 'the NV204/QRZ NDA'],
  ['Veltrana', 'our request to broaden the current label for Veltrana'],
  ['veltrosidase alfa', 'our veltrosidase alfa dossier'],
])('reads the name %s in "%s"', (name, application) => {
  const text = `The FDA accepted ${application}, with a PDUFA date of March 18, 2027.`;
  expect(readDates(text)).toEqual([`${name} 2027-03-18`]);
});

test.each([
  ['a person', 'Ms. Halvorsen said that the FDA accepted the NDA.'],
  ['a company', 'Aldavia Inc. is private. The FDA accepted the Aldavia NDA.'],
  ['a trial', 'The FDA accepted the submission of the QUORUMA Phase 3 data.'],
  ["a trial's code", 'NV-301 was a randomized trial. The FDA accepted the NDA.'],
  ['a marketed medicine', 'Our first brand, Quorzel®, is a tablet that we sell.'],
  ['a replaced medicine', 'We are making a patch to replace Quorzel®.'],
  ['the usual treatment', 'Most patients depend on Quorzel®, which must be injected.'],
  ['a discontinued medicine', 'We discontinued quorzelimab to save cash.'],
  ['an eponym', 'The FDA accepted the sNDA for Marlow-Quintard.'],
  ['a listed drug', 'The FDA accepted our NDA, which relies on Quorzel®.'],
  ['an earlier treatment', 'The FDA accepted our NDA for patients who progressed on quorzelimab.'],
  ['a modifier', 'The FDA accepted our Quorzisol®-enabled product.'],
  ["an application's number", 'The FDA accepted the submission of NDA 21457.'],
  ["a prodrug's parent", 'The FDA accepted our NDA for Duo, a prodrug of quorzelimab.'],
])('does not take %s for the medicine', (_, sentence) => {
  expect(readDates(`${sentence} The PDUFA date is March 18, 2027.`)).toEqual([]);
});

test.each([
  'Unlike Quelvara, Veltrana was granted priority review, with a PDUFA date of March 18, 2027.',
  'Quelvara grew.\nVeltrana* BLA PDUFA date set for March 18, 2027',
])('recognises Veltrana by its review in "%s"', (text) => {
  expect(readDates(text)).toEqual(['Veltrana 2027-03-18']);
});

test('a brand may have two words', () => {
  const text =
    'We sell Veltrana® Quorzo®.\nThe sBLA for Veltrana Quorzo in gout has a PDUFA date of March 18, 2027.';
  expect(readDates(text)).toEqual(['Veltrana Quorzo 2027-03-18']);
});

test.each([
  'We are developing veltranib, our lead candidate, against resistant Quorzibacter. The FDA accepted our NDA and set a PDUFA date of March 18, 2027.',
  'We filed an NDA for veltranib, which our Aldaville facility will make. The PDUFA date is March 18, 2027.',
  'We have Quorzel®, which sells well, and veltranib, for which the FDA has set a PDUFA date of March 18, 2027.',
  'Of these, veltranib, our quorzamine tablet, has a PDUFA date of March 18, 2027.',
  'NV-310 trial start: Q1 2027 veltranib (gout) PDUFA date: March 18, 2027',
])('tells veltranib from the other coined word in "%s"', (text) => {
  expect(readDates(text)).toEqual(['veltranib 2027-03-18']);
});
