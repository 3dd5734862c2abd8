import { CO_MEDICATION, LEAD_IN } from '../../text/grammar';
import { compilePattern, matchFrom } from '../../text/patterns';
import { OPENER_KINDS } from '../../vocabulary';
import { createKeyword, isKind, type Keyword, type Kind } from '../keywords/keywords';

export type Role =
  | 'object' // What is treated, prevented or diagnosed.
  | 'patients'
  | 'attribute' // What the patients have or are.
  | 'setting' // A cause, or what goes on around the use.
  | 'manner' // "As first-line therapy", "in combination".
  | 'partner' // What the medicine is combined with.
  | 'aside' // Another treatment, or a test.
  | 'digression';

/** The words from one connective to the next: "or | in | frail adults". */
export class Phrase {
  /** The last of the commas and conjunctions before the phrase. */
  conjunction = '';
  followsPunctuation = false;
  /** True for the first phrase of a list item that completes a stem. */
  startsItem = false;
  /** A bare phrase has no connective of its own, and takes that of its parallel. */
  isBare = true;
  opener = createKeyword('useVerb', { start: 0, end: 0 }, 'for');
  words: Keyword[] = [];
  /** The kind of thing that the phrase names, if it has words. */
  head?: Kind;
  /** The label of its last condition outside brackets, or else of one inside. */
  condition = '';
  /** True for "treatment of", "prevention of" and "prophylaxis of". */
  hasLeadInNoun = false;
  next?: Phrase;

  role: Role = 'object';
  /** The phrase that this one depends on, which it shares with its parallel. */
  governor: Phrase = this;
  /** The earlier phrase that the conjunction joins this one to. */
  parallel?: Phrase;
  isLeadIn = false;
  /** True until a phrase has named what the medicine is for, whether or not that has a term. */
  awaitsObject = true;
  purpose?: Keyword;

  /** The root, which governs the first phrase, has the index -1. */
  constructor(public index: number) {}

  holds(...kinds: Kind[]): boolean {
    return this.words.some(({ kind }) => kinds.includes(kind));
  }

  opensWith(...labels: string[]): boolean {
    return labels.includes(this.opener.label);
  }

  hasRole(...roles: Role[]): boolean {
    return roles.includes(this.role);
  }

  /** The treated condition that this phrase names or depends on, or an empty string. */
  findObjectCondition(): string {
    if (this.index < 0 || (this.role === 'object' && this.condition)) return this.condition;
    return this.governor.findObjectCondition();
  }
}

