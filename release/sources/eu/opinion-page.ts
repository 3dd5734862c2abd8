import { load, type Cheerio } from 'cheerio';
import { z } from 'zod';

import { calendarDateSchema, parseCalendarDate } from '@/models/calendar-date';
import { emaMedicineSchema, findEuRecordKey } from '@/models/eu/ema-medicine';
import { wordingParagraphSchema, type WordingParagraph } from '@/models/label/label-change';
import { collapseWhitespace } from '@/models/text-folding';

import { formatSuperscript } from '../../labels/documents/superscripts';
import { parseDateCell } from '../workbook';
import { OPINION_SCOPES, readOpinionWording, type OpinionWording } from './opinion-wording';

const SUMMARY_SELECTOR = '.ema-post-authorisation__field-ema-web-summary';
const BLOCK_SELECTOR = 'p, li, tr, h2, h3, h4, h5';
const REMOVED_SELECTOR = 's, del, strike, [style*="line-through"]';
const ADDED_SELECTOR = 'strong, b, ins';
const PARAGRAPH_SEPARATOR = '\u2029';
const OPENING_DATE = /^On (\d{1,2} \w+ \d{4})\b/;

export const opinionContentSchema = z.object({
  recordKey: z.string(),
  date: calendarDateSchema.nullable(),
  outcome: emaMedicineSchema.shape.opinionOutcome,
  scope: z.enum(OPINION_SCOPES),
  wording: z.array(wordingParagraphSchema),
});

/** Reads EMA's page of an opinion on a change to an authorisation. */
export function readOpinionPage(html: string): z.infer<typeof opinionContentSchema> {
  const $ = load(html);
  const readFact = (term: string): string =>
    collapseWhitespace(
      $('dt')
        .filter((_, element) => collapseWhitespace($(element).text()) === term)
        .first()
        .next('dd')
        .text(),
    );
  const recordKey = findEuRecordKey(readFact('EMA product number'));
  const summary = $(SUMMARY_SELECTOR).first();
  if (!recordKey || summary.length === 0) {
    throw new Error('EMA sent an error page or an unknown layout: no product number or no summary');
  }
  const openingDate = OPENING_DATE.exec(collapseWhitespace(summary.text()))?.[1] ?? '';
  return opinionContentSchema.parse({
    recordKey,
    date:
      parseDateCell(readFact('Date of opinion')) ?? parseCalendarDate(openingDate, 'D MMMM YYYY'),
    outcome: /positive|negative/.exec(readFact('Status').toLowerCase())?.[0] ?? null,
    ...readOpinionSummary(summary.html() ?? ''),
  });
}

export function readOpinionSummary(html: string): OpinionWording {
  return readOpinionWording(readParagraphs(html));
}

/** EMA prints new words in bold and strikes out deleted ones, also inside a word. */
function readParagraphs(html: string): WordingParagraph[] {
  const $ = load(html);
  $('sup').text((_, text) => formatSuperscript(text));
  $('li > p:first-child').contents().unwrap();
  $('li').prepend('• ');
  $('br').replaceWith(PARAGRAPH_SEPARATOR);
  $(BLOCK_SELECTOR).before(PARAGRAPH_SEPARATOR).after(PARAGRAPH_SEPARATOR);

  const paragraphs: WordingParagraph[] = [[]];
  const appendNodes = (nodes: ReturnType<Cheerio<never>['contents']>): void => {
    for (const node of nodes.toArray().map((element) => $(element))) {
      if (node.is('*')) {
        appendNodes(node.contents());
        continue;
      }
      const isInside = (selector: string): boolean => node.parent().closest(selector).length > 0;
      const unremovedKind = isInside(ADDED_SELECTOR) ? 'added' : 'unchanged';
      const kind = isInside(REMOVED_SELECTOR) ? 'removed' : unremovedKind;
      for (const [index, text] of node.text().split(PARAGRAPH_SEPARATOR).entries()) {
        if (index > 0) paragraphs.push([]);
        if (text) paragraphs.at(-1)?.push({ kind, text: text.replace(/\s+/g, ' ') });
      }
    }
  };
  appendNodes($('body').contents());
  return paragraphs.filter((paragraph) => paragraph.some(({ text }) => text.trim() !== ''));
}
