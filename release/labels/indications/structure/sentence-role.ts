import { AUXILIARY, LEAD_IN, RELATIVE_PRONOUN, SUBORDINATOR } from '@/models/glance/grammar';
import {
  buildAlternation,
  compilePattern,
  matchBefore,
  matchEvery,
} from '@/models/glance/patterns';
import { hasNegativeMainVerb } from '../scopes/exclusions';
import { getMatchSpan } from '@/models/label/spans';
import { LIMITATIONS_HEADING, SECTION_TITLE, SUBSECTION_NUMBER } from './layout-patterns';
import type { Segment } from './segments';

export type Role =
  | 'heading'
  | 'limitationsHeading'
  /** A sentence that states an indication: "X is indicated for ...". */
  | 'statement'
  /** An indication without a main verb, usually a list item: "Treatment of ...". */
  | 'fragment'
  /** Widens the indication before it: "X can be used in all age groups". */
  | 'supplement'
  /** Any other sentence: guidance, evidence, a warning. It gives no badge. */
  | 'remark';

const MAX_SUBJECT_LENGTH = 120;

const INDICATED_PATTERN = compilePattern(
  '\\bindicated\\b(?! ?[.;]| (?:that|by|above|below)\\b)',
  'gi',
);
const NOT_A_STATEMENT_PATTERN = compilePattern(
  buildAlternation(
    '\\b(?:not|never|neither|nor|no longer)(?:(?:,? \\w+){0,2},?|(?: (?:\\w+ly|or|and|yet|be)){1,5}) $',
    "n['’]t $",
    '\\b(?:as|if|clinically) $|\\bcontra-? ?$',
    `\\b(?:${SUBORDINATOR}|no)\\b[^,;]*$`,
  ),
);
const PERMISSION_PATTERN = compilePattern(
  `\\b${buildAlternation(
    '(?:can|may) (?:also )?be (?:also )?(?:used|given|administered|initiated|useful)',
    '(?:is|are) (?:also )?(?:to be )?(?:used|intended|for|approved for|effective (?:in|for)|useful)',
    'is (?:to be initiated in|appropriate for use in|only recommended for)',
    'includes patients with',
    '(?:is|are) an? [^.;]{0,150}?\\b(?:used|intended|for (?:the|use))',
  )}\\b`,
);
const PURPOSE_PATTERN = compilePattern(
  `\\b(?:${LEAD_IN}|management of|to (?:treat|prevent|reduce))\\b`,
);
const SUBORDINATE_CLAUSE_PATTERN = compilePattern(
  `(?:^(?=[a-z])|\\s)${buildAlternation(RELATIVE_PRONOUN, SUBORDINATOR, 'after|once|until|provided|as (?:long as|may)')}\\b`,
  '',
);
// A verb that opens an item, or follows "and", continues a relative clause.
const RELATIVE_CONTINUATION_PATTERN = /^(?:is|are|has|have)\s/;
const MAIN_VERB_PATTERN = compilePattern(
  `\\s(?<!\\b(?:and|or|to) )${buildAlternation(
    AUXILIARY,
    'includes?|included|contains|provides|reduces|increases|improves|replaces|indicates|requires',
    'showed|shows|suggests?|supports|needs|depends|consists|occurs|remains|appears|represents|applies',
    'helps|refers|begins|implies|consisted|occur|require|reduced the|significantly \\w+ed the|(?<=s )(?:increase|lower|cause)',
  )}\\b`,
  '',
);
// The main verb follows an opening or inserted clause: "In patients who ..., resistance is frequent".
const DELAYED_VERB_PATTERN = compilePattern(
  buildAlternation(
    `^(?:In|When|If|Because|Since|Although)\\b[^,]{1,300}, (?:(?!${RELATIVE_PRONOUN}|${SUBORDINATOR}|and |or )[\\w-]+ ){1,12}${AUXILIARY}\\b`,
    `^\\S{1,40}, when [^,]{1,200}, ${AUXILIARY}\\b`,
  ),
  '',
);
const OBLIGATION_PATTERN = compilePattern(`(?<!\\b${RELATIVE_PRONOUN} )\\b(?:should|must)\\b`);
const REMARK_OPENING_PATTERN = compilePattern(
  buildAlternation(
    '^(?:please|select|see|refer|consider|consult|avoid|limit|discontinue|reserve|initiate|use with caution|contraindicated)\\b',
    '^(?:the )?(?:efficacy|safety|effectiveness|results|data|studies)\\b',
    // A table or a footnote.
    '^(?:table \\d|[*†]\\w|\\w+(?= =)|\\d[^\\S\\n][a-z]+,)',
    '^not (?:\\w+ly )?(?:indicated|recommended|for|studied|intended|approved|shown|proven|evaluated|an?)\\b',
    '^(?:for|with respect to)\\b.{0,400}\\b(?:see|refer to)\\b',
  ),
  'is',
);
const NEGATION_PATTERN = /\b(?:not|no|never|whether)\b/i;

const LIMITATIONS_HEADING_PATTERN = compilePattern(`^.{0,9}${LIMITATIONS_HEADING}`, 's');
const NUMBERED_HEADING_PATTERN = compilePattern(`^${SUBSECTION_NUMBER}|${SECTION_TITLE}:?$`, '');

export function namesPurpose(clause: string): boolean {
  return PURPOSE_PATTERN.test(clause);
}

function statesIndication(clause: string): boolean {
  return matchEvery(INDICATED_PATTERN, clause).some(
    ({ index }) => !matchBefore(NOT_A_STATEMENT_PATTERN, clause, index, MAX_SUBJECT_LENGTH),
  );
}

function permitsUse(mainClause: string): boolean {
  const permission = PERMISSION_PATTERN.exec(mainClause);
  return !!permission && !NEGATION_PATTERN.test(mainClause.slice(0, getMatchSpan(permission).end));
}

function hasMainVerb({ clause, bullet }: Segment, mainClause: string): boolean {
  return (
    MAIN_VERB_PATTERN.test(mainClause) ||
    (!bullet && DELAYED_VERB_PATTERN.test(clause)) ||
    (/^[A-Z]/.test(clause) && hasNegativeMainVerb(clause))
  );
}

/** The role that the words of `segment` give it, whatever stands around it. */
export function classifySentence(segment: Segment): Role {
  const { clause, bullet } = segment;
  if (LIMITATIONS_HEADING_PATTERN.test(`${clause}\n`)) return 'limitationsHeading';
  if (statesIndication(clause)) return 'statement';
  if (NUMBERED_HEADING_PATTERN.test(clause) && !clause.endsWith('.')) return 'heading';
  if (REMARK_OPENING_PATTERN.test(clause)) return 'remark';
  if (RELATIVE_CONTINUATION_PATTERN.test(clause)) return 'fragment';

  const [mainClause = ''] = clause.split(SUBORDINATE_CLAUSE_PATTERN, 1);
  if (OBLIGATION_PATTERN.test(bullet ? mainClause : clause)) return 'remark';
  if (permitsUse(mainClause)) {
    return namesPurpose(mainClause) || clause.endsWith(':') ? 'statement' : 'supplement';
  }
  return hasMainVerb(segment, mainClause) ? 'remark' : 'fragment';
}
