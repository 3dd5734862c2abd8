import { REPLACEMENT_CHARACTER } from '../symbol-font';
import {
  areNear,
  containsCenter,
  getCenterY,
  getHeight,
  getOverlap,
  getWidth,
  mergeBoxes,
} from './boxes';
import type { PageContent } from './page-content';

const MAX_SIGN_SIZE_POINTS = 16;
const MAX_SIGN_DISTANCE_POINTS = 5;

/** Some PDFs paint a sign such as ≥ as a small picture. It becomes U+FFFD, like an unknown character. */
export function markDrawnSigns(page: PageContent): PageContent {
  const pictures = page.shapes.filter(({ kind }) => kind === 'image' || kind === 'drawing');
  const signs = mergeBoxes(pictures, 1).flatMap((box) => {
    if (Math.max(getWidth(box), getHeight(box)) > MAX_SIGN_SIZE_POINTS) return [];
    const neighbors = page.words.filter(
      (word) =>
        areNear(word, box, MAX_SIGN_DISTANCE_POINTS) &&
        Math.abs(getCenterY(word) - getCenterY(box)) < MAX_SIGN_DISTANCE_POINTS,
    );
    const [neighbor] = neighbors;
    if (!neighbor || neighbors.some((word) => getOverlap(word, box) > getWidth(box) / 2)) return [];
    return { ...neighbor, left: box.left, right: box.right, text: REPLACEMENT_CHARACTER };
  });
  return {
    ...page,
    words: [...page.words, ...signs],
    shapes: page.shapes.filter(
      (shape) => shape.kind === 'line' || !signs.some((sign) => containsCenter(sign, shape)),
    ),
  };
}
