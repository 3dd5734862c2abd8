import { isInfection, isNarrower } from '../../vocabulary/conditions/hierarchy';
import { isTreatment } from '../../vocabulary/purposes';
import { createKeyword } from '../keywords/keywords';
import { Phrase } from './phrases';

/** In "conditions of the eye, such as X" and "infections due to cocci, such as Y", X and Y are objects. */
function findIllustrated(example: Phrase, phrase: Phrase): Phrase {
  const isOrganism = phrase.opener.kind === 'cause' && phrase.head === 'word';
  const isSkipped = phrase.opener.label === 'of' || (isOrganism && isInfection(example.condition));
  return isSkipped && phrase.role !== 'object' ? findIllustrated(example, phrase.governor) : phrase;
}

/** A bare item continues "due to the following", narrows the stem's condition, or is its setting. */
function attachItem(item: Phrase, earlier: Phrase[], last: Phrase): Phrase {
  const announcer = earlier.findLast((phrase) => phrase.holds('announcement'));
  const announcesObjects = announcer?.role === 'object';
  if (
    announcer &&
    !announcesObjects &&
    !announcer.opensWith('in', 'for') &&
    !isInfection(item.condition)
  ) {
    item.opener = announcer.opener;
    return announcer.governor;
  }
  const broad = last.findObjectCondition();
  // "Control of allergic states: asthma" lists what is treated, whatever the hierarchy says.
  const listsTreated =
    !announcer && !!last.purpose && isTreatment(last.purpose) && item.head === 'condition';
  const narrowsObject =
    !broad || listsTreated || item.condition === broad || isNarrower(item.condition, broad);
  if (item.head === 'person' ? announcesObjects && !broad : announcesObjects || narrowsObject) {
    return Object.assign(new Phrase(-1), { purpose: last.purpose });
  }
  item.opener = createKeyword('preposition', item.opener, 'in');
  return last;
}

export function findGovernor(phrase: Phrase, earlier: Phrase[]): Phrase {
  const { parallel, isBare, opener, conjunction } = phrase;
  const last = earlier.at(-1) ?? new Phrase(-1);
  // A comma before a connective is mostly no list: "melanoma, in adults, in combination".
  if (parallel && (isBare || conjunction !== ',' || opener.label === 'have'))
    return parallel.governor;
  if (opener.kind === 'example' && phrase.head === 'condition')
    return findIllustrated(phrase, last);
  const isBareItem = phrase.startsItem && isBare && last.role !== 'digression';
  return isBareItem ? attachItem(phrase, earlier, last) : last;
}
