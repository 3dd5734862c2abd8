import type { DosingBlock } from '@/models/label/dosing';

import { checkCoverage } from './coverage';
import { groupConsecutive } from './grouping';
import { isRegion, splitPage, type PagePart, type Region } from './page-parts';
import type { PageContent } from './page/page-content';
import type { WordLine } from './page/words';
import type { Margins } from './pdf-lines';
import { readParagraphs, type Paragraph } from './prose';
import { joinTableParts, UNCERTAIN_TABLE } from './tables/continued-tables';
import { buildRegionBlocks } from './tables/table-blocks';
import { CAPTION_NUMBER, type TextLine } from './text-line';

/** Prose, and then a table or figure with its caption. The last passage has only prose. */
interface Passage {
  paragraphs: Paragraph[];
  caption: string | null;
  region: Region | null;
  /** The captions and header rows that the table repeats on later pages. */
  repeatedTexts: string[];
}

/** A caption may take several short lines. */
const MAX_CAPTION_PARAGRAPH_COUNT = 2;

function createPassage(paragraphs: Paragraph[], region: Region | null): Passage {
  const captionIndex = paragraphs.findLastIndex(({ role }) => role !== 'heading');
  const hasCaption =
    region !== null &&
    paragraphs[captionIndex]?.role === 'caption' &&
    paragraphs.length - captionIndex <= MAX_CAPTION_PARAGRAPH_COUNT;
  if (!hasCaption) return { paragraphs, caption: null, region, repeatedTexts: [] };
  const caption = paragraphs
    .slice(captionIndex)
    .map(({ text }) => text)
    .join(' ');
  // The labels around a picture may be set in a table.
  const figureFields = caption.startsWith('Figure') && { isFigure: true, cells: null };
  return {
    paragraphs: paragraphs.slice(0, captionIndex),
    caption,
    region: { ...region, ...figureFields },
    repeatedTexts: [],
  };
}

function listPassages(parts: PagePart[], margins: Margins): Passage[] {
  return groupConsecutive(parts, (_, previousPart) => isRegion(previousPart)).map(
    (group, index) => {
      const lines = group.filter((part): part is WordLine => !isRegion(part));
      return createPassage(readParagraphs(lines, margins, index > 0), group.find(isRegion) ?? null);
    },
  );
}

/** The caption may be the table's first row. */
function getCaptionNumber({ caption, region }: Passage): string | undefined {
  const text = caption ?? region?.firstLineText;
  return text?.match(CAPTION_NUMBER)?.[0].match(/\d+[a-zA-Z]?/)?.[0];
}

/** `passage` with the region of `next` as a part of its own, or null when `next` starts another. */
function joinPassages(passage: Passage, next: Passage, isOnNextPage: boolean): Passage | null {
  const [region, nextRegion] = [passage.region, next.region];
  const hasOwnCaption = ![undefined, getCaptionNumber(passage)].includes(getCaptionNumber(next));
  if (!region || !nextRegion || next.paragraphs.length > 0 || hasOwnCaption) return null;
  // Figures side by side share a link, and only a page break splits a table.
  if (region.isFigure !== nextRegion.isFigure || region.isFigure === isOnNextPage) return null;
  const table =
    region.cells && nextRegion.cells
      ? joinTableParts(region.cells, nextRegion.cells)
      : UNCERTAIN_TABLE;
  return (
    table && {
      ...passage,
      region: { ...region, words: region.words.concat(nextRegion.words), cells: table.cells },
      repeatedTexts: [...passage.repeatedTexts, next.caption ?? '', table.repeatedText],
    }
  );
}

function joinContinuedRegions(passages: Passage[]): Passage[] {
  const joinedPassages: Passage[] = [];
  passages.forEach((passage, index) => {
    const previousPassage = joinedPassages.at(-1);
    const isOnNextPage = passage.region?.pageIndex !== passages[index - 1]?.region?.pageIndex;
    const joinedPassage = previousPassage && joinPassages(previousPassage, passage, isOnNextPage);
    if (joinedPassage) joinedPassages.pop();
    joinedPassages.push(joinedPassage ?? passage);
  });
  return joinedPassages;
}

function buildTextBlocks(paragraphs: Paragraph[]): DosingBlock[] {
  return groupConsecutive(paragraphs, ({ role }, previous) => role !== previous.role).map(
    (group) => {
      const role = group[0].role === 'caption' ? 'heading' : group[0].role;
      return {
        kind: 'text',
        text: group.map(({ text }) => text).join('\n'),
        ...(role && { role }),
      };
    },
  );
}

/**
 * Section 4.2 as prose, tables and links. Throws when those do not account for all of `textLayer`,
 * the section's lines as PDF.js extracts them.
 */
export function readDosing(
  pages: PageContent[],
  textLayer: TextLine[],
  margins: Margins,
): DosingBlock[] {
  const parts = pages.flatMap((page) => splitPage(page, margins));
  const unshownTexts: string[] = [];
  const blocks = joinContinuedRegions(listPassages(parts, margins)).flatMap(
    ({ paragraphs, caption, region, repeatedTexts }) => {
      const regionBlocks = region ? buildRegionBlocks(region, caption) : [];
      const linkedWords = regionBlocks[0]?.kind === 'omittedTable' ? (region?.words ?? []) : [];
      unshownTexts.push(...repeatedTexts, linkedWords.map(({ text }) => text).join(' '));
      return [...buildTextBlocks(paragraphs), ...regionBlocks];
    },
  );
  checkCoverage(
    textLayer.map(({ text }) => text),
    blocks,
    unshownTexts,
  );
  return blocks;
}
