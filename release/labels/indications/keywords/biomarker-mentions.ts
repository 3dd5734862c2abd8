import {
  parseStatusAfter,
  parseStatusBefore,
  parseThreshold,
  parseVariant,
  type BiomarkerSign,
  type BiomarkerStatus,
} from './biomarker-status';
import type { Span } from '@/models/label/passage';
import { compilePattern, HYPHEN, matchBefore, matchFrom } from '../../text/patterns';
import { createTermMatcher, type TermMatch } from '../../text/term-matcher';
import type { Token } from '../../text/tokens';
import {
  BIOMARKER_NAME_TERMS,
  BIOMARKER_RESULT_TERMS,
  type BiomarkerResultTerm,
} from '../../vocabulary/biomarkers';
import type { Term } from '../../vocabulary/term';

/** The span covers the label's wording, status included. */
export interface BiomarkerMention extends Span {
  name: string;
  /** A sequence change (`G12C`) or a cut-off (`CPS ≥10`). */
  variant: string | null;
  /** Null when the wording gives no result: "EGFR mutation status", "with or without". */
  sign: BiomarkerSign;
  label: string;
}

type BiomarkerTerm = Term & Partial<BiomarkerResultTerm>;

interface Candidate extends Span {
  term: BiomarkerTerm;
  variant: string | null;
  statusBefore: BiomarkerStatus | null;
  statusAfter: BiomarkerStatus | null;
}

const matchNames = createTermMatcher<BiomarkerTerm>([
  ...BIOMARKER_NAME_TERMS,
  ...BIOMARKER_RESULT_TERMS,
]);

const NAMES_WITH_THRESHOLD = new Set(['PD-L1', 'MRD']);
const ALIAS_GAP_PATTERN = compilePattern('^(?: gene| IgG)? ?[([] ?$');
const LIST_GAP_PATTERN = compilePattern(
  `^ ?\\)?${HYPHEN}?(?: ?[,/] ?|,? (?:and/or|and|or) )(?:anti${HYPHEN} ?)?$`,
);
const OPTIONAL_PATTERN = compilePattern('\\b(?:with (?:or|and) without (?:an? )?|if )$');
const DONOR_PATTERN = compilePattern(' donor', 'iy');
const DRUG_TARGET_PATTERN = compilePattern(
  `(?:[\\s)]|${HYPHEN}){0,4}(?:inhibitor|directed|targeted|antagonist|block|tyrosine kinase inhibitor)`,
  'iy',
);

/** Joins "anaplastic lymphoma kinase (ALK" into one match. */
function joinAliases(
  text: string,
  matches: TermMatch<BiomarkerTerm>[],
): TermMatch<BiomarkerTerm>[] {
  const joined: TermMatch<BiomarkerTerm>[] = [];
  for (const match of matches) {
    const previous = joined.at(-1);
    const isAlias =
      previous?.term === match.term &&
      ALIAS_GAP_PATTERN.test(text.slice(previous.end, match.start));
    if (isAlias) previous.end = match.end;
    else joined.push(match);
  }
  return joined;
}

function parseCandidate(text: string, { term, start, end }: TermMatch<BiomarkerTerm>): Candidate {
  const parseDetail = NAMES_WITH_THRESHOLD.has(term.label) ? parseThreshold : parseVariant;
  const variant = parseDetail(text, end);
  const variantEnd = end + (variant?.length ?? 0);
  const after = parseStatusAfter(text, variantEnd);
  return {
    term,
    start,
    end: variantEnd + (after?.length ?? 0),
    variant: variant?.value ?? null,
    statusBefore: null,
    statusAfter: after?.value ?? null,
  };
}

function areListed(text: string, first: Candidate, second: Candidate): boolean {
  return LIST_GAP_PATTERN.test(text.slice(first.end, second.start));
}

/** "Wild-type KRAS and NRAS": a leading status belongs to every name of its list. */
function applyLeadingStatuses(text: string, candidates: Candidate[]): void {
  candidates.forEach((candidate, index) => {
    const previous = candidates[index - 1];
    const before = parseStatusBefore(text, candidate.start);
    if (before && candidate.start - before.length >= (previous?.end ?? 0)) {
      candidate.statusBefore = before.value;
      candidate.start -= before.length;
    } else if (previous && !candidate.statusAfter && areListed(text, previous, candidate)) {
      candidate.statusBefore = previous.statusBefore;
    }
  });
}

/** "ER/PR negative": a trailing status belongs to every name of its list that has none. */
function applyTrailingStatuses(text: string, candidates: Candidate[]): void {
  let next: Candidate | null = null;
  for (const candidate of [...candidates].reverse()) {
    const hasStatus = candidate.statusAfter ?? candidate.statusBefore ?? candidate.term.result;
    if (next && !hasStatus && areListed(text, candidate, next)) {
      candidate.statusAfter = next.statusAfter;
    }
    next = candidate;
  }
}

function selectStatus({ statusBefore, statusAfter }: Candidate): BiomarkerStatus | null {
  return statusBefore?.sign === 'negative' ? statusBefore : (statusAfter ?? statusBefore);
}

function createMention(candidate: Candidate): BiomarkerMention[] {
  const { term, start, end, variant } = candidate;
  const status = selectStatus(candidate);
  const impliesPresence = variant !== null || term.result !== undefined;
  if (!status && !impliesPresence) return [];

  const result = term.result ?? { name: term.label, variant, sign: 'positive' };
  const label = variant ? `${term.label} ${variant}` : term.label;
  if (!status || (impliesPresence && status.sign === 'positive')) {
    return [{ start, end, ...result, label }];
  }
  return [{ start, end, ...result, sign: status.sign, label: label + status.suffix }];
}

function isRequiredOfPatient(text: string, { start, end }: Span): boolean {
  return !matchBefore(OPTIONAL_PATTERN, text, start) && !matchFrom(DONOR_PATTERN, text, end);
}

/** Biomarkers with their status, in order. Those inside an exclusion are included. */
export function findBiomarkerMentions(text: string, tokens?: Token[]): BiomarkerMention[] {
  const candidates = joinAliases(text, matchNames(text, tokens))
    .filter(({ end }) => !matchFrom(DRUG_TARGET_PATTERN, text, end))
    .map((match) => parseCandidate(text, match));
  applyLeadingStatuses(text, candidates);
  applyTrailingStatuses(text, candidates);
  return candidates
    .flatMap(createMention)
    .map((mention) => (isRequiredOfPatient(text, mention) ? mention : { ...mention, sign: null }));
}
