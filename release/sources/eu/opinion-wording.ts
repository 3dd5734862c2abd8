import type { WordingParagraph } from '@/models/label/label-change';

/** What an opinion does to the indications, in ascending precedence. */
export const OPINION_SCOPES = ['other', 'changedIndication', 'newUse'] as const;

export interface OpinionWording {
  scope: (typeof OPINION_SCOPES)[number];
  wording: WordingParagraph[];
}

const LEAD_IN = /\b(?:CHMP|Committee)\b.*\b(?:adopted|recommended)\b.*(?:\bas follows|:).{0,5}$/;
const PASSAGE_END = /^(?:For information|Detailed recommendations|Note:)/;

/** One side of a marked paragraph: without `removed` it is the new wording, without `added` the old. */
export function joinWithout(paragraph: WordingParagraph, omittedKind: 'added' | 'removed'): string {
  return paragraph
    .flatMap(({ kind, text }) => (kind === omittedKind ? [] : text))
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}

export function hasMarks(paragraph: WordingParagraph): boolean {
  return paragraph.some(({ kind, text }) => kind !== 'unchanged' && text.trim() !== '');
}

/** The indications that follow each "The CHMP adopted … as follows:" among a page's `paragraphs`. */
export function readOpinionWording(paragraphs: WordingParagraph[]): OpinionWording {
  const passages = splitPassages(paragraphs).filter(
    ({ leadIn }) => /\bindication/.test(leadIn) && !/contra-?indication/.test(leadIn),
  );
  if (passages.length === 0) return { scope: 'other', wording: [] };
  const isNewUse = passages.some(({ leadIn }) => isNewIndication(leadIn) || /\bexten/.test(leadIn));
  return {
    scope: isNewUse ? 'newUse' : 'changedIndication',
    // EMA leaves a wholly new indication unmarked.
    wording: passages.flatMap(({ leadIn, body }) =>
      isNewIndication(leadIn) && !body.some(hasMarks) ? body.map(markAsAdded) : body,
    ),
  };
}

function isNewIndication(leadIn: string): boolean {
  return /\bnew (?:\w+ )?indication/.test(leadIn);
}

function markAsAdded(paragraph: WordingParagraph): WordingParagraph {
  return [{ kind: 'added', text: joinWithout(paragraph, 'removed') }];
}

function splitPassages(
  paragraphs: WordingParagraph[],
): { leadIn: string; body: WordingParagraph[] }[] {
  const passages: ReturnType<typeof splitPassages> = [];
  let body: WordingParagraph[] | null = null;
  for (const paragraph of paragraphs) {
    const text = joinWithout(paragraph, 'removed');
    if (PASSAGE_END.test(text)) {
      body = null;
    } else if (LEAD_IN.test(text)) {
      body = [];
      passages.push({ leadIn: text, body });
    } else {
      body?.push(paragraph);
    }
  }
  return passages;
}
