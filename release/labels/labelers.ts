import groupBy from 'lodash/groupBy';

import { foldText } from '@/models/text-folding';

import type { UsLabelRow } from '../sources/labels/label-rows';

type Labeler = Pick<UsLabelRow, 'labeler' | 'registrant'>;

/** Words that unrelated companies' names share. */
const GENERIC_WORD =
  /^(?:.{1,2}|inc|llc|ltd|limited|corp\w*|company|gmbh|dba|div\w*|and|the|usa|america\w*|international|global|group|holdings?|industries|(?:bio)?pharm\w*|labs?|laborator\w+|health\w*|medic\w+|therapeutics|(?:bio|life)?sciences|products|solutions|services|specialty|consumer|drugs?|care)$/;
const MIN_MARKED_LABEL_COUNT = 2;

/** Sources abbreviate companies differently: "E.R. Squibb & Sons" is "Bristol Myers Squibb". */
export function isHolderLabel({ labeler, registrant }: Labeler, holder: string | null): boolean {
  const labelerWords = foldText([labeler, registrant].join(' ')).split(' ');
  const holderWords = foldText(holder ?? '')
    .split(' ')
    .filter(Boolean);
  return (
    holderWords[0] === labelerWords[0] ||
    holderWords.some((word) => !GENERIC_WORD.test(word) && labelerWords.includes(word))
  );
}

/** Tells whether most labels of a labeler have a repackager's mark, which any one may lack. */
export function createRepackagerTest(rows: UsLabelRow[]): (label: Labeler) => boolean {
  const getLabelerKey = ({ labeler }: Labeler): string => foldText(labeler ?? '');
  const rowsByLabeler = new Map(Object.entries(groupBy(rows, getLabelerKey)));
  return (label) => {
    const labelerRows = (label.labeler && rowsByLabeler.get(getLabelerKey(label))) || [];
    const markedCount = labelerRows.filter((row) => row.isRepackaged).length;
    return markedCount >= MIN_MARKED_LABEL_COUNT && markedCount > labelerRows.length / 2;
  };
}
