import uniqBy from 'lodash/uniqBy';

import { findBiomarkerMentions } from '../indications/keywords/biomarker-mentions';
import { readStatements } from '../indications/read-passages';
import type { Span } from '@/models/label/passage';
import { matchBefore, matchFrom } from '../text/patterns';
import type { Biomarker } from '@/models/molecular/molecular-profile';
import { collapseWhitespace } from '@/models/text-folding';

import type { RecordLabel } from '../record-label';
import { getIndicationSection } from './label-sections';

export interface FoundBiomarker extends Biomarker {
  /** The gene or protein alone, such as `KRAS`. */
  baseName: string;
}

/** "In patients with X, it is indicated only after…" restricts those patients and requires no X. */
const SUBGROUP_RESTRICTION = /[^.]{0,200}\bindicated only after\b/y;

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
  if (findBiomarkerMentions(text).length === 0) return [];
  return readStatements(text).flatMap(({ statement, restoreSpan }) =>
    (statement?.phrases ?? [])
      .filter(({ role, link }) => role !== 'digression' && link !== 'example')
      .flatMap(({ words }) => words)
      .flatMap(({ biomarker }) => {
        if (!biomarker?.sign) return [];
        const { sign, label: name, name: baseName } = biomarker;
        const span = restoreSpan(biomarker);
        if (matchFrom(SUBGROUP_RESTRICTION, text, span.end)) return [];
        return { name, baseName, wording: quoteWording(text, span), sign, sourceSection };
      }),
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
