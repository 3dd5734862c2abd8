import { CONNECTIVE_KINDS, isConnective } from '../../vocabulary';
import { areRelated, isGeneral, isNarrower } from '../../vocabulary/conditions/hierarchy';
import { isKind, type Keyword, type Kind } from '../keywords/keywords';
import { ADJECTIVE, ASPECT, NOUN, PERSON, QUALIFIER, type Role } from './grammar';

/** A conjunction, a connective and a noun group, each of them optional: "or | in | frail adults". */
export class Phrase {
  conjunction = '';
  startsItem = false; // True after the verb of use, and for the first phrase of a list item.
  opensClause = false; // True for "who have received" and "for whom".
  connective?: Keyword;
  link = 'none'; // The connective's preposition, or else its kind.
  words: Keyword[] = [];
  head: Kind = 'unknown'; // What the noun group names. One unknown word in it makes that unknown.
  condition?: Keyword;
  next?: Phrase;

  // `assignRoles` fills these in. A new phrase is the root, which governs the first one.
  index = 0;
  role: Role = 'manner';
  governor: Phrase = this;
  parallel?: Phrase; // The earlier phrase that the conjunction joins this one to.
  isBare = false; // A bare phrase has no connective of its own, and takes that of its parallel.
  purpose?: Keyword;
  isTreated = false; // True when `condition` is what the medicine is for.
  awaitsObject = true; // True until a phrase has named what the medicine is for, in any words.
  isSure = false; // True when the phrase describes every patient, however conjunctions are read.

  constructor(readonly previous?: Phrase) {}

  /** True for a member of a list that no "and" or "or" closes, and which may be a use of its own. */
  isUnclosed(): boolean {
    if (this.conjunction !== ',') return this.conjunction === ';';
    return this.next?.conjunction ? this.next.isUnclosed() : this.parallel?.conjunction !== 'and';
  }

  holds(...kinds: Kind[]): boolean {
    return this.words.some(({ kind }) => kinds.includes(kind));
  }

  hasRole(...roles: Role[]): boolean {
    return roles.includes(this.role);
  }

  hasLink(...links: string[]): boolean {
    return links.includes(this.link);
  }
}

const ADJECTIVE_PATTERN = /^(?!or|and|with)[A-Z]?[a-z]{3,12}(?:al|ary?|ed|ic|ive|oid|ory|ous)$/;
const NARROWING_LINKS = ['of', 'on', 'with', 'clause', 'aside', 'example', 'digression'];
const isSite = ({ link, head }: Phrase): boolean => link === 'of' && head === 'restrictor';

function continuesGroup(last: Keyword | undefined, word: Keyword, next?: Keyword): boolean {
  const { kind, label, ageLimit } = word;
  if (kind === 'conjunction')
    return label !== ';' && isKind(last, ADJECTIVE) && isKind(next, ADJECTIVE);
  if (!last || last.kind === 'conjunction') return true;
  if (isConnective(word) || kind === 'item' || kind === 'exclusion') return false;
  if (last.kind === 'purpose') return kind === 'purpose' || kind === 'therapy';
  if (last.ageLimit || isKind(last, ['person', 'weight'])) return PERSON.includes(kind);
  if (kind === 'regimen') return isKind(last, ADJECTIVE);
  return !NOUN.includes(last.kind) || !(QUALIFIER.includes(kind) || kind === 'weight' || ageLimit);
}

/** The condition that a group names. Of two in a row, one must restate the other: "HIV infection". */
function findCondition(phrase: Phrase): Keyword | undefined {
  const [first, second] = phrase.words.filter(({ kind }) => kind === 'condition');
  if (!first) return undefined;
  // An unknown adjective restricts the name, so that the badge quotes it.
  for (const word of phrase.words.slice(0, phrase.words.indexOf(first)))
    if (word.kind === 'unknown' && ADJECTIVE_PATTERN.test(word.label)) word.kind = 'restrictor';
  if (phrase.holds('unknown')) return undefined;
  if (!second || isNarrower(second.label, first.label)) return second ?? first;
  return areRelated(first.label, second.label) ? first : undefined;
}

