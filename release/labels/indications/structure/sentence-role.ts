import {
  AUXILIARY,
  FUNCTION_WORD,
  LEAD_IN,
  PERSON,
  RELATIVE_PRONOUN,
  SUBORDINATOR,
} from '../../text/grammar';
import { buildAlternation, compilePattern, matchBefore, matchFrom } from '../../text/patterns';
import { hasNegativeMainVerb } from '../scopes/exclusions';
import type { Span } from '@/models/label/passage';
import { findSpans, getMatchSpan } from '../../text/spans';
import { LIMITATIONS_HEADING, SECTION_TITLE, SUBSECTION_NUMBER } from './layout-patterns';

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
  '\\bindicated\\b(?! ?[.;]|(?<=^\\w+) (?!for|in|as|to)| (?:that|by|above|below)\\b)',
  'gi',
);
const NOT_A_STATEMENT_PATTERN = compilePattern(
  buildAlternation(
    '\\b(?:not|never|neither|nor|no longer)(?:(?:,? \\w+){0,2},?|(?: (?:\\w+ly|or|and|yet|be)){1,5}) $',
    "n['’]t $",
    '\\b(?:as|if|any|the|clinically|who are) $|\\bcontra-? ?$',
    `\\b(?:${SUBORDINATOR}|no)\\b[^,;]*$|\\btreat (?:only )?$`,
  ),
);
// Older labels state a use in these words.
const PROSE_VERB_PATTERN = compilePattern(
  buildAlternation(
    '\\b(?:is|are) (?:also |only )?(?:intended|(?:approved|recommended(?! for (?!the))|used)(?: by the(?: \\w+){1,4}?)?(?= (?:for|as|in the))|(?=for))',
    '(?:^|\\b(?:is|are|was|be|been|found|proved|proven) (?:also )?(?:an? )?)(?:effective|useful|valuable|beneficial|of value)(?= (?:in|for|as|alone|adjunct))',
    '\\b(?:is|are) an? [^.;]{0,150}?\\b(?:used|intended|(?=for (?:the|use|continuation)))',
    '\\b(?:(?:can|may) (?:also )?be|(?:is|are)(?: to be)?) (?:also )?(?:used|given|administered|initiated)\\b',
    '\\b(?:effectiveness|beneficial results) ha(?:s|ve) (?:also )?been (?:documented|reported)(?= in)',
    '\\bhas (?:also )?(?:demonstrated effectiveness|been recommended|been used successfully)(?= (?:in|for))|(?:category|indication) includes',
    '(?<=\\w )(?=(?:relieves|treats|cures|prevents|controls|protects against) )',
    // An announcement.
    '\\b(?:approves|(?:today|FDA|Administration)(?: \\(_+\\))?(?: has)? (?:approved|granted \\w+ approval))',
    '^(?:\\w+ )?indications (?:for(?: \\S+){1,5} )?(?:are(?! approved| granted)|include)',
  ),
);
const PURPOSE_PATTERN = compilePattern(
  `\\b(?:${LEAD_IN}|(?:management|relief|control|reduction) of|to (?:treat|prevent|reduce)|used to)\\b`,
);
const SUBORDINATE_CLAUSE_PATTERN = compilePattern(
  `(?:^(?=[a-z])|\\s)${buildAlternation(RELATIVE_PRONOUN, SUBORDINATOR, 'after|once|until|provided|since(?= it)|the time|as (?:long as|soon as|may)')}\\b`,
  '',
);
// A verb that opens an item, or follows "and", continues a relative clause.
const RELATIVE_CONTINUATION_PATTERN = /^(?:is|are|has|have)\s/;
const MAIN_VERB_PATTERN = compilePattern(
  `\\s(?<!\\b(?:and|or|to) )${buildAlternation(
    AUXILIARY,
    'includes?|included|contains|provides|reduces|increases|improves|replaces|indicates|requires',
    'showed|shows|suggests?|supports|needs|depends|consists|occurs|remains|appears|represents|applies',
    'helps|refers|begins|implies|consisted|occur|occurred|appear|comprises?|require|reduced the|significantly \\w+ed the|(?<=s )(?:increase|lower|cause)',
  )}\\b`,
  '',
);
// The main verb follows an opening or inserted clause: "In patients who ..., resistance is frequent".
const DELAYED_VERB_PATTERN = compilePattern(
  buildAlternation(
    `^(?:In|When|If|Because|Since|Although)\\b[^,]{1,300}, (?:(?!${RELATIVE_PRONOUN}|${SUBORDINATOR}|and |or )[\\w-]+ ){1,12}${AUXILIARY}\\b`,
    `^\\S{1,40}, when [^,]{1,200}, ${AUXILIARY}\\b`,
    // Any other verb shows by its ending and its object: "Overdose provokes seizures".
    `^(?!(?:In|For|To|As) )[A-Z]\\S+(?: (?!${FUNCTION_WORD}\\b)\\w+){0,2} (?!${PERSON})[a-z]+[^\\Waius]s (?!${FUNCTION_WORD}\\b|\\w+(?:ed|ing|ly| to| as)\\b)[a-z].*\\.$`,
  ),
  '',
);
const OBLIGATION_PATTERN = compilePattern(`(?<!\\b${RELATIVE_PRONOUN} )\\b(?:should|must)\\b`);
const REMARK_OPENING_PATTERN = compilePattern(
  buildAlternation(
    '^(?:although|please|select|see|refer|confirm|consider|consult|avoid|limit|discontinue|reserve|initiate|use with caution|contraindicated)\\b',
    '^(?:the )?(?:efficacy|safety|effectiveness|results|data|studies)\\b|^(?:\\w+ ){0,3}information\\b',
    // A table or a footnote.
    '\\| |^(?:table \\d|[*†]\\w|\\w+(?= =)|\\d[^\\S\\n][a-z]+,)',
    '^(?:for|in) [^.]{1,300}, (?:it|an?|the) (?:[\\w-]+ ){0,6}(?:may|can) be\\b',
    '^not (?:\\w+ly )?(?:indicated|recommended|for|studied|intended|approved|shown|proven|evaluated|an?)\\b',
    '^(?:for|with respect to)\\b.{0,400}\\b(?:see|refer to)\\b',
  ),
  'is',
);
// Text extraction may space out the letters of a word: "N o n-small".
const SPACED_LETTERS_PATTERN = / [a-z] [a-z][ -]/;
const NEGATION_PATTERN = /\b(?:not|no|none|never|neither|whether|less|information)\b|^other/i;
const EVIDENCE_PATTERN = /\b(?:trials?|study|studies|placebo|in vitro|caution)\b/i;
const OPTION_PATTERN = compilePattern(
  '(?:can|may) (?:\\w+ ){1,3}?(?:used|given|administered|initiated)|(?:is|are) (?:also )?(?:to be|given|administered|initiated|used (?!for|as|in the))',
  'y',
);

