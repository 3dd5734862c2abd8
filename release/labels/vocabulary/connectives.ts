// The words that give a statement its shape. A synonym behaves exactly as its label does.
import { defineMeanings, defineTerm, type Term } from './term';

export const CONJUNCTION_TERMS: Term[] = [
  { label: 'and', synonyms: ['as well as', 'and,'] },
  { label: 'or', synonyms: ['and/or', 'or,'] },
  { label: ', and', synonyms: [', as well as', ', and,'] },
  { label: ', or', synonyms: [', and/or', ', or,'] },
  { label: ';', synonyms: ['; and', '; or', '; and/or'] },
  { label: ',' },
];

export const PREPOSITION_TERMS: Term[] = [
  defineTerm('of', 'against'),
  { label: 'to', meaning: 'of', requiredContext: '(?<=relapse to)' },
  defineTerm('in', 'among, for use by, for the use by'),
  { label: 'on' },
  defineTerm(
    'with',
    `bearing, having, harbouring, expressing, carrying, experiencing, exhibiting,
     suffering from, diagnosed with, infected with, infected by, living with, presenting with,
     with a diagnosis of, with a confirmed diagnosis of, with confirmed diagnosis of,
     following surgery of, following resection of, following tumour resection of,
     following complete resection of, after resection of, after complete resection of,
     with a clinical diagnosis of, suffer from, present with, accompanied by,
     when accompanied by, complicated by`,
  ),
  { label: 'for' },
  { label: 'to' },
  defineTerm('as', 'then, and then, and continued, and subsequently, followed by'),
];

/** Open a clause about the patients or their disease. */
export const CLAUSE_TERMS: Term[] = [
  defineTerm(
    'who',
    `whose, that, which, have, has, had, is, are, was, were, display, exhibit, harbour, carry,
     occurs, occurring, experience, manifest`,
  ),
];

export const EXAMPLE_TERMS: Term[] = [
  {
    label: 'including',
    synonyms: [
      'including but not limited to',
      'to include',
      'such as',
      'e.g.',
      'e.g.,',
      'eg',
      'i.e.',
      'i.e.,',
      'for example',
      'namely',
      'comprising',
      'presenting as',
      'specifically',
      'also known as',
      'formerly known as',
      'formerly referred to as',
    ],
  },
];

/** Open a cause or a setting. The key starts the badge of a condition that follows. */
export const SETTING_TERMS: Term[] = defineMeanings({
  In: 'in the setting of, in the presence of, during, undergoing, receiving',
  After: 'after, following, undergone, survived',
  'With a history of': 'history of, with a history of, have had, has had',
  'During and after': 'during and after, during and following',
  'During or after':
    'during or after, during or following, during and/or after, during and/or following',
  'Before and during': 'before and during, prior to and during',
  'Before or during': 'before or during, prior to or during, prior to and/or during',
  'Before and after': 'before and after, prior to and following, prior to and after',
  Before: 'before, prior to, scheduled to undergo, in preparation for',
  'With or without': 'with or without, with and without',
  'In suspected':
    'with suspected, suspected of having, with suspicion of, evaluated for, being evaluated for',
  'In known or suspected': `with known or suspected, with suspected or known, with suspected or established,
     with suspected or existing, with confirmed or suspected, with suspected or confirmed,
     who have known or suspected, who have suspected or established`,
});

/** As a setting, but to treat the symptoms that go with a condition is to treat the condition. */
export const ASSOCIATION_TERMS: Term[] = [
  defineTerm(
    'associated with',
    `in association with, when associated with, secondary to, related to, resulting from,
     attributable to, owing to, as a result of, induced by, accompanying, complicating,
     as may occur in, which may occur in, that may occur with, which may occur with,
     which may follow, that may follow, which may result from, that may result from, arising in,
     consequent to, characteristic of, typical of, attendant upon, that follows, which follows,
     that accompanies, which accompanies, seen in, as seen in, a symptom of,
     that occurs in association with, that occurs with, occurring with, precipitated by,
     triggered by, provoked by, resulting primarily from, temporally related to,
     as a consequence of`,
  ),
];

/** As a setting, but a disease that is caused by an infection is that infection. */
export const CAUSE_TERMS: Term[] = [
  defineTerm(
    'caused by',
    'due to, due primarily to, when caused by, when due to, causally related to',
  ),
  // After other nouns, these open an earlier treatment or a test: "conversion from".
  {
    label: 'from',
    synonyms: ['on the basis of'],
    requiredContext:
      '(?<=(?:injury|pain|reactions?|bleeding|damage|toxicity|itching|emia|claudication|metastases) (?:from|on the basis of))',
  },
];

