import type { Span } from '@/models/label/passage';
import { collapseWhitespace } from '@/models/text-folding';

import { NON_PREFIX } from '../../text/grammar';
import { compilePattern, HYPHEN, matchBefore, matchFrom } from '../../text/patterns';
import { createTermMatcher, type TermMatch, type Token } from '../../text/term-matcher';
import { BIOMARKER_TERMS, NEGATIVE, STATUSES, type BiomarkerTerm } from '../../vocabulary/statuses';

/** The span covers the label's wording, status included. */
export interface BiomarkerMention extends Span {
  name: string;
  variant: string | null; // A sequence change (`G12C`) or a cut-off (`CPS ≥10`).
  sign: 'positive' | 'negative' | null; // Null without a result: "EGFR mutation status".
  label: string;
}

/** A name with its own status words, and the one before its list: "wild-type KRAS and NRAS". */
type Candidate = Omit<TermMatch<BiomarkerTerm>, 'index' | 'isAbbreviation'> & {
  statuses: BiomarkerTerm[];
  leading?: BiomarkerTerm;
  variant?: string;
};

const matchTerms = createTermMatcher(BIOMARKER_TERMS);

const FILLER = 'gene|genetic|genomic|tumou?r|protein|(?:auto)?antibody|IgG|IHC|substitution';
const GAP = `(?:[\\s)\\]?]|${HYPHEN}|\\b(?:${FILLER}|activating|driver|tyrosine kinase domain(?: \\(TKD)?)s?\\b){0,40}`;
const PROTEIN_CHANGE = '[A-Z]\\d{2,4}[A-Z]?\\b';
const EXON_CHANGE = `exon \\d{1,2}(?: \\(?${PROTEIN_CHANGE}\\)?)?(?: (?:deletion|insertion|skipping|substitution)s?)?`;
const VARIANT = `(?:${EXON_CHANGE}|${PROTEIN_CHANGE}|ITD|internal tandem duplication(?: \\(ITD\\))?)`;
const CUT_OFF = '(?:([≥<>])|greater than or equal to) ?([\\d.]*\\d(?: ?%)?)';
// Of "≥ 50% TC or ≥ 10% IC", the first cut-off alone would read as required.
const ONLY_CUT_OFF = `(?:(?!\\b(?:and|or|who|aged?|adults?|patients|negative)\\b)[^.;≥<>]){0,60}?${CUT_OFF}(?![^.;,()]{0,40} or [^.;,()]{0,80}[≥>])`;
const LIST_GAP = ` ?\\)?${HYPHEN}?(?:,? (?:and/or|and|or) | ?[,/] ?)(?:anti${HYPHEN} ?)?`;
// "Wild-type RAS" and "positive for RF", but not "node-negative HER2".
const LEADING_GAP =
  '(?:(?:.s.)? (?:in|of|for)(?: the| serum)?|(?<=type|mutated|mutant|express(?:ing|es)?)) ';
// "HER2-" before a comma, slash or noun is a minus sign; before "and" it is a suspended hyphen.
const MINUS = `${HYPHEN}(?=[,/)\\]]| (?:advanced|metastatic|early|breast|locally|ALL|CML)\\b)`;
const DRUG_CLASS = `(?:[\\s)]|${HYPHEN}){0,4}(?:(?:tyrosine kinase )?inhibitor|directed|targeted|antagonist|block)`;

const VARIANT_PATTERN = compilePattern(`${GAP}(${VARIANT}(?:(?: or | and |/)${VARIANT})*)`, 'iy');
const CUT_OFF_PATTERN = compilePattern(ONLY_CUT_OFF, 'iy');
const GAP_PATTERN = compilePattern(GAP, 'iy');
const ALIAS_GAP_PATTERN = compilePattern('(?: gene| IgG)? ?[([] ?', 'y');
const LIST_GAP_PATTERN = compilePattern(LIST_GAP, 'y');
const LEADING_GAP_PATTERN = compilePattern(LEADING_GAP, 'iy');
const MINUS_PATTERN = compilePattern(MINUS, 'y');
const NON_PREFIX_PATTERN = compilePattern(`\\b${NON_PREFIX}$`);
const OTHER_SENSE_PATTERN = compilePattern(`${DRUG_CLASS}|(?<=low).(?:grade|risk)|/-`, 'iy');
const OPTIONAL_PATTERN = compilePattern('\\b(?:with (?:or|and) without (?:an? )?|if )$');

