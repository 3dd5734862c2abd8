import { foldText } from '@/models/text-folding';

import {
  parseExpression,
  QUOTED_PHRASE,
  type RecordPredicate,
} from '../open-fda/boolean-expression';
import { getFieldValues } from '../open-fda/field-values';
import { getStudyPath } from './study-fields';

const AREA_PREFIX = String.raw`AREA\[(\w+)\]`;
const BARE_WORD = String.raw`[^\s()[\]"\\]+`;
const TOKEN = new RegExp(['[()]', AREA_PREFIX, QUOTED_PHRASE, BARE_WORD].join('|'), 'g');

const RESERVED_WORD = /^(AREA|SEARCH|RANGE|DISTANCE|TILT|MISSING|MIN|MAX)$/;
const DEFAULT_FIELDS = ['NCTId', 'BriefTitle', 'Condition', 'InterventionName', 'LeadSponsorName'];

/** Parses the value of `query.term` or `filter.advanced`. */
export function parseStudyExpression(expression: string): RecordPredicate {
  return parseExpression(expression, {
    tokenPattern: TOKEN,
    fieldPattern: new RegExp(`^${AREA_PREFIX}$`),
    implicitOperator: 'AND',
    createPredicate,
  });
}

function createPredicate(field: string | null, token: string): RecordPredicate {
  if (token === 'ALL') return () => true;
  if (RESERVED_WORD.test(token)) throw new SyntaxError(`Unexpected operator ${token}`);

  const paths = (field ? [field] : DEFAULT_FIELDS).map(getStudyPath);
  const phrase = ` ${foldText(token)} `;
  return (study) =>
    paths
      .flatMap((path) => getFieldValues(study, path))
      .some((value) => ` ${foldText(value)} `.includes(phrase));
}
