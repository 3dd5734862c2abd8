// Pattern sources for the word classes that several steps share.
import { buildAlternation, HYPHEN } from './patterns';

export const PERSON = buildAlternation(
  'patients?|adults?|adolescents?|child(?:ren)?|infants?|toddlers|neonates|newborns|pa?ediatrics?',
  'individuals|persons|people|subjects|population|those|(?:wo)?men|(?:fe)?males|girls|boys',
);

export const AUXILIARY = buildAlternation(
  'is|are|was|were|has|have|had|do|does|did',
  'should|must|shall|may|might|can|cannot|could|will|would',
);

export const RELATIVE_PRONOUN = buildAlternation('who|that|which');

/** Opens a clause that has a subject of its own. */
export const SUBORDINATOR = buildAlternation(
  'when(?:ever)?|where|whom|whose|if|unless|because|(?:for|in) which',
);

/** No sentence or heading ends in one of these. */
export const FUNCTION_WORD = buildAlternation(
  'an?|the|and|or|nor|but|and/or|of|in|for|to|with|without|by|on|at|as|from|than|after|against',
  'no|not|including|excluding|except|who|whose|that|is|are|has|have',
);

/** EMA's table writes a lost hyphen as "?". */
export const NON_PREFIX = `non(?: ?${HYPHEN} ?| |\\?)`;

/** The words that open an indication. */
export const LEAD_IN = `${buildAlternation('treatment|prevention|prophylaxis')} of`;

/** The lead-in of "other products for the treatment of diabetes" opens no indication. */
export const CO_MEDICATION = `other (?:\\w+ ){0,3}(?:products|drugs|medicines) (?:used )?(?:for|in) the ${LEAD_IN}`;

/** "( 1.2 , 14.1 )": how US Highlights point to the full section. */
export const SECTION_REFERENCE =
  '\\( ?\\d{1,2}(?:\\.\\d{1,2})?(?: ?, ?\\d{1,2}(?:\\.\\d{1,2})?){0,9} ?\\)';

export const CROSS_REFERENCE = buildAlternation(
  '\\( ?(?:please )?(?:see|refer)\\b[^()]{0,200}\\)',
  '\\[ ?see\\b[^[\\]]{0,300}\\]',
  SECTION_REFERENCE,
);
