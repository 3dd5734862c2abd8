import { AUXILIARY } from '../../text/grammar';
import { buildAlternation, HYPHEN } from '../../text/patterns';

const ADVERBS = '(?:(?:\\w+ly|yet|be|been|being|well|otherwise|considered|deemed|to) ){0,4}';
const CONTRAINDICATED = `contra${HYPHEN}? ?indicated`;

// "Not adequately controlled" and the like describe the patients who are included.
const INCLUSIVE_AFTER_NOT = buildAlternation(
  `${ADVERBS}(?:controlled(?! ovarian| hypotension)|respond\\w*|responsive|stabili[sz]ed|provide adequate)`,
  '(?:been )?(?:adequately|satisfactorily|sufficiently) treated',
  'only|limited to|otherwise specified',
);
const CONTRACTION = `(?:${AUXILIARY}|ca|wo)n['’]t`;
// Extracted text loses spaces: "isnot indicated", "withoutcirrhosis".
const NOT = `(?:(?:${AUXILIARY}|but)?not|never|no longer|${CONTRACTION})(?! ${INCLUSIVE_AFTER_NOT}\\b)`;

const UNSUITABLE = buildAlternation(
  `ineligible|ineligibility|non${HYPHEN}?(?:eligible|candidates?)|unsuitable|unsuited|unfit`,
  `inappropriate|inadvisable|unavailable|impossible|${CONTRAINDICATED}`,
);
const ENDORSED = buildAlternation(
  'indicated|recommended|intended|approved|authori[sz]ed|licensed|used|given|administered',
  'studied|established|evaluated|investigated|tested|shown|demonstrated|proven|effective',
);
const EVIDENCE = '(?:data|evidence|experience|information|studies|trials|benefit|efficacy)';
const MISSING_EVIDENCE = `(?:no|limited|insufficient|inadequate|little|few|lack of) (?:\\w+ ){0,2}?${EVIDENCE}`;

/** Takes a whole group out of the indication, so its scope runs to the end of the sentence. */
export const EXCEPTION_CUE = buildAlternation(
  'excluding|excl\\.?|excludes?|except(?:ing)?|(?:(?:with )?the )?(?:exception|exclusion) of',
  'other than|apart from|aside from|save for|rather than|instead of|as opposed to|unless',
  'exclusive of|outside of|barring|(?:except(?!ion|ed)|excluding|without)[a-z]{2,30}',
  `but ${NOT}|(?<!\\bor )(?:not|never) (?:in|for|including|those|if|when)`,
  `${NOT} ${ADVERBS}${ENDORSED} (?:in|for|as|to|with|by|against|on)`,
  `(?:${CONTRAINDICATED}|avoided|ineffective) (?:in|for)`,
  `${MISSING_EVIDENCE} (?:(?:is |are )?(?:available|exists?) )?(?:in|for|on|with|regarding|to support)`,
);

/** Denies one attribute of the patients, or says that it does not matter. */
export const ABSENCE_CUE = buildAlternation(
  '(?<!\\bwith,? (?:or|and|and/or) |\\bwith ?/ ?)(?:with(?:- )?out|w/o)(?! (?:or|and) with\\b)',
  // A closing "or not" leaves the choice open.
  `(?:(?:do|does|did) )?${NOT}(?<!\\bor not(?! \\w))`,
  'no(?! (?:longer|more than|less than|later than))',
  'none of|neither|nor|absence of|absent|lack(?:s|ing)?|devoid of|free (?:of|from)|negative for',
  'undetectable|unable|unwilling|refuses?|inability|precludes?|precluding|rul(?:e|ing) out',
  'unrelated to|unaccompanied by|na[iï]ve to|yet to',
  `contra${HYPHEN}?indications? (?:to|for)|${UNSUITABLE}(?= (?:for|to|candidates?)\\b)`,
  'regardless|irrespective|independent(?:ly)? of|whatever|whether',
);

/** Rules out the subject before it: "when metformin is inappropriate". */
export const PREDICATE_CUE = buildAlternation(
  `(?:${AUXILIARY} (?:\\w+ly |also |still |therefore )?|(?=cannot|${CONTRACTION}))${NOT}`,
  `(?:${AUXILIARY}|being|tests?) ${ADVERBS}(?:\\w+,? (?:\\w+,? )?or (?:is |are )?${ADVERBS})?` +
    buildAlternation(
      UNSUITABLE,
      'excluded|excepted|ruled out|eliminated|ineffective|absent|unknown|undetectable|lacking|unproven|untested|avoided|discouraged|outside|beyond|off.label',
      'yet to be \\w+|negative(?! for)|a contraindication',
      'not (?:suitable|appropriate|possible|feasible|available)',
    ),
  `(?:not ${ENDORSED}|${CONTRAINDICATED})(?<=: (?:not )?\\w+)`,
  '(?:excluded|excepted)(?= ?(?:[.,;:]|$))',
  `${EVIDENCE} (?:[^\\s;]+ ){0,12}?(?:is|are) (?:very |currently )?(?:limited|insufficient)`,
);

/** Makes a whole remark negative. */
export const NEGATIVE_REMARK_CUE = buildAlternation(
  '^\\W{0,9}(?:not?|avoid|never|contraindicated)',
  `there (?:is|are|was|were|(?:has|have) been) (?:\\w+ly )?no|${MISSING_EVIDENCE}`,
);

/** Rules out the word before it: "cisplatin-ineligible". */
export const SUFFIX_CUE = `(?:(?:ineligible|unfit)(?! (?:for|to)\\b)|free(?<=${HYPHEN} ?free))`;

/** Rules out the criterion before it: "EGFR mutation: none". */
export const ANSWER_CUE =
  ': (?:no|none|nil|never|absent|negative|not (?:present|detected))(?=[,.;)\\n]|$| •)';
