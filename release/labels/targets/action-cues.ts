// Every pattern here reads text that `normaliseNotation` has rewritten, so hyphens are spaces.

function joinAlternatives(...patterns: RegExp[]): string {
  return `\\b(?:${patterns.map((pattern) => pattern.source).join('|')})\\b`;
}

const ROLE = joinAlternatives(
  /inhibitors?|blockers?|(?:ant)?agonists?|activators?|inactivator|stimulators?|modulators?/,
  /potentiators?|correctors?|stabili[sz]er|degrader|modifiers?|binder|engager|bispecific/,
  /directed|targeted|blocking/,
);

/** Words that may stand between a target and its role: "ALK tyrosine kinase inhibitor". */
const ROLE_QUALIFIER = joinAlternatives(
  /receptors?|tyrosine|kinases?|enzyme|protein|family|chemokine|immune checkpoint|T cell/,
  /selective|specific|partial|inverse|positive|allosteric|platelet|splicing|strand transfer/,
  /dynamics|polymeri[sz]ation|protease|polymerase|(?:sub)?type|alpha|beta|delta|and|\d/,
);

const EFFECT = joinAlternatives(
  /mediated|induced|(?:in)?dependent|driven|stimulated|associated|related|positive|negative/,
  /signall?ing|pathways?|downstream|(?:auto)?phosphorylation|(?:over)?expression|superfamily/,
  /levels?|concentrations?|secretion|release|generation|deficien\w+|convertases?|fragments/,
);

/** Follows a target that the medicine acts on. */
export const TRAILING_ROLE = new RegExp(`^(?:[ ,/)]|\\([^()]*\\)|${ROLE_QUALIFIER})*${ROLE}`, 'i');

/** Follows a name that only qualifies an effect: "IL-6 mediated", "RAF/MEK/ERK pathway". */
export const TRAILING_EFFECT = new RegExp(
  `^(?:[ /)]|\\([^()]*\\)|\\b(?:and|receptor|ligand|[A-Z]{2,}|\\d)\\b)*${EFFECT}`,
);

/** Introduces what the medicine acts on. */
const ACTION = joinAlternatives(
  /bind(?:s|ing)?|attach(?:es|ment)|affinit(?:y|ies)|target(?:s|ed|ing)?|against|directed/,
  /anti(?! [a-z]{4})|inhibit(?:s|ed|ing|ion|ors?|ory activity)?|block(?:s|ing|ade|er of)?/,
  /neutrali[sz]\w+|inactivat\w+|(?:ant)?agoni[sz]\w+|modulat\w+|stimulator|potentiator/,
  /activat(?:es?|ing(?! +mutation)|or)|(?:via|through|by|and) (?:the )?activation/,
  /stabili[sz]e[rs]?|cleav(?:es|ing)|closes|bridges|degrades|(?:causes|mediated) degradation/,
  /complexes with|interacts with|(?:specific|selective|selectivity) for/,
  /recogni[sz]es|acts? on|mRNA for/,
);

/** Where the sentence has not said what the medicine binds, the blocked contact names the target. */
const BLOCKED_CONTACT = [
  /\b(?:inhibit|block)\w* (?:the )?/,
  /(?<!\b(?:binds|against|targets)\b.*)/,
  /(?:binding of [^,]{1,60}? to(?: its)?|interaction of|\S* ?\d* signall?ing via)\b/,
]
  .map((part) => part.source)
  .join('');

/** Introduces the target's ligand, substrate or relative. */
const PARTNER = joinAlternatives(
  /(?:block|inhibit|prevent)\w* (?:(?!by|and|that|which|through|via)\S+ ){0,5}?binding(?! site)/,
  /(?:reduc|increas)\w* (?:(?!by|and|that|which|through|via)\S+ ){0,5}?binding(?! site)/,
  /from binding|interactions?|with(?<=interaction of +with)|ligation|activation of(?= +by)/,
  /(?:hetero)?dimeri[sz]ation of|cleavage|conversion|member of|(?:which|that) belongs/,
  /(?:ligand|target)s? for|its (?:\w+ )?(?:ligand|receptor)s?/,
);

/** Introduces what the medicine is made from, resembles or counteracts. */
const COMPOSITION = joinAlternatives(
  /portions? (?:of|from)|(?<!agonist )analog(?:ue)?s? of|reversal/,
);

/** Introduces something that changes, or the cells and patients in which it does. */
const OBSERVATION = joinAlternatives(
  /(?:prevent|reduc|decreas|increas|induc|suppress|interfer)(?:e?s?|ed|ing)|regulation of/,
  /(?:auto)?phosphorylation|production|release|secretion|levels?|expression|effects of/,
  /signall?ing(?! from)|upregulation|deposition|degradation|adhesion|growth of/,
  /proliferation|viability|lines|models?|expressing|harbou?ring|tumou?rs with|patients/,
  /(?:mediated|activated|stimulated|caused) by(?! \w*(?:ing|ion))/,
);

/** "…, a member of a class, is a DPP-4 inhibitor": the aside has ended. */
const DEFINITION = /\b(?:is|are|as) an?\b|, (?:and )?an?\b|:/;

const NEGATION = joinAlternatives(
  /not(?! (?:\w+ ){0,2}(?:understood|known|established|elucidated))|no|neither|nor|without/,
  /cannot|unable|fail(?:s|ed) to|inactive (?:against|at)|spar(?:es|ing)|except|lacks?|devoid/,
  /little|negligible|minimal|weak(?:ly|er)?|low affinity for/,
);

const COMPARISON = joinAlternatives(
  /lower|less poten\w+|than|compared|unlike|over|versus|relative to/,
  /(?:in|the) combination|combined with|conjunction|other agents|exposed to|resistan\w+/,
);

const CONSEQUENCE = joinAlternatives(
  /thereby|thus|therefore|hence|consequently|in turn|downstream|indirectly|subsequent(?:ly)?/,
  /(?:result|lead)(?:s|ing) (?:in|to)|responsible for|(?:essential|required|necessary) for/,
  /role in|pathogen(?:ic|esis)/,
);

/** A closing cue holds to the end of the sentence, an aside until the next action or definition. */
export const CUE = new RegExp(
  [
    `(?<closing>${NEGATION}|${COMPARISON}|${CONSEQUENCE})`,
    BLOCKED_CONTACT,
    `(?<aside>${PARTNER}|${COMPOSITION}|${OBSERVATION})`,
    `(?<definition>${DEFINITION.source})`,
    ACTION,
  ].join('|'),
  'gi',
);

/** Marks a whole sentence as being about other medicines, a trial or a negative finding. */
export const OTHER_SUBJECT = new RegExp(
  joinAlternatives(
    /^Combinations? of|co ?administ\w+|SmPC|placebo|baseline|volunteers/,
    /clinical (?:trial|stud)\w*/,
    /(?:was|were|is|are) not (?:\w+ )?(?:detected|observed|inhibited|affected|seen)/,
    /at (?:the |\w+molar )?(?:doses|concentrations?) (?:above|of \d|\d+ to)/,
    /at higher concentrations|cytokine synthesis|less sensitive/,
  ),
  'i',
);