/** Extends `candidate` over "V600E or V600K", "exon 20 insertion" or "with a CPS ≥ 10". */
function addVariant(text: string, candidate: Candidate): void {
  const pattern = candidate.term.hasCutOff ? CUT_OFF_PATTERN : VARIANT_PATTERN;
  const [wording, change = '≥', value = ''] = matchFrom(pattern, text, candidate.end) ?? [];
  if (!wording) return;
  const shortened = wording.replace(/(\w)\w+\s+p(?:ositive|roportion)\s+score/i, '$1PS');
  const score = /\b(?:CPS|TPS|TAP|IC)\b/.exec(shortened.toUpperCase())?.[0] ?? '';
  candidate.end += wording.length;
  candidate.variant = collapseWhitespace(`${score} ${change}${value.replace(/\s/g, '')}`)
    .replace(/internal tandem duplication.*/i, 'ITD')
    .replace(/exon \d+ \(?([A-Z]\d+[A-Z])\)?(?: substitutions?)?/gi, '$1')
    .replace(/\b([A-Z]?[a-z]+?)s?\b/g, (_, word: string) => word.toLowerCase());
}

function listCandidates(text: string, tokens?: Token[]): Candidate[] {
  const candidates: Candidate[] = [];
  let looseStatus: TermMatch<BiomarkerTerm> | undefined;
  for (const match of matchTerms(text, tokens)) {
    const follows = <T extends Span>(span: T | undefined, gap: RegExp): span is T =>
      !!span && !!matchFrom(gap, text, span.end) && gap.lastIndex === match.start;
    const last = candidates.at(-1);
    if (matchFrom(OTHER_SENSE_PATTERN, text, match.end) || match.start < (last?.end ?? 0)) continue;
    if (match.term.status && follows(last, GAP_PATTERN)) {
      last.statuses.push(match.term);
      last.end = match.end;
    } else if (match.term.status) looseStatus = match;
    if (match.term.status) continue;

    const prefix = matchBefore(NON_PREFIX_PATTERN, text, match.start)?.[0] ?? '';
    const { term, start, end } = match;
    let name: Candidate = { term, start: start - prefix.length, end, statuses: [] };
    // "Anaplastic lymphoma kinase (ALK)" is one name, and "ER/PR negative" shares one status.
    if (last?.term === term && follows(last, ALIAS_GAP_PATTERN))
      name = Object.assign(last, { end });
    else if (follows(looseStatus, LEADING_GAP_PATTERN))
      Object.assign(name, { start: looseStatus.start, leading: looseStatus.term });
    else if (follows(last, LIST_GAP_PATTERN) && last.statuses.length === 0 && !last.term.result)
      Object.assign(name, last.leading ? { leading: last.leading } : { statuses: last.statuses });
    if (prefix || matchFrom(MINUS_PATTERN, text, match.end)) name.statuses = [NEGATIVE];
    addVariant(text, name);
    if (name !== last) candidates.push(name);
  }
  return candidates;
}

/** Biomarkers with their status, in order. Those inside an exclusion are included. */
export function findBiomarkerMentions(text: string, tokens?: Token[]): BiomarkerMention[] {
  return listCandidates(text, tokens).flatMap((candidate): BiomarkerMention[] => {
    const { term, start, end, statuses, leading, variant = null } = candidate;
    const trailing = STATUSES.find((each) => statuses.includes(each));
    const status = (leading?.status?.sign === 'negative' ? leading : (trailing ?? leading))?.status;
    const result = term.result ?? { name: term.label, variant, sign: 'positive' };
    const label = variant ? `${term.label} ${variant}` : term.label;
    // A variant says by itself that it is present.
    const isImplied = (variant || term.result) && (!status || status.sign === 'positive');
    const { sign, suffix } = isImplied ? { sign: result.sign, suffix: '' } : (status ?? {});
    if (sign === undefined) return [];
    const isOptional = matchBefore(OPTIONAL_PATTERN, text, start) || text.startsWith(' donor', end);
    return [{ start, end, ...result, sign: isOptional ? null : sign, label: label + suffix }];
  });
}
