import { load, type Cheerio } from 'cheerio';
import { z } from 'zod';

import { calendarDateSchema, parseCalendarDate } from '@/models/calendar-date';
import { emaMedicineSchema, findEuRecordKey } from '@/models/eu/ema-medicine';
import { wordingParagraphSchema, type WordingParagraph } from '@/models/label/label-change';
import { collapseWhitespace } from '@/models/text-folding';

import { formatSuperscript } from '../../labels/documents/superscripts';
import { splitSentences } from '../../labels/targets/sentences';
import { parseDateCell } from '../workbook';
import { OPINION_SCOPES, readOpinionWording, type OpinionWording } from './opinion-wording';

const SUMMARY_SELECTOR = '.ema-post-authorisation__field-ema-web-summary';
const BLOCK_SELECTOR = 'p, li, tr, h2, h3, h4, h5';
const REMOVED_SELECTOR = 's, del, strike, [style*="line-through"]';
const ADDED_SELECTOR = 'strong, b, ins';
const PARAGRAPH_SEPARATOR = '\u2029';
const OPENING_DATE = /^On (\d{1,2} \w+ \d{4})\b/;
const WITHDRAWAL_TITLE = /\bwithdrawal of (?:the )?application\b/i;
const WITHDRAWN_REQUEST = /\bwithdr[ae]w (?:its|the|their) application (?!on\b)(.+)/;

export const opinionContentSchema = z.object({
  recordKey: z.string(),
  date: calendarDateSchema.nullable(),
  outcome: emaMedicineSchema.shape.opinionOutcome,
  scope: z.enum(OPINION_SCOPES),
  wording: z.array(wordingParagraphSchema),
  /** Set on a withdrawal's page: the rest of its sentence "… withdrew its application", or "". */
  withdrawnRequest: z.string().optional(),
});

/** Reads EMA's page of an opinion on a change to an authorisation, or of a withdrawn application. */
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
  const withdrawalDate = parseDateCell(readFact('Date of withdrawal'));
  if (recordKey && (withdrawalDate || WITHDRAWAL_TITLE.test($('h1').text()))) {
    const paragraphs = $('p')
      .toArray()
      .map((element) => collapseWhitespace($(element).text()));
    return {
      recordKey,
      date: withdrawalDate,
      outcome: null,
      scope: 'other',
      wording: [],
      withdrawnRequest: findWithdrawnRequest(paragraphs),
    };
  }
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

function findWithdrawnRequest(paragraphs: string[]): string {
  const requests = paragraphs
    .flatMap(splitSentences)
    .map((sentence) => WITHDRAWN_REQUEST.exec(sentence)?.[1]);
  return requests.find(Boolean) ?? '';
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
