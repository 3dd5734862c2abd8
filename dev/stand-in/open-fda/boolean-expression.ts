export type RecordPredicate = (record: object) => boolean;

type Operator = 'AND' | 'OR';

/** What differs between the providers' query languages. */
interface Grammar {
  /** Global. Matches a parenthesis, an operator, a field prefix or a value. */
  tokenPattern: RegExp;
  /** Matches a field prefix token, and captures the field's name. */
  fieldPattern: RegExp;
  /** Joins two operands that have only a space between them. */
  implicitOperator: Operator;
  createPredicate(field: string | null, value: string): RecordPredicate;
}

export const QUOTED_PHRASE = String.raw`"(?:[^"\\]|\\.)*"`;

/**
 * Throws a `SyntaxError` for a malformed expression. That includes AND and OR side by side without
 * parentheses, which openFDA accepts and then evaluates without the usual precedence.
 */
export function parseExpression(expression: string, grammar: Grammar): RecordPredicate {
  const unmatchedText = expression.replace(grammar.tokenPattern, '').trim();
  if (unmatchedText) throw new SyntaxError(`Unexpected characters: ${unmatchedText}`);

  const tokens: string[] = expression.match(grammar.tokenPattern) ?? [];
  const predicate = parseOperands(tokens, null, grammar);
  if (tokens.length > 0) throw new SyntaxError('Unmatched closing parenthesis');
  return predicate;
}

/** Consumes `tokens` up to a closing parenthesis or the end. */
function parseOperands(tokens: string[], field: string | null, grammar: Grammar): RecordPredicate {
  const operands = [parseOperand(tokens, field, grammar)];
  const operators = new Set<string | undefined>();
  while (tokens.length > 0 && tokens[0] !== ')') {
    operators.add(isOperator(tokens[0]) ? tokens.shift() : grammar.implicitOperator);
    operands.push(parseOperand(tokens, field, grammar));
  }
  if (operators.size > 1) throw new SyntaxError('AND and OR are mixed without parentheses');

  return operators.has('OR')
    ? (record) => operands.some((matches) => matches(record))
    : (record) => operands.every((matches) => matches(record));
}

function parseOperand(tokens: string[], field: string | null, grammar: Grammar): RecordPredicate {
  const token = tokens.shift();
  if (token === undefined || token === ')' || isOperator(token)) {
    throw new SyntaxError(`Expected a value, found ${token ?? 'the end'}`);
  }
  if (token === 'NOT') {
    const matches = parseOperand(tokens, field, grammar);
    return (record) => !matches(record);
  }
  if (token === '(') {
    const matches = parseOperands(tokens, field, grammar);
    if (tokens.shift() !== ')') throw new SyntaxError('Unmatched opening parenthesis');
    return matches;
  }
  const prefixedField = grammar.fieldPattern.exec(token)?.[1];
  return prefixedField
    ? parseOperand(tokens, prefixedField, grammar)
    : grammar.createPredicate(field, token);
}

function isOperator(token: string | undefined): boolean {
  return token === 'AND' || token === 'OR';
}
