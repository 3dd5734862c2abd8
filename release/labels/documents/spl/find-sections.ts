import type { XmlElement } from '@rgrove/parse-xml';
import takeWhile from 'lodash/takeWhile';

import { collapseWhitespace } from '@/models/text-folding';

import { getCode, selectElements } from './xml-elements';

export interface SectionType {
  loincCode: string;
  title: RegExp;
  /** The title of a subsection, which some labels put beside its parent. */
  subsectionTitle?: RegExp;
}

const UNCLASSIFIED_CODE = '42229-5';

export const SECTION_TYPES = {
  boxedWarning: { loincCode: '34066-1', title: /^(?:BOXED )?WARNINGS?\b/ },
  indications: {
    loincCode: '34067-9',
    title: /^(?:1\.? ?)?INDICATIONS? (?:AND|&) USAGE:?$/i,
    subsectionTitle: /^1\.\d/,
  },
  dosing: {
    loincCode: '34068-7',
    title: /^(?:2\.? ?)?DOSAGE (?:AND|&) ADMINISTRATION:?$/i,
    subsectionTitle: /^2\.\d/,
  },
  mechanism: { loincCode: '43679-0', title: /^12\.1\.? ?Mechanism of Action$/i },
  microbiology: { loincCode: '49489-8', title: /^(?:12\.4\.? ?)?Microbiology:?$/i },
} satisfies Record<string, SectionType>;

/**
 * The outermost section of `type` and the siblings that continue it. A subsection may repeat its
 * parent's code, and a coded section may hold only the Highlights of the unclassified one after it.
 */
export function findSections(sections: XmlElement[], type: SectionType): XmlElement[] {
  if (sections.length === 0) return [];
  const first = sections.find((section) => hasType(section, type));
  if (!first) {
    const subsections = sections.flatMap((section) =>
      selectElements(section, 'component', 'section'),
    );
    return findSections(subsections, type);
  }
  return takeWhile(
    sections.slice(sections.indexOf(first)),
    (section) => hasType(section, type) || type.subsectionTitle?.test(getTitle(section)),
  );
}

/** An uncoded box is known by its title, but only above the indications: later ones are no box. */
export function findBoxedWarning(sections: XmlElement[]): XmlElement[] {
  const { boxedWarning, indications } = SECTION_TYPES;
  const indicationsIndex = sections.findIndex((section) => hasType(section, indications));
  const candidates = sections.filter(
    (section, index) => index < indicationsIndex || getCode(section) === boxedWarning.loincCode,
  );
  return findSections(candidates, boxedWarning);
}

function hasType(section: XmlElement, { loincCode, title }: SectionType): boolean {
  const code = getCode(section) ?? UNCLASSIFIED_CODE;
  return code === loincCode || (code === UNCLASSIFIED_CODE && title.test(getTitle(section)));
}

/** Some labels type the title as the first paragraph. */
function getTitle(section: XmlElement): string {
  const [title] = selectElements(section, 'title');
  const [paragraph] = selectElements(section, 'text', 'paragraph');
  return collapseWhitespace(title?.text ?? '') || collapseWhitespace(paragraph?.text ?? '');
}
