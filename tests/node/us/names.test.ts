import { getBrandKey } from '@/models/brand';
import { getIngredientKey } from '@/models/ingredient';
import { isCellGeneTherapyName } from '@/models/us/cell-gene-therapy';
import { formatBrandName, formatCompanyName, formatIngredient } from '@/models/us/readable-case';

test.each([
  ['VELTRANIB MESYLATE', 'veltranib (as mesilate monohydrate)'],
  ['quorzelimab-abcd', 'QUORZELIMAB'],
  ['TEMBRASTAT SODIUM; VELTRANIB', 'veltranib / tembrastat'],
  ['quorzelimab and hyaluronidase-wxyz', 'hyaluronidase;quorzelimab'],
  ['FLORVELTA F-18', 'florvelta (18F)'],
  ['VELTRANIB S-MALATE', 'veltranib'],
])('getIngredientKey equates "%s" and "%s"', (first, second) => {
  expect(getIngredientKey(first)).toBe(getIngredientKey(second));
});

test.each([
  ['quorzelimab emtansine', 'quorzelimab'],
  ['veltranib; tembrastat', 'veltranib'],
  ['sodium chloride', 'potassium chloride'],
  ['zinc acetate', 'zinc sulfate'],
  ['veltrasone furoate', 'veltrasone propionate'],
  ['quorzetin-alfa', 'quorzetin-beta'],
])('getIngredientKey distinguishes "%s" from "%s"', (first, second) => {
  expect(getIngredientKey(first)).not.toBe(getIngredientKey(second));
});

test.each([
  'VELTRANA',
  'Veltrana®',
  'Veltrana (previously Tembrio)',
  'VELTRANA IN PLASTIC CONTAINER',
])('getBrandKey reduces "%s" to the brand', (name) => {
  expect(getBrandKey(name)).toBe('veltrana');
});

test.each([
  ['VELTRANA XR', 'Veltrana XR'],
  ["CHILDREN'S VELTRANA", "Children's Veltrana"],
  ['Quorzel Ii', 'Quorzel II'],
  ['DermaVex', 'DermaVex'],
  ['quorzel', 'Quorzel'],
])('formatBrandName turns "%s" into "%s"', (name, expected) => {
  expect(formatBrandName(name)).toBe(expected);
});

test.each([
  ['NORVANE PHARMS USA LLC', 'Norvane Pharmaceuticals USA LLC'],
  ['ALDANE AND CO GMBH', 'Aldane and Co GmbH'],
  ['arbex bio, Inc.', 'arbex bio, Inc.'],
])('formatCompanyName turns "%s" into "%s"', (company, expected) => {
  expect(formatCompanyName(company)).toBe(expected);
});

test.each([
  ['VELTRANIB MESYLATE', 'veltranib mesylate'],
  ['TECHNETIUM TC-99M VELTRATE', 'technetium Tc-99m veltrate'],
  ['QUORZEFERON ALFA-2B', 'quorzeferon alfa-2b'],
  ['Hepatitis G Vaccine, mRNA', 'hepatitis G vaccine, mRNA'],
])('formatIngredient turns "%s" into "%s"', (ingredient, expected) => {
  expect(formatIngredient(ingredient)).toBe(expected);
});

test.each([
  ['veltragene quorparvovec-abcd', true],
  ['tembracabtagene autoleucel', true],
  ['aldastemcel-L-abcd', true],
  ['Hematopoietic Progenitor Cells, Cord (HPC-C)', true],
  ['vecuranib', false],
])('isCellGeneTherapyName("%s") is %s', (ingredient, expected) => {
  expect(isCellGeneTherapyName(ingredient)).toBe(expected);
});