function findHead(phrase: Phrase, hasCause: boolean): Kind {
  const { conjunction, link, words, condition, next } = phrase;
  const { kind = 'unknown', label, members } = words.at(-1) ?? {};
  // An unknown word can only narrow the patients, unless it is a verb or ends a name.
  const mayBeVerb = words[0]?.kind === 'unknown' && phrase.hasLink('to', 'none') && !conjunction;
  const mayBeName = phrase.startsItem && phrase.holds('restrictor') && phrase.holds('unknown');
  if (PERSON.includes(kind) && !mayBeVerb && (!mayBeName || kind === 'weight')) return 'person';
  // Two items have run together: "gout | treatment of", "in adults | acne".
  const hasObject = next?.conjunction ? next.words[0]?.kind === kind : next?.link === 'of';
  const opensUse = kind === 'purpose' && hasObject && label !== 'Diagnosis';
  if (condition && (opensUse || (link === 'in' && phrase.holds('age')))) return 'unknown';
  const isRestricted = phrase.holds('restrictor');
  if (condition && NOUN.includes(kind)) {
    // "Ureteral cancer" and "infections due to cocci" are not all cancer or all infections.
    const isNarrowed = isRestricted || hasCause || next?.hasLink(...NARROWING_LINKS);
    const isDependent = phrase.opensClause || conjunction === 'or';
    const isVague = (isNarrowed || isDependent) && isGeneral(condition.label);
    return isVague || phrase.holds('announcement') ? 'disease' : 'condition';
  }
  if (phrase.holds('unknown', 'condition')) return 'unknown';
  if (phrase.holds('purpose')) return 'purpose';
  // A site stands for the illnesses in its brackets: "a painful knee (bursitis)".
  if (kind === 'restrictor' && members?.[0] && phrase.holds('modifier')) return 'disease';
  // "Psychotic symptoms" names an illness, and "psychotic symptoms of" still awaits one.
  const isIllness = isRestricted && ASPECT.includes(kind) && next?.link !== 'of';
  return isIllness || kind === 'announcement' ? 'disease' : kind;
}

/** Of connectives in a row ("who are at risk of"), the kind that is listed first counts. */
function addConnective(phrase: Phrase, word: Keyword): void {
  const kind = phrase.connective?.kind;
  phrase.opensClause ||= word.kind === 'clause' || word.label === 'when';
  if (!kind || CONNECTIVE_KINDS.indexOf(word.kind) <= CONNECTIVE_KINDS.indexOf(kind)) {
    phrase.connective = word;
    phrase.link = word.kind === 'preposition' ? word.label : word.kind;
  }
}

export function splitPhrases(words: Keyword[]): Phrase[] {
  let phrase = new Phrase();
  const phrases = [phrase];
  words.forEach((word, index) => {
    const isContinued = continuesGroup(phrase.words.at(-1), word, words[index + 1]);
    if (!isContinued && (phrase.connective || phrase.words[0])) {
      phrase = phrase.next = new Phrase(phrase);
      phrases.push(phrase);
    }
    if (word.kind === 'item') {
      phrase.startsItem = true;
      phrase.conjunction = '';
    } else if (word.kind === 'conjunction' && !isContinued) phrase.conjunction = word.label;
    else if (isConnective(word)) addConnective(phrase, word);
    else phrase.words.push(word);
  });
  if (!phrase.connective && !phrase.words[0]) phrases.pop();
  const hasCause = phrases.some(({ link }) => link === 'cause');
  for (const each of phrases) {
    each.condition = findCondition(each);
    each.head = findHead(each, hasCause && each.link !== 'cause');
    if (each.head !== 'condition' && each.head !== 'person') each.condition = undefined;
  }
  // A site is part of the name before it: "burns of the skin".
  return phrases.filter((each) => !isSite(each) || each.previous?.holds('purpose', ...PERSON));
}
