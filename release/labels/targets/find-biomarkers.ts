import uniqBy from 'lodash/uniqBy';

import { findBiomarkerMentions } from '../indications/biomarker-mentions';
import type { Span } from '@/models/label/passage';
import { matchBefore, matchFrom } from '@/models/glance/patterns';
import { findRuledOut } from '../indications/ruled-out';
import { findIrrelevantSpans } from '../indications/scopes/context';
import { mergeSpans, overlapsAny } from '@/models/label/spans';
import { buildOutline } from '../indications/structure/outline';
import { statesUse } from '../indications/structure/roles';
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
  const mentions = findBiomarkerMentions(text);
  if (mentions.length === 0) return [];
  // Headings and remarks ("patients with X should first…") state no requirement.
  const nodes = buildOutline(text);
  const useNodes = nodes.filter(statesUse);
  const blockedSpans = mergeSpans([
    ...findRuledOut(text, nodes).spans,
    ...findIrrelevantSpans(useNodes),
  ]);

  return mentions.flatMap((mention) => {
    const { sign, label: name, name: baseName } = mention;
    const isRequired =
      overlapsAny(mention, useNodes) &&
      !overlapsAny(mention, blockedSpans) &&
      !matchFrom(SUBGROUP_RESTRICTION, text, mention.end);
    if (sign === null || !isRequired) return [];
    return { name, baseName, wording: quoteWording(text, mention), sign, sourceSection };
  });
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
