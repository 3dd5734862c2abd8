import truncate from 'lodash/truncate';

import type { DosingBlock } from '@/models/label/dosing';

import type { LabelSections } from '../../../sources/labels/label-rows';
import { readEuIndications } from './indications';
import { unwrapLines } from './paragraphs';
import type { TextLine } from './text-line';

export type SectionNumber = '1' | '4.1' | '4.2' | '5.1';

const MAX_MECHANISM_LENGTH = 1_500;
/** Watermark letters can split a heading from its number, so that the section before it runs on. */
const DOSING_TITLE = /^4\.2\b.{0,8}Posology and method of administration/m;
/** A font without a Unicode mapping yields glyph numbers, some of which are control characters. */
const UNMAPPED_GLYPH = /(?!\s)\p{Control}/u;

function isLegible(lines: TextLine[]): boolean {
  return lines.every((line) => !UNMAPPED_GLYPH.test(line.text));
}

function readIndicationSection(lines: TextLine[]): string {
  const text = readEuIndications(lines);
  if (DOSING_TITLE.test(text)) throw new Error('Section 4.1 runs on into section 4.2');
  if (!isLegible(lines)) throw new Error('Section 4.1 has a font without a Unicode mapping');
  return text;
}

/** Section 1 names each strength on a line of its own. */
export function readForm(lines: TextLine[]): string | null {
  const brandWord = lines[0]?.text.split(' ')[0];
  if (!brandWord) return null;
  return unwrapLines(
    lines.map((line) => (line.text.startsWith(brandWord) ? { ...line, separator: 'gap' } : line)),
  );
}

/** Throws when section 4.1 is damaged. A damaged section 4.2 is left out. */
export function readPresentation(
  getLines: (section: SectionNumber) => TextLine[],
  readDosing: (lines: TextLine[]) => DosingBlock[],
): LabelSections {
  const dosingLines = getLines('4.2');
  const mechanismText = truncate(unwrapLines(getLines('5.1')), {
    length: MAX_MECHANISM_LENGTH,
    separator: ' ',
    omission: '',
  });
  return {
    form: readForm(getLines('1')),
    indicationText: readIndicationSection(getLines('4.1')),
    dosing: isLegible(dosingLines) ? readDosing(dosingLines) : [],
    mechanismText: mechanismText || null,
  };
}
