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
  /complexes with|interacts with|(?:specific|selective|selectivity) for|recogni[sz]es|acts? on|mRNA for/,
);

/** Where the sentence has not said what the medicine binds, the blocked contact names the target. */
const BLOCKED_CONTACT = [
  /\b(?:inhibit|block)\w* (?:the )?/,
  /(?<!\b(?:binds|against|targets)\b.*)/,
  /(?:binding of [^,]{1,60}? to(?: its)?|interaction of|\S* ?\d* signall?ing via)\b/,
]
  .map((part) => part.source)
  .join('');

/** Introduces a binding partner, an effect or a comparison. */
const ASIDE = joinAlternatives(
  /(?:block|inhibit|prevent|reduc|increas)\w* (?:(?!by|and|that|which|through|via)\S+ ){0,5}?binding(?! site)/,
  /from binding|interactions?|with(?<=interaction of +with)|ligation/,
  /(?:hetero)?dimeri[sz]ation of|cleavage|conversion/,
  /(?:prevent|reduc|decreas|increas|induc|suppress|interfer)(?:e?s?|ed|ing)|regulation of/,
  /(?:auto)?phosphorylation|production|release|secretion|levels?|expression|effects of/,
  /signall?ing(?! from)|activation of(?= +by)|upregulation|deposition|degradation|adhesion|growth of/,
  /proliferation|viability|lines|models?|expressing|harbou?ring|tumou?rs with|patients/,
  /(?:mediated|activated|stimulated|caused) by(?! \w*(?:ing|ion))|member of|(?:which|that) belongs|portions? (?:of|from)/,
  /(?:ligand|target)s? for|its (?:\w+ )?(?:ligand|receptor)s?|(?<!agonist )analog(?:ue)?s? of|reversal/,
);

/** "…, a member of a class, is a DPP-4 inhibitor": the aside has ended. */
const DEFINITION = /\b(?:is|are|as) an?\b|, (?:and )?an?\b|:/;

/** Nothing after these words is a target: it is denied, compared, or follows from the action. */
const CLOSING = joinAlternatives(
  /not(?! (?:\w+ ){0,2}(?:understood|known|established|elucidated))|no|neither|without|lacks?/,
  /devoid|little|negligible|minimal|weak(?:ly|er)?|lower|low affinity for|than|compared|unlike/,
  /over|versus|thereby|thus|therefore|hence|consequently|in turn|downstream|subsequent(?:ly)?/,
  /(?:result|lead)(?:s|ing) (?:in|to)|responsible for|(?:essential|required|necessary) for/,
  /role in|resistan\w+|pathogen(?:ic|esis)|relative to|less poten\w+|exposed to/,
  /(?:in|the) combination|combined with|conjunction|other agents/,
);

export const CUE = new RegExp(
  [
    `(?<closing>${CLOSING})`,
    BLOCKED_CONTACT,
    `(?<aside>${ASIDE})`,
    `(?<definition>${DEFINITION.source})`,
    ACTION,
  ].join('|'),
  'gi',
);

/** Marks a whole sentence as being about other medicines, a trial or a negative finding. */
export const OTHER_SUBJECT = new RegExp(
  joinAlternatives(
    /^Combinations? of|co ?administ\w+|SmPC|placebo|baseline|volunteers|clinical (?:trial|stud)\w*/,
    /(?:was|were|is|are) not (?:\w+ )?(?:detected|observed|inhibited|affected|seen)/,
    /at (?:the |\w+molar )?(?:doses|concentrations?) (?:above|of \d|\d+ to)|at higher concentrations/,
    /cytokine synthesis|less sensitive/,
  ),
  'i',
);
