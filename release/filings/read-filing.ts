import inRange from 'lodash/inRange';
import uniqBy from 'lodash/uniqBy';

import { countDaysBetween, type CalendarDate } from '@/models/calendar-date';

import { isNameless } from './antecedent';
import { REVIEW_EXTENSION, type DatePhrase } from './date-phrases';
import { isExtensionOf } from './extension';
import { createFilingDocument, type FilingDocument } from './filing-document';
import type { Sentence } from './filing-text';
import { isSameMedicine } from './mentions';
import { APPROVAL, findOutcomePhrase } from './outcome-phrases';
import { findOwnSubject, type OwnSubject } from './own-subject';
import { getOwner } from './ownership';
import {
  createEmptyStatements,
  type DateStatement,
  type FilingStatements,
  type OutcomeStatement,
  type ReportedOutcome,
} from './statement';

interface FilingText {
  company: string;
  filedDate: CalendarDate;
  text: string;
}

interface DateMatch {
  phrase: DatePhrase;
  sentence: Sentence;
  sentenceIndex: number;
}

interface OutcomeMatch {
  outcome: ReportedOutcome;
  statement: OutcomeStatement;
  sentenceIndex: number;
}

/** A standard review ends twelve months after the submission. */
const MAX_DAYS_AHEAD = 370;
/** Within this many sentences of a review's date, a report states how the review ended. */
const OUTCOME_SENTENCE_COUNT = 8;

const TRAILING_CLAUSE = /^\)?,? for(?: \S+){1,5}/;
const SUPPLEMENT =
  /\bs(?:NDA|BLA)|\b[Ss]upplement(?:al (?:N|B|new|bio|app)|\b)|[Ll]abel [Ee]xpansion/;
const ORIGINAL_APPLICATION = /\b(?:NDA|BLA|new drug application|biologics license application)/i;

/** What a filing says of the filer's and its partners' reviews. In doubt it says nothing. */
export function readFiling({ company, filedDate, text }: FilingText): FilingStatements {
  const document = createFilingDocument(company, text);
  const statements = createEmptyStatements();
  const outcomes = findOutcomes(document, filedDate);
  for (const { outcome, statement } of outcomes) {
    statements[outcome === 'withdrawn' ? 'withdrawals' : 'completeResponses'].push(statement);
  }

  for (const { phrase, sentence, sentenceIndex } of findDueDates(document, filedDate)) {
    const subject = findOwnSubject(document, sentenceIndex, phrase);
    if (subject && !isFollowedByOutcome(document, subject, sentenceIndex, outcomes)) {
      statements.dates.push(createDateStatement(subject, phrase, sentence.text));
    } else if (!subject && phrase.isExtension && isOfUnnamedOwnReview(document, sentence)) {
      const { date, previousDate } = phrase;
      statements.unnamedExtensions.push({ date, previousDate, quote: sentence.text.trim() });
    }
  }
  return statements;
}

function findOutcomes(document: FilingDocument, filedDate: CalendarDate): OutcomeMatch[] {
  return document.sentences.flatMap((sentence, sentenceIndex) => {
    const phrase = findOutcomePhrase(sentence, filedDate);
    const subject = phrase && findOwnSubject(document, sentenceIndex, phrase);
    if (!subject) return [];
    const statement = {
      names: subject.names,
      quote: subject.quote,
      latestDate: phrase.latestDate,
      applicationType: readApplicationType(sentence.text.slice(0, phrase.endIndex)),
    };
    return { outcome: phrase.outcome, statement, sentenceIndex };
  });
}

/** A report recounts a whole review, so an extension anywhere in it supersedes the first date. */
function findDueDates(document: FilingDocument, filedDate: CalendarDate): DateMatch[] {
  const matches = document.sentences.flatMap((sentence, sentenceIndex) =>
    document.findDatePhrases(sentence.text).map((phrase) => ({ phrase, sentence, sentenceIndex })),
  );
  const extensions = uniqBy(
    matches.map(({ phrase }) => phrase).filter((phrase) => phrase.isExtension),
    ({ previousDate, date }) => `${previousDate} ${date}`,
  );
  return matches.filter((match) => {
    const { date, isCurrent } = match.phrase;
    const daysAhead = countDaysBetween(filedDate, date);
    const isSuperseded =
      extensions.some((extension) => isExtensionOf(extension, date)) ||
      isFollowedByMove(document, match);
    return isCurrent && daysAhead > 0 && daysAhead <= MAX_DAYS_AHEAD && !isSuperseded;
  });
}

/** The next sentence may move a date by any interval, or without giving the new one. */
function isFollowedByMove(document: FilingDocument, { phrase, sentenceIndex }: DateMatch): boolean {
  const nextSentence = document.sentences[sentenceIndex + 1];
  if (phrase.isExtension || !nextSentence?.continuesParagraph) return false;
  const [nextPhrase] = document.findDatePhrases(nextSentence.text);
  return nextPhrase
    ? nextPhrase.isExtension && nextPhrase.date !== phrase.date
    : REVIEW_EXTENSION.test(nextSentence.text);
}

function isFollowedByOutcome(
  { sentences }: FilingDocument,
  subject: OwnSubject,
  dateSentenceIndex: number,
  outcomes: OutcomeMatch[],
): boolean {
  const nextSentence = sentences[dateSentenceIndex + 1];
  if (nextSentence?.continuesParagraph && APPROVAL.test(nextSentence.text)) return true;
  return outcomes.some(
    ({ statement, sentenceIndex }) =>
      inRange(sentenceIndex - dateSentenceIndex, OUTCOME_SENTENCE_COUNT) &&
      isSameMedicine(statement, subject),
  );
}

function isOfUnnamedOwnReview(document: FilingDocument, sentence: Sentence): boolean {
  return isNameless(document, sentence.text) && getOwner(document, sentence, []) !== 'unknown';
}

function createDateStatement(
  subject: OwnSubject,
  { date, previousDate, isExtension, endIndex }: DatePhrase,
  sentence: string,
): DateStatement {
  // What follows the date's own clause is often about another application.
  const tail = sentence.slice(endIndex).replace(TRAILING_CLAUSE, '').trimEnd();
  const clause = subject.quote.slice(0, subject.quote.length - tail.length);
  // The "new" date of a resubmission starts another review.
  const isAcceptance =
    /\b(?:accept|resubmi)/i.test(clause) && !previousDate && !REVIEW_EXTENSION.test(clause);
  const extension = isExtension ? 'extension' : null;
  return {
    ...subject,
    date,
    previousDate,
    news: isAcceptance ? 'acceptance' : extension,
    applicationType: readApplicationType(clause),
  };
}

function readApplicationType(clause: string): DateStatement['applicationType'] {
  if (SUPPLEMENT.test(clause)) return 'supplement';
  return ORIGINAL_APPLICATION.test(clause) ? 'original' : null;
}