const LIMITATIONS_HEADING_PATTERN = compilePattern(`^.{0,9}${LIMITATIONS_HEADING}`, 's');
const NUMBERED_HEADING_PATTERN = compilePattern(`^${SUBSECTION_NUMBER}|${SECTION_TITLE}:?$`, '');

/** True for words that state a use without a verb: "Treatment of gout", "For relief of pain". */
export function namesUse(clause: string): boolean {
  return (
    /^(?:[Ff]or|[Tt]o|[Aa]s|Reduc(?:e|ing)|(?:Treat|Prevent)(?:ing)?)\s|\btherapy\W{1,12}(?:_+\) )?for\b/.test(
      clause,
    ) || PURPOSE_PATTERN.test(clause)
  );
}

/** The verb with which `clause` says what the medicine is for. */
export function findUseVerb(clause: string): Span | undefined {
  const indicated = findSpans(INDICATED_PATTERN, clause).find(
    ({ start }) => !matchBefore(NOT_A_STATEMENT_PATTERN, clause, start, MAX_SUBJECT_LENGTH),
  );
  if (indicated) return indicated;
  const verb = PROSE_VERB_PATTERN.exec(clause);
  if (!verb || REMARK_OPENING_PATTERN.test(clause) || OBLIGATION_PATTERN.test(clause))
    return undefined;
  const span = getMatchSpan(verb);
  const isQualified = [NEGATION_PATTERN, SUBORDINATE_CLAUSE_PATTERN].some((pattern) =>
    pattern.test(clause.slice(0, span.end)),
  );
  return isQualified || EVIDENCE_PATTERN.test(clause.slice(span.end)) ? undefined : span;
}

/** The role that the words of `clause` give it, whatever stands around it. */
export function classifySentence(clause: string, hasBullet: boolean, verb?: Span): Role {
  if (LIMITATIONS_HEADING_PATTERN.test(`${clause}\n`)) return 'limitationsHeading';
  if (SPACED_LETTERS_PATTERN.test(clause)) return 'remark';
  if (verb) {
    const isOption = matchFrom(OPTION_PATTERN, clause, verb.start) && !PURPOSE_PATTERN.test(clause);
    return isOption && !clause.endsWith(':') ? 'supplement' : 'statement';
  }
  if (NUMBERED_HEADING_PATTERN.test(clause) && !clause.endsWith('.')) return 'heading';
  if (REMARK_OPENING_PATTERN.test(clause)) return 'remark';
  if (RELATIVE_CONTINUATION_PATTERN.test(clause)) return 'fragment';

  const [mainClause = ''] = clause.split(SUBORDINATE_CLAUSE_PATTERN, 1);
  const hasMainVerb =
    OBLIGATION_PATTERN.test(hasBullet ? mainClause : clause) ||
    MAIN_VERB_PATTERN.test(mainClause) ||
    (!hasBullet && DELAYED_VERB_PATTERN.test(clause)) ||
    (/^[A-Z]/.test(clause) && hasNegativeMainVerb(clause));
  return hasMainVerb ? 'remark' : 'fragment';
}
