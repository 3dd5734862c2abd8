import { CO_MEDICATION, LEAD_IN } from '../../text/grammar';
import { compilePattern, matchFrom } from '../../text/patterns';
import { createKeyword, isKind, type Keyword } from '../keywords/keyword';

/** The words from one connective to the next: "or | in | frail adults". */
export interface Phrase {
  /** The last of the commas and conjunctions before the phrase, or an empty string. */
  conjunction: string;
  followsPunctuation?: boolean;
  /** True for the first phrase of a list item that completes a stem. */
  startsItem?: boolean;
  opener?: Keyword;
  words: Keyword[];
  /** What the phrase names. Undefined when it has no words. */
  head?: Keyword['kind'];
  /** True for "treatment of", "prevention of" and "prophylaxis of". */
  hasLeadInNoun?: boolean;
}

const OPENER_KINDS = new Set<Keyword['kind']>([
  ...(['useVerb', 'preposition', 'clause', 'example', 'setting', 'cause'] as const),
  ...(['regimen', 'history', 'aside', 'digression', 'exclusion'] as const),
]);
const LEAD_IN_PATTERN = compilePattern(`${LEAD_IN}(?<!\\b${CO_MEDICATION})`, 'iy');
const CAPITALISED_PATTERN = /(?<=[a-z)\]*]\s+)[A-Z][a-z]+\b(?!['’])/y;
const ADJECTIVE_PATTERN = /(?:ic|al|ive|ous|ary|ed|ar|able|acute|^low|^high)\W$|-$/i;
const PARTICIPLE_PATTERN = /(?<=\s)(?!infected|associated|related|induced)[a-z]{2,}(?:ed|ing)\b/y;

export function holdsKind({ words }: Phrase, ...kinds: Keyword['kind'][]): boolean {
  return words.some(({ kind }) => kinds.includes(kind));
}

function findHead(head: Phrase['head'], { kind, isBracketed }: Keyword): Phrase['head'] {
  if (isBracketed) return head;
  if (kind === 'condition' || kind === 'person') return kind;
  if (kind === 'age' || kind === 'population') return head === 'condition' ? head : 'person';
  return head === 'condition' || head === 'person' ? head : kind;
}

/** True for a conjunction that joins no two phrases. */
function isInert(text: string, phrase: Phrase, words: Keyword[], index: number): boolean {
  const [previous, conjunction, next] = [words[index - 1], words[index]?.label, words[index + 1]];
  if (!previous || !next || isKind(previous, 'example') || isKind(next, 'example')) return true;
  // "…, but it is not for X" only adds an exclusion.
  const content = words
    .slice(index + 1, index + 5)
    .find((word) => !isKind(word, 'conjunction', 'clause', 'digression', 'word'));
  if (conjunction !== 'or' && isKind(content, 'exclusion')) return true;
  // "On or after".
  if (isKind(previous, 'preposition', 'setting', 'history'))
    return isKind(next, 'preposition', 'setting');
  if (conjunction === ';' || previous.kind !== 'word' || !isKind(next, 'word', 'conjunction'))
    return false;
  // "Grade 2 or 3" and "acute or chronic" qualify one noun, and neither side has a term.
  const isAdjective = ADJECTIVE_PATTERN.test(text.slice(previous.start, previous.end + 1));
  return (
    /\d/.test(text.charAt(next.start)) ||
    (isAdjective && phrase.words.every(({ kind }) => kind === 'word'))
  );
}

/** A capital after a finished phrase is all that remains of a lost bullet. */
function followsLostBullet(text: string, phrase: Phrase, word: Keyword): boolean {
  if (word.isBracketed || !matchFrom(CAPITALISED_PATTERN, text, word.start)) return false;
  const previous = phrase.words.at(-1);
  if (!previous) return isKind(phrase.opener, 'regimen');
  const isTitleCase = /^[A-Z][a-z]+$/.test(text.slice(previous.start, previous.end));
  const opensUse = OPENER_KINDS.has(word.kind) || word.kind === 'purpose';
  return (isFinished(phrase) || opensUse) && (!isTitleCase || word.kind === 'condition');
}

function isFinished(phrase: Phrase): boolean {
  return phrase.head === 'condition' || holdsKind(phrase, 'person');
}

export function splitPhrases(text: string, words: Keyword[]): Phrase[] {
  let phrase: Phrase = { conjunction: '', words: [] };
  const phrases = [phrase];
  function startPhrase(properties: Partial<Phrase>): void {
    if (phrase.opener || phrase.words.length > 0)
      phrases.push((phrase = { conjunction: '', words: [] }));
    Object.assign(phrase, properties);
  }

  words.forEach((word, index) => {
    const { kind, label, start } = word;
    if (kind === 'item') {
      const isStemOpen = !phrase.head && !isKind(phrase.opener, 'exclusion', 'regimen');
      if (!isStemOpen) startPhrase({ startsItem: true, conjunction: '' });
      return;
    }
    if (kind === 'conjunction') {
      if (isInert(text, phrase, words, index) || words[index - 1]?.label === ';') return;
      return startPhrase({
        conjunction: label,
        followsPunctuation: /[,;]/.test(label + words[index - 1]?.label.charAt(0)),
      });
    }
    if (followsLostBullet(text, phrase, word))
      startPhrase({ conjunction: ';', followsPunctuation: true });
    if (OPENER_KINDS.has(kind)) return startPhrase({ opener: word });
    // An unknown participle opens a clause that may be about anything.
    if (kind === 'word' && isFinished(phrase) && matchFrom(PARTICIPLE_PATTERN, text, start)) {
      return startPhrase({ opener: createKeyword('aside', word) });
    }
    phrase.words.push(word);
    phrase.head = findHead(phrase.head, word);
    phrase.hasLeadInNoun ||= kind === 'purpose' && !!matchFrom(LEAD_IN_PATTERN, text, start);
  });
  return phrases.filter(({ opener, words }) => opener || words.length > 0);
}
