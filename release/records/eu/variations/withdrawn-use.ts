import { joinUses } from '@/models/us/use-names';

import { listUses } from '../../../labels/stated-indications';

/** In "to extend the use of Brand in A to include B", A is the authorised use. */
const ADDITION = /\bto (?:also )?include (.+)/;
/** What follows the brand in "for the use of Brand in …" or "for a new indication for Brand, to …". */
const PURPOSE = /\b(?:of|for|use) [A-Z][^,]*?,? ((?:in|for|to|as) .+)/;
/** EMA explains a condition in lay words: "…, a type of cancer". */
const EXPLANATION = /, an? .*/;

/** `request` completes "… withdrew its application". Undefined when no condition is understood. */
export function describeWithdrawnUse(request: string): string | undefined {
  const addition = ADDITION.exec(request)?.[1];
  const phrase = addition ? `for ${addition}` : PURPOSE.exec(request)?.[1];
  return phrase && joinUses(listUses(`It is indicated ${phrase.replace(EXPLANATION, '')}`));
}
