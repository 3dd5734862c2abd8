import { isNarrower } from '../../vocabulary/conditions/hierarchy';
import { EFFECT, TREATMENT } from '../../vocabulary/purposes';
import { isKind, type Keyword } from '../keywords/keyword';
import { joinLabels } from './alternatives';
import { findParallel, statesPurpose } from './parallels';
import { holdsKind, type Phrase } from './phrases';

type Role =
  | 'object' // What is treated, prevented or diagnosed.
  | 'patients'
  | 'attribute' // What the patients have or are.
  | 'setting' // A cause, or what goes on around the use.
  | 'manner' // "As first-line therapy", "in combination".
  | 'partner' // What the medicine is combined with.
  | 'aside' // Another treatment, or a test.
  | 'digression';

export interface ParsedPhrase extends Phrase {
  index: number;
  role: Role;
  /** The phrase that this one depends on. Phrases that a conjunction joins share it. */
  governor?: ParsedPhrase;
  parallel?: ParsedPhrase;
  /** True when `opener` is that of the parallel phrase. */
  isBare: boolean;
  isLeadIn: boolean;
  /** True until a phrase has named what the medicine is for, whether or not it has a term. */
  awaitsObject: boolean;
  purpose?: Keyword;
}

const ROLE_BY_OPENER: Partial<Record<Keyword['kind'], Role>> = {
  clause: 'attribute',
  setting: 'setting',
  cause: 'setting',
  regimen: 'manner',
  history: 'aside',
  aside: 'aside',
  exclusion: 'aside',
};

function isSubordinate(
  phrase?: ParsedPhrase,
): phrase is ParsedPhrase & { role: 'aside' | 'digression' } {
  return phrase?.role === 'aside' || phrase?.role === 'digression';
}

function isLeadIn(phrase: ParsedPhrase, next?: Phrase): boolean {
  const { governor, opener } = phrase;
  if (!holdsKind(phrase, 'purpose') || /^(?:with|on)$/.test(opener?.label ?? '')) return false;
  if (!governor || governor.role === 'object')
    return !opener || isKind(opener, 'preposition', 'useVerb', 'regimen');
  if (opener?.label === 'of' && governor.role !== 'manner') return false;
  if (governor.role === 'manner' && opener?.label === 'to' && !isKind(phrase.words[0], 'purpose'))
    return false;
  const isNested = isSubordinate(governor) || governor.role === 'setting';
  return (
    statesPurpose(phrase, next) &&
    (!isNested ||
      governor.awaitsObject ||
      phrase.followsPunctuation ||
      phrase.startsItem ||
      !!phrase.conjunction)
  );
}

function findPrepositionRole({ opener, governor, words }: ParsedPhrase): Role {
  const { role = 'object', awaitsObject = true } = governor ?? {};
  const word = opener?.label ?? 'for';
  if (word === 'as') return 'manner';
  if (role === 'manner' && /with|to/.test(word) && isKind(governor?.opener, 'regimen'))
    return 'partner';
  if (role === 'partner' && !/in|for/.test(word)) return 'partner';
  if (role === 'setting' || word === 'on') return 'setting';
  // An unknown verb may as well cause its object as treat it.
  if (word === 'to' && isKind(words[0], 'word')) return 'setting';
  const describesPatients = role === 'attribute' || (role === 'patients' && word !== 'for');
  return awaitsObject && word !== 'with' && !describesPatients ? 'object' : 'attribute';
}

function findRole(phrase: ParsedPhrase): Role {
  const { opener, governor, head, conjunction } = phrase;
  const word = opener?.label ?? 'for';
  if (phrase.isLeadIn || (phrase.isBare && phrase.parallel?.isLeadIn && head !== 'person'))
    return 'object';
  if (isKind(opener, 'digression') || (conjunction === 'but' && !phrase.parallel))
    return 'digression';
  if (isKind(opener, 'useVerb')) return 'object';
  if (head === 'person' && /^(?:in|for)$/.test(word)) return 'patients';
  const resumes =
    word === 'who' ||
    (!phrase.isBare &&
      (phrase.followsPunctuation || phrase.startsItem) &&
      !isKind(opener, 'example', 'clause'));
  const namesDisease = word === 'with' && head === 'condition' && governor?.awaitsObject;
  if (isSubordinate(governor) && !resumes && !namesDisease) return governor.role;
  if (
    governor?.role === 'setting' &&
    !governor.awaitsObject &&
    governor.head !== 'condition' &&
    !resumes &&
    (word === 'as' || isKind(opener, 'regimen'))
  )
    return 'aside';
  if (head === 'person' && /^(?:of|to)$/.test(word)) return 'patients';
  if (isKind(opener, 'example')) {
    const isOpen =
      governor?.role === 'object' ||
      (governor?.head !== 'person' && governor?.head !== 'condition');
    return governor && isOpen && head !== 'person' ? governor.role : 'digression';
  }
  return (opener && ROLE_BY_OPENER[opener.kind]) ?? findPrepositionRole(phrase);
}

