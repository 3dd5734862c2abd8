import type { Span } from '@/models/label/passage';

import type { AgeRange } from '../../ages/age-range';
import type { TermKind } from '../../vocabulary';
import type { BiomarkerMention } from './biomarker-mentions';

/** A word or wording, with what it means. An unknown word has the kind `word`. */
export interface Keyword extends Span {
  kind: TermKind | 'biomarker' | 'weight' | 'exclusion' | 'useVerb' | 'item';
  label: string;
  biomarker?: BiomarkerMention;
  ageLimit?: AgeRange;
  /** The members of "unresectable or metastatic". */
  alternatives?: Keyword[];
  isGeneral?: boolean;
  isBracketed?: boolean;
}

export function createKeyword(kind: Keyword['kind'], { start, end }: Span, label = ''): Keyword {
  return { start, end, kind, label };
}

export function isKind(keyword: Keyword | undefined, ...kinds: Keyword['kind'][]): boolean {
  return keyword !== undefined && kinds.includes(keyword.kind);
}
