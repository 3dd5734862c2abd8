import uniqBy from 'lodash/uniqBy';

import { findBiomarkerMentions } from '@/models/glance/biomarker-mentions';
import type { Span } from '@/models/glance/passage';
import { compilePattern, matchBefore, matchFrom } from '@/models/glance/patterns';
import { readPassages } from '@/models/glance/read-passages';
import type { Biomarker } from '@/models/molecular/molecular-profile';
import { collapseWhitespace } from '@/models/text-folding';

import type { RecordLabel } from '../labels/record-label';
import { getIndicationSection } from './label-sections';

export interface FoundBiomarker extends Biomarker {
  /** The gene or protein alone, such as `KRAS`. */
  baseName: string;
}

/** These words rule nothing out, but say that the result is not required either. */
const OPTIONAL_RESULT_PREFIX = compilePattern('\\b(?:with or without|and, if) $');
const OPTIONAL_RESULT_SUFFIX = /[^.]{0,200}\bindicated only after\b/y;

/** Words before and after a mention without which its quotation would be broken or narrower. */
const WORDING_PREFIX = /\banti-$/i;
const WORDING_SUFFIX = /(?: or [a-z]+(?=[,.]| (?:that|who|with)\b))?/y;
const UNCLOSED_BRACKET = /\([^)]*$|\[[^\]]*$/;
const BRACKET_REMAINDER = /[^()[\]]{0,40}[)\]]/y;

/** The biomarker results that an indication requires. */
export function findBiomarkers(label: RecordLabel): FoundBiomarker[] {
  const biomarkers = label.presentations.flatMap(({ indicationText }) =>
    findInText(indicationText, getIndicationSection(label)),
  );
  return uniqBy(biomarkers, 'name');
}

function findInText(text: string, sourceSection: string): FoundBiomarker[] {
  const mentions = findBiomarkerMentions(text);
  if (mentions.length === 0) return [];
  // A mention has a badge only inside a statement of use and outside every exclusion.
  const badges = readPassages(text).flatMap((passage) => passage.badges);

  return mentions.flatMap((mention) => {
    const { sign, label: name, name: baseName, start } = mention;
    const hasBadge = badges.some(
      (badge) => badge.category === 'biomarker' && badge.start === start,
    );
    if (sign === null || !hasBadge || isOptionalResult(text, mention)) return [];
    return { name, baseName, wording: quoteWording(text, mention), sign, sourceSection };
  });
}

function isOptionalResult(text: string, { start, end }: Span): boolean {
  return Boolean(
    matchBefore(OPTIONAL_RESULT_PREFIX, text, start) ??
    matchFrom(OPTIONAL_RESULT_SUFFIX, text, end),
  );
}

function quoteWording(text: string, { start, end }: Span): string {
  const wording = text.slice(start, end);
  const prefix = matchBefore(WORDING_PREFIX, text, start)?.[0] ?? '';
  const bracket = UNCLOSED_BRACKET.test(wording)
    ? (matchFrom(BRACKET_REMAINDER, text, end)?.[0] ?? '')
    : '';
  const suffix = matchFrom(WORDING_SUFFIX, text, end + bracket.length)?.[0] ?? '';
  return collapseWhitespace(prefix + wording + bracket + suffix);
}