const LEAD_IN_PATTERN = compilePattern(` of(?<=${LEAD_IN})(?<!\\b${CO_MEDICATION})`, 'iy');
const CAPITALISED_PATTERN = /[A-Z](?<=[a-z)\]*]\s{1,9}.)[a-z]+\b(?!['’]|\s[A-Z\d]+\b)/y;
const TITLE_CASE_PATTERN = /[A-Z][a-z]/y;
const ADJECTIVE_PATTERN =
  /(?:\w*(?:ic|al|ive|ous|ary|ed|ar|ly|able|[^m]ent|acute)|low|high|first|second)\b|\w+-/iy;
const PARTICIPLE_PATTERN = /(?<=\s)(?!infected|associated|related|induced)[a-z]{2,}(?:ed|ing)\b/y;

function findHead(head: Phrase['head'], { kind, isBracketed }: Keyword): Phrase['head'] {
  if (isBracketed) return head;
  if (kind === 'condition' || kind === 'person') return kind;
  if (head === 'condition' || head === 'person') return head;
  return kind === 'age' || kind === 'population' ? 'person' : kind;
}

/** True when the conjunction at `index` joins no two phrases. */
function isInert(text: string, phrase: Phrase, words: Keyword[], index: number): boolean {
  const [previous, conjunction, next] = [words[index - 1], words[index]?.label, words[index + 1]];
  if (
    !previous ||
    !next ||
    previous.label === ';' ||
    [previous.kind, next.kind].includes('example')
  )
    return true;
  // "…, but it is not for X" only adds an exclusion.
  const [content] = words
    .slice(index, index + 5)
    .filter((word) => !isKind(word, 'conjunction', 'digression', 'word') && word.label !== 'have');
  if (content?.kind === 'exclusion' && conjunction !== 'or') return true;
  // "On or after".
  if (isKind(previous, 'preposition', 'setting', 'history'))
    return isKind(next, 'preposition', 'setting');
  // "Grade 2 or 3" and "acute or chronic" qualify one noun, and neither side has a term.
  if (conjunction === ';' || previous.kind !== 'word' || !isKind(next, 'word', 'conjunction'))
    return false;
  const isUnknown =
    phrase.opener.kind !== 'clause' && phrase.words.every(({ kind }) => kind === 'word');
  return (
    /^\d[^)]/.test(text.slice(next.start, next.start + 2)) ||
    (isUnknown && !!matchFrom(ADJECTIVE_PATTERN, text, previous.start))
  );
}

function isFinished(phrase: Phrase): boolean {
  return phrase.head === 'condition' || phrase.holds('person');
}

/** A capital where a phrase could end is all that remains of a lost bullet. */
function followsLostBullet(text: string, phrase: Phrase, word: Keyword): boolean {
  const { kind, start, isBracketed } = word;
  if (kind === 'item' || isBracketed || !matchFrom(CAPITALISED_PATTERN, text, start)) return false;
  const previous = phrase.words.at(-1) ?? phrase.opener;
  if (kind !== 'condition' && matchFrom(TITLE_CASE_PATTERN, text, previous.start)) return false;
  return phrase.head ? isFinished(phrase) || kind === 'purpose' : phrase.opener.kind === 'regimen';
}

/** Appends a phrase to `phrases`, unless the last one is still empty. */
function startPhrase(phrases: Phrase[]): Phrase {
  const last = phrases.at(-1);
  if (last?.isBare && !last.head) return last;
  const phrase = new Phrase(phrases.length);
  if (last) last.next = phrase;
  phrases.push(phrase);
  return phrase;
}

export function splitPhrases(text: string, words: Keyword[]): Phrase[] {
  const phrases: Phrase[] = [];
  let phrase = startPhrase(phrases);
  words.forEach((word, index) => {
    const { kind, label } = word;
    const isConjunction = kind === 'conjunction';
    if (
      isConjunction ? !isInert(text, phrase, words, index) : followsLostBullet(text, phrase, word)
    ) {
      phrase = startPhrase(phrases);
      phrase.conjunction = isConjunction ? label : ';';
      phrase.followsPunctuation ||= phrase.conjunction === ',' || phrase.conjunction === ';';
    }
    // An unknown participle opens a clause that may be about anything.
    const isParticiple =
      kind === 'word' && isFinished(phrase) && matchFrom(PARTICIPLE_PATTERN, text, word.start);
    if (OPENER_KINDS.has(kind) || kind === 'useVerb' || kind === 'exclusion' || isParticiple) {
      phrase = startPhrase(phrases);
      phrase.opener = isParticiple ? createKeyword('aside', word) : word;
      phrase.isBare = false;
    } else if (kind === 'item') {
      // An item goes straight on from a stem that ends in its connective: "treatment of:".
      if (!phrase.head && !phrase.isBare && !isKind(phrase.opener, 'exclusion', 'regimen')) return;
      phrase = startPhrase(phrases);
      Object.assign(phrase, { startsItem: true, followsPunctuation: true, conjunction: '' });
    } else if (!isConjunction) {
      phrase.words.push(word);
      phrase.head = findHead(phrase.head, word);
      if (kind === 'condition' && !(word.isBracketed && phrase.condition)) phrase.condition = label;
      phrase.hasLeadInNoun ||= kind === 'purpose' && !!matchFrom(LEAD_IN_PATTERN, text, word.end);
    }
  });
  return phrase.isBare && !phrase.head ? phrases.slice(0, -1) : phrases;
}
