import intersection from 'lodash/intersection';

import { listCounterpartKeys } from '@/models/substances/counterpart-keys';
import { getSubstanceKey } from '@/models/substances/substance-key';

function listSharedKeys(...ingredients) {
  return intersection(
    ...ingredients.map((ingredient) => listCounterpartKeys({ name: 'Velmora', ingredient })),
  );
}

test.each([
  ['ciclosporin', 'cyclosporine'],
  ['alendronic acid; colecalciferol', 'alendronate sodium; cholecalciferol'],
  ['hydroxycarbamide', 'HYDROXYUREA'],
  ['clopidogrel; acetylsalicylic acid', 'aspirin; clopidogrel bisulfate'],
  ['sodium phenylbutyrate; ursodoxicoltaurine', 'sodium phenylbutyrate; taurursodiol'],
  ['human insulin (rDNA)', 'insulin recombinant human'],
  ['trastuzumab emtansine', 'ado-trastuzumab emtansine'],
])('%s and %s are one substance', (euWording, usWording) => {
  expect(getSubstanceKey(euWording)).toBe(getSubstanceKey(usWording));
});

test.each([
  ['beclometasone', 'beclomethasone dipropionate'],
  ['velmorumab', 'velmorumab and hyaluronidase-abcd'],
  ['pancreas powder', 'pancrelipase (amylase; lipase; protease)'],
  ['insulin lispro', 'insulin lispro protamine; insulin lispro'],
  ['velmoctocog alfa', 'antihemophilic factor (recombinant)'],
  ['meningococcal vaccine', 'meningococcal polysaccharide diphtheria toxoid conjugate vaccine'],
])('%s and %s are counterparts', (euWording, usWording) => {
  expect(listSharedKeys(euWording, usWording)).not.toEqual([]);
});

test.each([
  ['velmorumab', 'velmorumab vedotin'],
  ['velmoranib', 'velmoranib; tessaprine'],
  ['agalsidase alfa', 'agalsidase beta'],
  ['velmoctocogene autotemcel', 'antihemophilic factor (recombinant)'],
  ['coagulation factor VIII', 'coagulation factor XIII'],
  ['hepatitis B vaccine', 'hepatitis A and hepatitis B vaccine'],
  ['influenza vaccine', 'pandemic influenza vaccine (H5N1)'],
])('%s and %s are not counterparts', (euWording, usWording) => {
  expect(listSharedKeys(euWording, usWording)).toEqual([]);
});
