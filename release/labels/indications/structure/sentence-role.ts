import { AUXILIARY, LEAD_IN, RELATIVE_PRONOUN, SUBORDINATOR } from '../../text/grammar';
import { compilePattern, matchBefore, matchFrom } from '../../text/patterns';
import { findSpans, getMatchSpan, type Span } from '../../text/spans';
import { hasNegativeMainVerb } from '../scopes/exclusions';
import { LIMITATIONS_HEADING, SECTION_TITLE, SUBSECTION_NUMBER } from './boundaries';

export type Role =
  | 'heading'
  | 'limitationsHeading'
  | 'statement' // States an indication: "X is indicated for …".
  | 'fragment' // Has no main verb, as a list item: "Treatment of …".
  | 'supplement' // Widens the indication before it: "X can be used in all age groups".
  | 'remark'; // Guidance, evidence or a warning, which gives no badge.

const MAX_SUBJECT_LENGTH = 120;

const ADVICE = '\\b(?:dos(?:es?|age|ing)|caution|care|monitoring|testing|screening|supervision)';
const OTHER_SENSE =
  ' ?[.;]|(?<=^\\w+) (?!for|in|as|to)| (?:that|by(?! intra| subcut)|above|below)\\b';
const OTHER_BRAND = '(?<=also \\w+)[^.]{1,400}marketed (?:under|as)';
const INDICATED_PATTERN = compilePattern(`\\bindicated\\b(?!${OTHER_SENSE}|${OTHER_BRAND})`, 'gi');
const NOT_A_STATEMENT_PATTERN = compilePattern([
  '\\b(?:(?:is|are)?not|never|neither|nor|no longer)(?:(?:,? \\w+){0,2},?|(?: (?:\\w+ly|or|and|yet|be)){1,5}) $',
  `^(?:\\w+ ){0,2}${ADVICE} (?:adjustments? |reductions? )?(?:is|are|be) $`,
  "n['’]t $|\\b(?:as|if|any|the|clinically|who are) $|\\bcontra-? ?$",
  '\\b(?:response to|tolerate,?) (?:\\w+ ){1,4}(?:drugs?|medicines?|therap(?:y|ies)) $',
  `\\b(?:${SUBORDINATOR}|no)\\b[^,;]*$|\\btreat (?:only )?$|^in [^,]*, an? [^,]*$`,
]);
// Older labels state a use in these words.
const PROSE_VERB_PATTERN = compilePattern([
  '\\b(?:is|are) (?:also |only |specifically )?(?:intended(?! to be (?!used))|(?:approved|recommended(?! for (?!the|treatment)))(?= (?:for|as|in the))|(?=for))',
  '(?:^|\\b(?:is|are|was|be|been|found|proved|proven) (?:also )?(?:an? |clinically )?)(?:effective|useful|valuable|of value)(?= (?:in|for|as|alone|adjunct))',
  '\\b(?:is|are) an? [^.;]{0,150}?\\b(?:used|intended|(?=for (?:the|use)|in the treatment of))',
  '\\b(?:(?:can|may) (?:also )?be|(?:is|are)(?: to be)?) (?:also )?(?:used|given|administered|initiated)\\b',
  '\\bhas (?:also )?(?:demonstrated effectiveness|been (?:recommended|used successfully|(?<=effectiveness has been )documented))(?= (?:in|for))',
  '^(?:\\w+ ){0,2}(?:indications|category) (?:for(?: \\S+){1,5} )?(?:are(?! approved| granted)|includes?)',
  '(?=(?:relieves|treats|cures|prevents|controls) )(?<=\\w )(?<!\\b(?:in|of|the|to|with|than) )',
]);
const UNSURE_SUBJECT_PATTERN = compilePattern([
  '\\b(?:not?|none|never|neither|whether|less|likely|information|labell?ing|^(?:only|although|results|data))\\b',
  `${ADVICE}\\b[^.]{0,80}recommended$`,
]);
const EVIDENCE_PATTERN = /\b(?:trials?|study|studies|placebo|in vitro|caution|trade name)\b/i;
const OPTIONS = [
  '(?:can|may) (?:\\w+ ){1,3}?(?:used|given|administered|initiated)',
  '(?:is|are) (?:also )?(?:to be|given|administered|initiated|used (?!for|as|in the))',
];
const OPTION_PATTERN = compilePattern(OPTIONS, 'y');
const PURPOSE_PATTERN = compilePattern(
  `\\b(?:${LEAD_IN}|(?:management|relief|control|reduction) of|to (?:treat|prevent|reduce)|used to|therapy (?:\\(_+\\) )?for)\\b`,
);
const USE_OPENING_PATTERN = /^(?:[Ff]or|[Tt]o|[Aa]s|Reduc(?:e|ing)|(?:Treat|Prevent)(?:ing)?)\s/;