/** Open words about another treatment or a test, in which only ages and biomarkers count. */
export const ASIDE_TERMS: Term[] = [
  defineTerm('indicated', 'is indicated, are indicated, is also indicated, are also indicated'),
  // After "with", these are adjectives.
  {
    label: 'inadequately controlled',
    synonyms: ['progressing'],
    requiredContext: '(?<!with (?:inadequately controlled|progressing))',
  },
  defineTerm('when', `whenever, where, if, whom, for whom, in whom, for which, in which, provided`),
  defineTerm(
    'at',
    `while, until, by, from, under, upon, via, through, within, into, up to, once, alongside,
     together with, along with, beyond, across, throughout, towards, despite, in case of,
     in the event of`,
  ),
  defineTerm(
    'received',
    `treated with, being treated with, completed, taking, requiring, require, requires, prior,
     previous, previously, intolerant to, intolerant of, intolerance to, failed, failing,
     failure of, failure to, resistant to, resistance to, response to, responsive to,
     unresponsive to, controlled on, controlled by, controlled with, stabilised on,
     suppressed on, eligible for, candidates for, based on, according to, as detected by,
     as determined by, as confirmed by, as measured by, involving, affecting, produced by,
     showing, sufficiently, insufficiently, inadequately, adequately, already, currently,
     intractable to, sensitive to, susceptible to, amenable to, uncontrolled on,
     uncontrolled with, uncontrolled by, not, used, using, given, administered, considered,
     deemed, judged, known to, presenting, confirmed by, severe enough, lasting, persisting,
     remaining, originating, located, limited to, confined to, managed, maintained, stabilised,
     needing, needed, seeking, undertaking, selected for, undergo, classified as,
     New York Heart Association, NYHA, born, diagnosed by, brought on by, admitted for,
     experienced by, extending, insufficiently controlled on, insufficiently controlled with,
     insufficiently controlled by, inadequately controlled on, inadequately controlled with,
     inadequately controlled by`,
  ),
];

/** Open words that say nothing of whom the use is for: risks, outcomes, options, definitions. */
export const DIGRESSION_TERMS: Term[] = [
  // "Such as after X" gives no example of what is treated.
  {
    ...defineTerm('including', 'such as, e.g., for example'),
    requiredContext: ',? (?:when|after|following|during|before|in|with|that|due|associated)\\b',
  },
  defineTerm(
    'risk factor',
    `risk of, risk for, comorbidity, co-morbidity, comorbid, co-morbid, family history of,
     in the presence or absence of, normal or, particularly, in particular, especially, usually, expected to,
     may, can, could, might, should, must, will, would, lead to, leading to, result in,
     resulting in, progression to, arising from, exposure to, exposed to, contact with, born to,
     characterised by, manifested by, as manifested by, as evidenced by, as indicated by,
     defined as, defined by, as defined by, corresponding to, equivalent to, compared with,
     compared to, than, but, however, although, though, whereas, because, since, producing,
     causing, versus, alternative to, is a, is an, see, mothers of,
     contacts of, partners of, at risk, increase the risk of, suspected to be,
     based on clinical studies`,
  ),
];

/** Mark the phrase that the items of a list complete. */
export const ANNOUNCEMENT_TERMS: Term[] = [
  defineTerm('the following', 'listed below, below, as follows'),
];

export const FILLER_TERMS: Term[] = [
  defineTerm(
    'the',
    `a, an, both, either, also, only, their, its, at least, or more, or greater, or higher,
     or less, or later, or equal to, more than, less than, greater than, of age, aged, weighing,
     with a body weight of, with a body weight, with body weight, with a weight of, and weighing,
     and weigh, who weigh,
     one, two, three, in order, and bodyweight, and body weight, bodyweight, orally,
     topically, intravenously, gene, cytogenetic abnormality, been, of reproductive potential,
     of reproductive age, of childbearing potential, detectable, all known subtypes of`,
  ),
  // The initial of a genus.
  { label: 'P', synonyms: ['T'], requiredContext: '\\. ?(?:falciparum|vivax|vaginalis)' },
  // These add nothing to the condition before them.
  defineTerm(
    'and its symptoms',
    'and its signs, and its manifestations, and its clinical manifestations',
  ),
  // At the end of a stem, a conjunction joins nothing.
  { label: 'and:' },
  { label: 'anti', requiredContext: '[^.]{0,120}(?:antibody.|sero)positive' },
  { label: '.', synonyms: [':', '•', '+', '(', ')', '[', ']'] },
];
