import truncate from 'lodash/truncate';

import type { LabelSections } from '../label-rows';
import { readDosing } from './dosing';
import { unwrapLines } from './paragraphs';
import type { TextLine } from './text-line';

export type SectionNumber = '1' | '4.1' | '4.2' | '5.1';

const MAX_MECHANISM_LENGTH = 1_500;

/** Section 1 names each strength on a line of its own. */
export function readForm(lines: TextLine[]): string | null {
  const brandWord = lines[0]?.text.split(' ')[0];
  if (!brandWord) return null;
  return unwrapLines(
    lines.map((line) => (line.text.startsWith(brandWord) ? { ...line, separator: 'gap' } : line)),
  );
}

export function readPresentation(getLines: (section: SectionNumber) => TextLine[]): LabelSections {
  const mechanismText = truncate(unwrapLines(getLines('5.1')), {
    length: MAX_MECHANISM_LENGTH,
    separator: ' ',
    omission: '',
  });
  return {
    form: readForm(getLines('1')),
    indicationText: unwrapLines(getLines('4.1')),
    dosing: readDosing(getLines('4.2')),
    mechanismText: mechanismText || null,
  };
}
