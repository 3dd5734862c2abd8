import { parseXml, type XmlElement } from '@rgrove/parse-xml';
import truncate from 'lodash/truncate';

import { parseCalendarDate } from '@/models/calendar-date';
import { describeError } from '@/models/error-description';
import type { DosingBlock } from '@/models/label/dosing';
import { collapseWhitespace } from '@/models/text-folding';

import type { UsLabelRow } from '../../../sources/labels/label-rows';
import { checkByteCount } from '../../../sources/size-limits';
import { createDocumentIndex } from './document-index';
import { findBoxedWarning, findSections, SECTION_TYPES, type SectionType } from './find-sections';
import type { Line } from './line-writer';
import { readNarrative } from './narrative';
import { readProductData } from './product-data';
import { buildDosingBlocks, formatSectionText } from './section-content';
import { selectElements } from './xml-elements';

export type SplLabel = Omit<UsLabelRow, 'source' | 'retrievedDate'>;

// The largest captured document has 1.5 MB.
export const MAX_SPL_BYTE_COUNT = 30_000_000;
const MAX_MICROBIOLOGY_LENGTH = 2_000;
/** The headings of section 12.4 that follow its "Mechanism of Action". */
const MICROBIOLOGY_MECHANISM_END =
  /\n(?:(?:Mechanisms? of |Drug |Cross.)?Resistance|Anti\w+ Activity|Activity [Ii]n)\b/;
/** The Highlights must name the established class: "Brand is a (class) indicated for". */
const CLASS_STATEMENT =
  /^(?:(?!indicated)[^.]){0,200}? (?:is|are) an? ([^.:]{3,200}?)(?:,? (?:(?:and|that|which) )?(?:is )?indicated|\.)/;

/** Reads a Structured Product Labeling document. Throws for any other or a truncated file. */
export function readSpl(bytes: Uint8Array): SplLabel {
  const root = parseDocument(bytes);
  const header = readHeader(root);
  const documentIndex = createDocumentIndex(root);
  const sections = selectElements(root, 'component', 'structuredBody', 'component', 'section');
  const readContent = (elements: XmlElement[]): (Line | DosingBlock)[] =>
    elements.flatMap((section) => readNarrative(section, documentIndex));
  const readBody = (type: SectionType): (Line | DosingBlock)[] =>
    readContent(findSections(sections, type)).filter(
      (entry) => entry.kind !== 'line' || !type.title.test(entry.text),
    );

  return {
    ...header,
    ...readProductData(root, sections),
    boxedWarning: formatSectionText(readContent(findBoxedWarning(sections))) || undefined,
    indicationText: formatSectionText(readBody(SECTION_TYPES.indications)),
    dosing: buildDosingBlocks(readBody(SECTION_TYPES.dosing)),
    mechanismText: formatSectionText(readBody(SECTION_TYPES.mechanism)) || null,
    microbiologyText: sliceMechanism(formatSectionText(readBody(SECTION_TYPES.microbiology))),
    pharmacologicClasses: findSections(sections, SECTION_TYPES.indications).flatMap(readClasses),
  };
}

function parseDocument(bytes: Uint8Array): XmlElement {
  checkByteCount(bytes.length, MAX_SPL_BYTE_COUNT, 'The SPL document');
  try {
    const { root } = parseXml(new TextDecoder('utf-8', { fatal: true }).decode(bytes).trimStart());
    if (root?.name !== 'document') throw new Error(`its root element is <${root?.name}>`);
    return root;
  } catch (error) {
    // The parser's later lines quote the input.
    throw new Error(`Not a complete SPL document: ${describeError(error).split('\n')[0]}`);
  }
}

function readHeader(root: XmlElement): Pick<SplLabel, 'setId' | 'versionNumber' | 'effectiveDate'> {
  const readAttribute = (elementName: string, attributeName: string): string =>
    selectElements(root, elementName)[0]?.attributes[attributeName] ?? '';
  const setId = readAttribute('setId', 'root').toLowerCase();
  const versionNumber = Number.parseInt(readAttribute('versionNumber', 'value'), 10);
  const effectiveDay = readAttribute('effectiveTime', 'value').slice(0, 'YYYYMMDD'.length);
  const effectiveDate = parseCalendarDate(effectiveDay, 'YYYYMMDD');
  if (!setId || Number.isNaN(versionNumber) || !effectiveDate) {
    throw new Error('The SPL document lacks a valid setId, versionNumber or effectiveTime');
  }
  return { setId, versionNumber, effectiveDate };
}

function sliceMechanism(microbiologyText: string): string | undefined {
  const [text] = microbiologyText.split(MICROBIOLOGY_MECHANISM_END, 1);
  return (
    truncate(text, { length: MAX_MICROBIOLOGY_LENGTH, separator: ' ', omission: '' }) || undefined
  );
}

function readClasses(section: XmlElement): string[] {
  return selectElements(section, 'excerpt').flatMap(
    (excerpt) => CLASS_STATEMENT.exec(collapseWhitespace(excerpt.text))?.[1] ?? [],
  );
}