const CLAUSE_WORD = `${RELATIVE_PRONOUN}|${SUBORDINATOR}|although|after|once|until|provided|since(?= it)|the time|as (?:long as|soon as|may)`;
const SUBORDINATE_CLAUSE_PATTERN = compilePattern(`(?:^|\\s)(?:${CLAUSE_WORD})\\b`, '');
const VERB =
  `${AUXILIARY}|includes?|included|contains|provides|reduces|increases|improves|replaces|indicates` +
  '|showed|shows|suggests?|supports|needs|depends|consists|remains|appears?|(?:re)?presents|applies|helps' +
  '|(?:evaluated|examined|assessed|investigated|compared|demonstrated) the' +
  '|refers|recommends?|begins|implies|consisted|occurs?|occurred|comprises?|requires?|(?<=s )(?:increase|lower|cause)';
// A verb that opens an item, or follows "and", continues a relative clause.
const MAIN_VERB_PATTERN = compilePattern(`\\s(?<!\\b(?:and|or|to) )(?:${VERB})\\b`, '');
const OBLIGATION_PATTERN = compilePattern(`\\b(?:should|must)\\b(?<!${RELATIVE_PRONOUN} \\w+)`);
const REMARK_OPENINGS = [
  '^(?:although|please|select|see|refer|confirm|consider|consult|avoid|limit|discontinue|reserve|initiate|use with caution|contraindicated|known(?! or))\\b',
  '^(?:(?:the|no|limited|insufficient) (?:clinical )?)?(?:efficacy|safety|effectiveness|results|data|experience|studies|table \\d)\\b|^(?:\\w+ ){0,3}information\\b|^[*†]\\w',
  // The main verb follows an opening clause: "In patients who …, resistance is frequent".
  `^(?:for|in|when|if|because|since)\\b[^,]{1,300}, (?:(?!${CLAUSE_WORD}|and |or )[\\w-]+ ){1,12}${AUXILIARY}\\b`,
  '^not (?:\\w+ly )?(?:indicated|recommended|for|studied|intended|approved|shown|proven|evaluated|an?)\\b',
  '^(?:for|with respect to)\\b.{0,400}\\b(?:see|refer to)\\b|^.{0,20}patients .{0,400}(?<!who|which) may be ',
];
const REMARK_OPENING_PATTERN = compilePattern(REMARK_OPENINGS, 'is');
const LIMITATIONS_HEADING_PATTERN = compilePattern(`^.{0,9}${LIMITATIONS_HEADING}`, 's');
const FULL_STOP_PATTERN = /\.$|[a-z]{4}\.\s/;
const NUMBERED_HEADING_PATTERN = compilePattern(`^${SUBSECTION_NUMBER}|${SECTION_TITLE}:?$`, '');

/** True for words that state a use without a verb: "Treatment of gout", "For relief of pain". */
export function namesUse(clause: string): boolean {
  return USE_OPENING_PATTERN.test(clause) || PURPOSE_PATTERN.test(clause);
}

/** The verb with which `clause` says what the medicine is for. */
export function findUseVerb(clause: string): Span | undefined {
  const indicated = findSpans(INDICATED_PATTERN, clause).find(
    ({ start }) => !matchBefore(NOT_A_STATEMENT_PATTERN, clause, start, MAX_SUBJECT_LENGTH),
  );
  const verb = !indicated && PROSE_VERB_PATTERN.exec(clause);
  if (!verb) return indicated;
  const subject = clause.slice(0, verb.index + verb[0].length);
  if (UNSURE_SUBJECT_PATTERN.test(subject) || SUBORDINATE_CLAUSE_PATTERN.test(subject)) return;
  if (EVIDENCE_PATTERN.test(clause.slice(subject.length))) return;
  return OBLIGATION_PATTERN.test(clause) ? undefined : getMatchSpan(verb);
}

/** The role that the words of `clause` give it, whatever stands around it. */
export function classifySentence(clause: string, hasBullet: boolean, verb?: Span): Role {
  if (LIMITATIONS_HEADING_PATTERN.test(`${clause.slice(0, 80)}\n`)) return 'limitationsHeading';
  if (verb) {
    const isOption = matchFrom(OPTION_PATTERN, clause, verb.start) && !PURPOSE_PATTERN.test(clause);
    return isOption && !clause.endsWith(':') ? 'supplement' : 'statement';
  }
  if (NUMBERED_HEADING_PATTERN.test(clause) && !FULL_STOP_PATTERN.test(clause)) return 'heading';
  if (REMARK_OPENING_PATTERN.test(clause) || clause.includes('| ')) return 'remark';
  if (/^(?:is|are|has|have)\s/.test(clause)) return 'fragment';

  const mainClause = clause.slice(0, SUBORDINATE_CLAUSE_PATTERN.exec(clause)?.index);
  if (OBLIGATION_PATTERN.test(hasBullet ? mainClause : clause)) return 'remark';
  if (MAIN_VERB_PATTERN.test(mainClause)) return 'remark';
  return /^[A-Z]/.test(clause) && hasNegativeMainVerb(clause) ? 'remark' : 'fragment';
}
