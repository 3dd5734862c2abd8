import kebabCase from 'lodash/kebabCase';

export function getProductNumber(serialNumber: number): string {
  return `EMEA/H/C/009${serialNumber}`;
}

export function getApplicationNumber(applicationType: string, serialNumber: number): string {
  return `${applicationType}900${serialNumber}`;
}

/** No regulator has a page for an invented medicine, so links go to a reserved domain. */
export function getSampleUrl(directory: string, name: string): string {
  return `https://example.org/${directory}/${kebabCase(name)}`;
}
