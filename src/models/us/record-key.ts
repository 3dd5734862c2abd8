import { foldText } from '../text-folding';

export const ACTION_DATE_KEY_PREFIX = 'us-action-';

function createSlug(text: string): string {
  return foldText(text).replaceAll(' ', '-');
}

/** The original brand's key holds no name, so it survives when FDA renames the product. */
export function createApplicationKey(applicationDigits: string, secondBrandName = ''): string {
  return `us-${createSlug(`${applicationDigits} ${secondBrandName}`)}`;
}

/** For a medicine that FDA has named without an application number. */
export function createNameKey(name: string): string {
  return `us-name-${createSlug(name)}`;
}

export function createActionDateKey(company: string, product: string): string {
  return ACTION_DATE_KEY_PREFIX + createSlug(`${company} ${product}`);
}
