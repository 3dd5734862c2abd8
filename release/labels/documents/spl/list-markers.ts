import type { XmlElement } from '@rgrove/parse-xml';

import { collapseWhitespace } from '@/models/text-folding';

import { selectElements } from './xml-elements';

const BULLETS = ['•', '◦', '▪'];
/** Some labels write a nested list as a flat one whose inner items have a hollow bullet. */
const HOLLOW_BULLET = /^[o○◦]$/;
const ROMAN_DIGITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

/** The marker of each item of `list`. `depth` counts the lists around it. */
export function listItemMarkers(list: XmlElement, depth: number): string[] {
  const captions = selectElements(list, 'item').map((item) => {
    const [caption] = selectElements(item, 'caption');
    return caption && collapseWhitespace(caption.text);
  });
  const startsHollow = HOLLOW_BULLET.test(captions[0] ?? '');
  return captions.map((caption, index) => {
    if (caption === undefined) {
      const { listType, styleCode = '' } = list.attributes;
      return listType === 'ordered' ? `${formatOrdinal(index + 1, styleCode)}.` : getBullet(depth);
    }
    if (HOLLOW_BULLET.test(caption)) return getBullet(startsHollow ? depth : depth + 1);
    return /^[^\w*†‡§]$/.test(caption) ? getBullet(depth) : caption;
  });
}

function getBullet(depth: number): string {
  return BULLETS[depth] ?? '▪';
}

/** `styleCode` is `Arabic`, `LittleAlpha`, `BigAlpha`, `LittleRoman` or `BigRoman`. */
function formatOrdinal(ordinal: number, styleCode: string): string {
  let text = String(ordinal);
  if (/alpha/i.test(styleCode)) text = ALPHABET.charAt((ordinal - 1) % ALPHABET.length);
  if (/roman/i.test(styleCode)) text = 'x'.repeat(ordinal / 10) + ROMAN_DIGITS[ordinal % 10];
  return /big/i.test(styleCode) ? text.toUpperCase() : text;
}
