import uniqBy from 'lodash/uniqBy';

import { countDaysBetween, type CalendarDate } from '@/models/calendar-date';

import { ACTION_DATE_TERM, EXTENSION, findDatePhrases, type DatePhrase } from './date-phrases';
import { isExtensionOf } from './extension';
import { normaliseFilingText, removeTruncatedWord, splitSentences } from './filing-text';
import { getOwner } from './ownership';
import { findResponsePhrase } from './response-phrases';
import type { DateStatement, FilingStatements } from './statement';
import { findSubject, type Span, type Subject } from './subject';
import { addSynonyms } from './synonyms';

interface FilingText {
  company: string;
  filedDate: CalendarDate;
  text: string;
}

/** A standard review ends twelve months after the submission. */
const MAX_DAYS_AHEAD = 370;
/** Anything longer is a flattened slide or table. */
const MAX_SENTENCE_LENGTH = 900;

const TRAILING_CLAUSE = /^\)?,? for(?: \S+){1,5}/;
const SUPPLEMENT =
  /\bs(?:NDA|BLA)|\b[Ss]upplement(?:al (?:N|B|new|bio|app)|\b)|[Ll]abel [Ee]xpansion/;
const ORIGINAL_APPLICATION = /\b(?:NDA|BLA|new drug application|biologics license application)/i;

/** What a filing says of the filer's and its partners' reviews. In doubt it says nothing. */
export function readFiling({ company, filedDate, text: rawText }: FilingText): FilingStatements {
  const text = normaliseFilingText(removeTruncatedWord(rawText));
  const sentences = splitSentences(text).map((sentence) =>
    sentence.text.length > MAX_SENTENCE_LENGTH ? { ...sentence, text: '' } : sentence,
  );
  const phrasesBySentence = sentences.map((sentence) =>
    ACTION_DATE_TERM.test(sentence.text) ? findDatePhrases(sentence.text) : [],
  );
  const extensions = uniqBy(
    phrasesBySentence.flat().filter((phrase) => phrase.isExtension),
    ({ previousDate, date }) => `${previousDate} ${date}`,
  );

  const statements: FilingStatements = { dates: [], unnamedExtensions: [], completeResponses: [] };
  sentences.forEach((sentence, index) => {
    const phrases = phrasesBySentence[index] ?? [];
    const findOwnSubject = (span: Span): (Subject & { isPartnered: boolean }) | null => {
      const subject = findSubject(sentence, sentences[index - 1], span, phrases);
      if (!subject) return null;
      const endIndex = sentence.startIndex + sentence.text.length;
      const owner = getOwner({ ...subject, text, endIndex, filer: company });
      if (owner === 'unknown') return null;
      const names = addSynonyms(subject.names, sentences);
      return { names, quote: subject.quote, isPartnered: owner === 'partner' };
    };

    for (const phrase of phrases.filter((candidate) => isDue(candidate, filedDate, extensions))) {
      const subject = findOwnSubject(phrase);
      if (subject) {
        // What follows the date's own clause is often about another application.
        const tail = sentence.text.slice(phrase.endIndex).replace(TRAILING_CLAUSE, '').trimEnd();
        const clause = subject.quote.slice(0, subject.quote.length - tail.length);
        statements.dates.push({ ...subject, ...describePhrase(phrase, clause) });
      } else if (phrase.isExtension) {
        const { date, previousDate } = phrase;
        statements.unnamedExtensions.push({ date, previousDate, quote: sentence.text.trim() });
      }
    }
    const response = findResponsePhrase(sentence.text, filedDate);
    const subject = response && findOwnSubject(response);
    if (subject) {
      const { names, quote } = subject;
      statements.completeResponses.push({ names, quote, latestDate: response.latestDate });
    }
  });
  return statements;
}

/** A report tells a review in order, so an extension anywhere in it supersedes the first date. */
function isDue(phrase: DatePhrase, filedDate: CalendarDate, extensions: DatePhrase[]): boolean {
  const daysAhead = countDaysBetween(filedDate, phrase.date);
  const isSuperseded = extensions.some((extension) => isExtensionOf(extension, phrase.date));
  return phrase.isCurrent && daysAhead > 0 && daysAhead <= MAX_DAYS_AHEAD && !isSuperseded;
}

function describePhrase(
  { date, previousDate, isExtension }: DatePhrase,
  clause: string,
): Pick<DateStatement, 'date' | 'previousDate' | 'news' | 'applicationType'> {
  const extension = isExtension ? 'extension' : null;
  // The "new" date of a resubmission starts another review.
  const isAcceptance = /\b(?:accept|resubmi)/i.test(clause) && !EXTENSION.test(clause);
  const original = ORIGINAL_APPLICATION.test(clause) ? 'original' : null;
  return {
    date,
    previousDate,
    news: isAcceptance ? 'acceptance' : extension,
    applicationType: SUPPLEMENT.test(clause) ? 'supplement' : original,
  };
}
