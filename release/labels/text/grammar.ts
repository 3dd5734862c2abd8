// Pattern sources for the word classes that several steps share.
import { buildAlternation, HYPHEN } from './patterns';

export const PERSON = buildAlternation(
  'patients?|adults?|adolescents?|child(?:ren)?|infants?|toddlers|neonates|newborns|pa?ediatrics?',
  'individuals|persons|people|subjects|population|those|(?:wo)?men|(?:fe)?males|girls|boys',
);
const MODAL = 'should|must|shall|may|might|can|cannot|could|will|would';
export const AUXILIARY = `(?:is|are|was|were|has|have|had|do|does|did|${MODAL})`;
export const RELATIVE_PRONOUN = '(?:who|that|which)';
/** Opens a clause that has a subject of its own. */
export const SUBORDINATOR = '(?:when(?:ever)?|where|whom|whose|if|unless|because|(?:for|in) which)';
/** No sentence or heading ends in one of these. */
export const FUNCTION_WORD = buildAlternation(
  'an?|the|and|or|nor|but|and/or|of|in|for|to|with|without|by|on|at|as|from|than|after|against',
  'no|not|including|excluding|except|who|whose|that|is|are|has|have',
);
/** EMA's table writes a lost hyphen as "?". */
export const NON_PREFIX = `non(?: ?${HYPHEN} ?| |\\?)`;
/** The words that open an indication. */
export const LEAD_IN = '(?:treatment|prevention|prophylaxis) of';
/** "( 1.2 , 14.1 )": how US Highlights point to the full section. */
export const SECTION_REFERENCE =
  '\\( ?\\d{1,2}(?:\\.\\d{1,2})?(?: ?, ?\\d{1,2}(?:\\.\\d{1,2})?){0,9} ?\\)';
