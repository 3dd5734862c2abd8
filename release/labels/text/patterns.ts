type Match = RegExpExecArray | null;

/** A non-capturing group that matches any of `alternatives`. */
export function buildAlternation(...alternatives: string[]): string {
  return `(?:${alternatives.join('|')})`;
}

// A space in a pattern matches any white space, line wraps included, and ` ?` makes it optional.
// The repetition is bounded so that a long run of blanks cannot cause backtracking.
export function compilePattern(alternatives: string | string[], flags = 'i'): RegExp {
  const source = [alternatives].flat().join('|');
  return new RegExp(source.replace(/ \?/g, '\\s{0,4}').replace(/ /g, '\\s{1,40}'), flags);
}

/** Runs a sticky or global `pattern` from `index`. */
export function matchFrom(pattern: RegExp, text: string, index: number): Match {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

/** All matches of a global `pattern` that never matches empty. `matchAll` would copy the pattern on each call. */
export function matchEvery(pattern: RegExp, text: string): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = matchFrom(pattern, text, 0); match; match = pattern.exec(text))
    matches.push(match);
  return matches;
}

/** Runs a `pattern` that ends in `$` on at most `length` characters before `index`. */
export function matchBefore(pattern: RegExp, text: string, index: number, length = 80): Match {
  return pattern.exec(text.slice(Math.max(0, index - length), index));
}

export const HYPHEN = '[-‐‑‒–−]';