/** "Treatment of patients with X", "symptoms due to X" and "disease caused by a virus" are for X. */
function namesObject({ role, opener, governor, purpose, words }: ParsedPhrase): boolean {
  const condition = words.find(({ kind }) => kind === 'condition');
  if (!condition || (role !== 'attribute' && role !== 'patients' && role !== 'setting'))
    return false;
  const isTreated = !purpose || purpose.label === TREATMENT || purpose.label === EFFECT;
  const isPathogen = isKind(opener, 'cause') && isNarrower(condition.label, 'Infections');
  if (isPathogen && (!isTreated || governor?.head !== 'condition')) return true;
  if (governor?.awaitsObject === false) return false;
  if (role !== 'setting') return isTreated;
  return (
    governor?.words.at(-1)?.label === 'symptoms' &&
    (opener?.label === 'In' || isKind(opener, 'cause'))
  );
}

/** False once `phrase` or one above it has named the object, with a term or with unknown words. */
function awaitsObject(phrase: ParsedPhrase, next?: Phrase): boolean {
  const { role, head, opener, governor, words } = phrase;
  if (!phrase.isLeadIn && !isKind(opener, 'useVerb') && governor?.awaitsObject === false)
    return false;
  // "Gout and its symptoms in patients with …".
  if (role === 'patients') return governor?.parallel?.head !== 'condition' || governor.isLeadIn;
  const word = opener?.label;
  if (
    role !== 'object' &&
    !(role === 'attribute' && word === 'with') &&
    !(role === 'setting' && word === 'to')
  )
    return true;
  // "Psychotic symptoms" names an object, and "psychotic symptoms of" still awaits one.
  const isSpecified =
    head === 'generic' &&
    isKind(words.at(-2), 'word') &&
    words.at(-1)?.label !== 'therapy' &&
    next?.opener?.label !== 'of';
  return !(isSpecified || head === 'word' || holdsKind(phrase, 'condition', 'measure'));
}

/** "Treatment and prevention of" has both purposes; "prophylaxis to reduce" keeps the first. */
function findPurpose({
  words,
  parallel,
  governor,
  conjunction,
  index,
}: ParsedPhrase): Keyword | undefined {
  const purposes = words.filter(({ kind }) => kind === 'purpose');
  const own = purposes.find(({ label }) => label !== TREATMENT && label !== EFFECT) ?? purposes[0];
  const shared = parallel?.head === 'purpose' && parallel.index === index - 1 && parallel.purpose;
  if (own?.label === EFFECT) return shared || (governor?.awaitsObject && governor.purpose) || own;
  if (!own || !shared || shared.label === EFFECT || shared.label === own.label) return own;
  return { ...own, start: shared.start, label: joinLabels(shared.label, conjunction, own.label) };
}

/** A bare list item continues the phrase that announces it, and is otherwise a new object. */
function attachItem(phrase: ParsedPhrase, earlier: ParsedPhrase[]): void {
  const announcer = earlier.findLast((other) => holdsKind(other, 'announcement'));
  const object = earlier.findLast(({ role }) => role === 'object');
  if (
    announcer &&
    announcer.role !== 'object' &&
    !/^(?:in|for)$/.test(announcer.opener?.label ?? '')
  ) {
    Object.assign(phrase, { opener: announcer.opener, governor: announcer.governor });
  } else if (
    (phrase.head !== 'person' ||
      (announcer?.role === 'object' && announcer.head !== 'condition')) &&
    phrase.governor?.role !== 'digression'
  ) {
    phrase.governor = object && { ...object, awaitsObject: true };
  }
}

/** Gives each phrase its role, from its connective and the phrase that it depends on. */
export function parsePhrases(phrases: Phrase[]): ParsedPhrase[] {
  const parsed: ParsedPhrase[] = [];
  phrases.forEach((source, index) => {
    const next = phrases[index + 1];
    const isBare = !source.opener;
    const parallel = source.conjunction ? findParallel(source, parsed, next) : undefined;
    // A comma before a connective is mostly no list: "melanoma, in adults, in combination".
    const isListed =
      parallel &&
      (isBare ||
        source.conjunction !== ',' ||
        (source.opener?.label === 'have' && parallel.opener?.label === 'have'));
    const phrase: ParsedPhrase = {
      ...source,
      index,
      isBare,
      parallel,
      opener: source.opener ?? parallel?.opener,
      governor: isListed ? parallel.governor : parsed.at(-1),
      role: 'digression',
      isLeadIn: false,
      awaitsObject: true,
    };
    if (source.startsItem && isBare) attachItem(phrase, parsed);
    phrase.isLeadIn = isLeadIn(phrase, next);
    phrase.purpose = phrase.isLeadIn
      ? findPurpose(phrase)
      : (isBare && parallel ? parallel : phrase.governor)?.purpose;
    // In "…, and melanoma is …", the conjunction opens a new clause.
    const isSubject =
      isBare &&
      parallel &&
      source.followsPunctuation &&
      next?.opener?.label === 'have' &&
      !next.conjunction;
    phrase.role = isSubject ? 'digression' : findRole(phrase);
    if (namesObject(phrase)) phrase.role = 'object';
    phrase.awaitsObject = awaitsObject(phrase, next);
    parsed.push(phrase);
  });
  return parsed;
}
