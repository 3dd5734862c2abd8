import inRange from 'lodash/inRange';
import keyBy from 'lodash/keyBy';
import uniqBy from 'lodash/uniqBy';

import { countDaysBetween, type CalendarDate } from '@/models/calendar-date';

import { REVIEW_EXTENSION, type DatePhrase } from './date-phrases';
import { isExtensionOf } from './extension';
import { createFilingDocument, type FilingDocument, type FilingText } from './filing-document';
import type { Sentence } from './filing-text';
import { isSameMedicine } from './mentions';
import { APPROVAL, DECISION, FURTHER_REVIEW, findOutcomePhrase } from './outcome-phrases';
import { getOwner, readOwnSubject, type OwnSubject } from './ownership';
import {
  createEmptyStatements,
  type DateStatement,
  type FilingStatements,
  type OutcomeStatement,
  type ReportedOutcome,
} from './statement';
import { findSubject, type Subject } from './subject';
import { areSynonyms, readTopic } from './topic';

interface DateMatch {
  phrase: DatePhrase;
  sentence: Sentence;
  sentenceIndex: number;
}

interface SubjectMatch extends DateMatch {
  subject: Subject | null;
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

const ACCEPTANCE =
  /(?<!\b(?:if|be|is|once|not|not yet) )\b(?:accepted|accepts|announced (?:\S+ ){0,2}acceptance|granted (?:\S+ ){0,3}priority review)\b/i;
const TRAILING_CLAUSE = /^\)?,? for(?: \S+){1,5}/;
const SUPPLEMENT =
  /\bs(?:NDA|BLA)|\b[Ss]upplement(?:al (?:N|B|new|bio|app)|\b)|[Ll]abel [Ee]xpansion/;
const ORIGINAL_APPLICATION = /\b(?:NDA|BLA|new drug application|biologics license application)/i;

/** What a filing says of the filer's and its partners' reviews. In doubt it says nothing. */
export function readFiling(filing: FilingText): FilingStatements {
  const { filedDate } = filing;
  const document = createFilingDocument(filing);
  const statements = createEmptyStatements();
  const outcomes = findOutcomes(document, filedDate);
  for (const { outcome, statement } of outcomes) {
    statements[outcome === 'withdrawn' ? 'withdrawals' : 'completeResponses'].push(statement);
  }

  for (const match of addSubjects(document, findDueDates(document, filedDate))) {
    const { phrase, sentence, sentenceIndex } = match;
    const subject = match.subject && readOwnSubject(document, sentenceIndex, match.subject);
    if (subject && !hasReviewEnded(document, subject, sentenceIndex, outcomes)) {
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
    const anySubject = phrase && findSubject(document, sentenceIndex, phrase);
    const subject = anySubject && readOwnSubject(document, sentenceIndex, anySubject);
    if (!phrase || !subject) return [];
    const statement = {
      names: subject.names,
      quote: subject.quote,
      latestDate: phrase.latestDate,
      applicationType: readApplicationType(sentence.text.slice(0, phrase.end)),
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
    const { date } = match.phrase;
    const daysAhead = countDaysBetween(filedDate, date);
    if (daysAhead <= 0 || daysAhead > MAX_DAYS_AHEAD) return false;
    if (extensions.some((extension) => isExtensionOf(extension, date))) return false;
    return isConfirmed(document, match) && !isFollowedByMove(document, match);
  });
}

/** A sentence that names its date's medicine overrules what is inferred for that date elsewhere. */
function addSubjects(document: FilingDocument, matches: DateMatch[]): SubjectMatch[] {
  const subjectMatches = matches.map((match) => ({
    ...match,
    subject: findSubject(document, match.sentenceIndex, match.phrase),
  }));
  const isNamed = ({ subject, sentenceIndex }: SubjectMatch): boolean =>
    subject?.sentenceIndex === sentenceIndex;
  const namedMatchesByDate = keyBy(subjectMatches.filter(isNamed), 'phrase.date');
  return subjectMatches.filter((match) => {
    const namedSubject = namedMatchesByDate[match.phrase.date]?.subject;
    if (!match.subject || !namedSubject || isNamed(match)) return true;
    return areSynonyms(document, match.subject.mention, namedSubject.mention);
  });
}

function isConfirmed({ sentences }: FilingDocument, { phrase, sentenceIndex }: DateMatch): boolean {
  if (phrase.status !== 'expected') return phrase.status === 'stated';
  const context = sentences.slice(Math.max(0, sentenceIndex - 2), sentenceIndex + 1);
  return !phrase.isExtension && context.some(({ text }) => ACCEPTANCE.test(text));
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

function hasReviewEnded(
  { sentences }: FilingDocument,
  subject: OwnSubject,
  dateSentenceIndex: number,
  outcomes: OutcomeMatch[],
): boolean {
  const [previousText = ''] = subject.quote.split(sentences[dateSentenceIndex]?.text.trim() ?? '');
  if (DECISION.test(previousText) && !FURTHER_REVIEW.test(subject.quote)) return true;
  const nextSentence = sentences[dateSentenceIndex + 1];
  if (nextSentence?.continuesParagraph && APPROVAL.test(nextSentence.text)) return true;
  return outcomes.some(
    ({ statement, sentenceIndex }) =>
      inRange(sentenceIndex - dateSentenceIndex, OUTCOME_SENTENCE_COUNT) &&
      isSameMedicine(statement, subject),
  );
}

function isOfUnnamedOwnReview(document: FilingDocument, sentence: Sentence): boolean {
  return (
    readTopic(document, sentence.text) === 'none' &&
    getOwner(document, [sentence], []) !== 'unknown'
  );
}

function createDateStatement(
  subject: OwnSubject,
  { date, previousDate, isExtension, end }: DatePhrase,
  sentence: string,
): DateStatement {
  // What follows the date's own clause is often about another application.
  const tail = sentence.slice(end).replace(TRAILING_CLAUSE, '').trimEnd();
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
