import uniqBy from 'lodash/uniqBy';

import { findBiomarkerMentions } from '@/models/glance/biomarker-mentions';
import { findRuledOutSpans } from '@/models/glance/ruled-out';
import { overlapsAny } from '@/models/glance/spans';
import type { Biomarker } from '@/models/molecular/molecular-profile';
import { collapseWhitespace } from '@/models/text-folding';

import type { RecordLabel } from '../labels/record-label';
import { getIndicationSection } from './label-sections';

export interface FoundBiomarker extends Biomarker {
  /** The gene or protein alone, such as `KRAS`. */
  baseName: string;
}

/** The biomarker results that the indication names, except those that it rules out or disregards. */
export function findBiomarkers(label: RecordLabel): FoundBiomarker[] {
  const biomarkers = label.presentations.flatMap(({ indicationText }) =>
    findInText(indicationText, getIndicationSection(label)),
  );
  return uniqBy(biomarkers, 'name');
}

function findInText(text: string, sourceSection: string): FoundBiomarker[] {
  const mentions = findBiomarkerMentions(text);
  if (mentions.length === 0) return [];
  const ruledOutSpans = findRuledOutSpans(text);

  return mentions.flatMap((mention) => {
    const { sign, label: name, name: baseName, start, end } = mention;
    if (sign === null || overlapsAny(mention, ruledOutSpans)) return [];
    return {
      name,
      baseName,
      wording: collapseWhitespace(text.slice(start, end)),
      sign,
      sourceSection,
    };
  });
}
