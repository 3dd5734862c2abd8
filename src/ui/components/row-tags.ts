import type { TagProps } from './tag';

// Estimates in points, because measuring the text would render each row twice.
const WIDTH_BESIDE_DATE = 240;
const TITLE_CHARACTER_WIDTH = 8;
const TAG_CHARACTER_WIDTH = 6.2;
const TAG_SPACING = 20;

/** The number of leading `tags` that fit between a row's title and its date on a usual phone. */
export function countTitleLineTags(title: string, tags: TagProps[]): number {
  let lineWidth = title.length * TITLE_CHARACTER_WIDTH;
  for (const [index, { label }] of tags.entries()) {
    lineWidth += label.length * TAG_CHARACTER_WIDTH + TAG_SPACING;
    if (lineWidth > WIDTH_BESIDE_DATE) return index;
  }
  return tags.length;
}
