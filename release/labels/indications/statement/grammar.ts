// The whole grammar of a statement. A phrase that fits no rule is unread, and gives no badge.
import type { Kind } from '../keywords/keywords';

export type Role =
  | 'manner' // "As first-line therapy", "in combination".
  | 'partner' // What the medicine is combined with.
  | 'aim' // "For the treatment", "to prevent".
  | 'aspect' // The "symptoms" of "relief of the symptoms of gout".
  | 'object' // What is treated, prevented or diagnosed.
  | 'patients'
  | 'context' // A cause, a setting, or another disease of the patients.
  | 'criterion' // "Whose tumours are metastatic".
  | 'digression' // Risks, outcomes and options, with all that follows them.
  | 'unread';

export const SIZE: Kind[] = ['age', 'weight'];
export const PERSON: Kind[] = ['person', 'population', ...SIZE];
export const ASPECT: Kind[] = ['instance', 'symptom'];
export const NOUN: Kind[] = ['condition', 'disease', 'therapy', 'purpose', ...ASPECT];
export const QUALIFIER: Kind[] = ['biomarker', 'stage', 'severity', 'line'];
export const ADJECTIVE: Kind[] = ['regimen', 'modifier', 'restrictor', ...QUALIFIER];
const ILLNESS: Kind[] = ['condition', 'disease', 'measure'];
const THERAPY: Kind[] = ['therapy', 'regimen'];
const UNNAMED: Kind[] = ['unknown', 'modifier', 'restrictor'];
export const CAUSES = ['cause', 'association'];

const OPENING: Role[] = ['manner', 'aim', 'aspect'];
const DESCRIBED: Role[] = ['object', 'patients', 'context', 'criterion'];
const READ: Role[] = ['partner', ...OPENING, ...DESCRIBED];

/** A phrase takes the role if its governor's role, its link and its head are among those listed. */
type Rule = [role: Role, governors: Role[], links: string[], heads: Kind[]];
type Governor = { role: Role; awaitsObject: boolean };

const RULES: Rule[] = [
  ['manner', DESCRIBED, ['as', 'none'], THERAPY],
  ['partner', ['manner', 'aim', 'partner'], ['with', 'to'], ['purpose', ...THERAPY, ...UNNAMED]],
  ['partner', ['partner'], ['of', 'none', 'example'], ['therapy', ...UNNAMED]],
  ['aim', READ, ['to'], ['purpose']],
  ['aspect', DESCRIBED, ['with', 'clause', 'setting', 'association', 'cause'], ASPECT],
  ['patients', ['unread', ...READ], ['in', 'for'], ['person']],
  ['patients', ['unread', 'patients'], ['of'], ['person']],
  ['patients', ['patients'], ['none', 'aside'], ['person']],
  ['criterion', DESCRIBED, ['clause', 'with', 'in', 'none'], ['person', 'disease', ...QUALIFIER]],
  ['criterion', READ, ['setting', 'association'], ['biomarker']],
  ['object', ['object'], ['example'], [...ILLNESS, ...UNNAMED]],
  ['context', ['object'], ['of'], ['condition']],
  ['context', ['aspect'], ['of'], ['condition', 'unknown']],
  ['context', DESCRIBED, ['in', 'with', 'clause'], ['condition']],
  ['context', ['unread'], ['in'], ['condition']],
  ['context', READ, ['setting', 'association', 'cause'], [...ILLNESS, ...UNNAMED]],
];

const RULES_BEFORE_OBJECT: Rule[] = [
  ['manner', ['manner', 'aim'], ['of', 'none'], ['line', ...THERAPY]],
  ['manner', READ, ['for', 'in', 'as'], ['line', 'modifier', ...THERAPY]],
  ['aim', OPENING, ['of', 'none'], ['purpose']],
  ['aim', READ, ['for', 'in', 'as', 'to'], ['purpose']],
  ['patients', ['manner', 'aim'], ['of', 'to', 'none'], ['person']],
  ['aspect', OPENING, ['of', 'for', 'in', 'to', 'none'], ASPECT],
  ['object', ['partner', ...OPENING], ['of', 'for', 'in', 'none'], ILLNESS],
  ['object', ['aim', 'aspect'], ['of', 'for', 'in', 'none'], [...UNNAMED, ...QUALIFIER]],
  ['object', ['aspect'], ['cause', 'association', 'example'], ILLNESS],
  ['object', ['patients', 'criterion'], ['with', 'clause', 'of', 'for', 'to', 'none'], ILLNESS],
  ['object', ['patients'], ['with'], UNNAMED],
  ['object', ['context'], ['clause'], ['condition']],
  ['object', ['manner'], ['for'], UNNAMED],
  ...RULES,
];

/** A qualifier counts only in a phrase whose role can carry it. */
export const QUALIFIERS_BY_ROLE: Partial<Record<Role, Kind[]>> = {
  manner: ['regimen', 'line'],
  aim: ['regimen', 'line'],
  object: [...QUALIFIER, 'population'],
  patients: ['biomarker', 'stage', 'line', 'age', 'weight', 'population'],
  context: ['biomarker'],
  criterion: ['biomarker', 'stage', 'line', 'age', 'weight'],
};

export function findRole(governor: Governor, link: string, head: Kind): Role {
  if (link === 'digression' || governor.role === 'digression') return 'digression';
  const rule = (governor.awaitsObject ? RULES_BEFORE_OBJECT : RULES).find(
    (each) => each[2].includes(link) && each[3].includes(head) && each[1].includes(governor.role),
  );
  // An example that no rule takes is a subgroup: "including patients with …".
  return rule?.[0] ?? (link === 'example' && governor.role !== 'unread' ? 'digression' : 'unread');
}
