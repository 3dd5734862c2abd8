import inRange from 'lodash/inRange';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { countDaysBetween } from '@/models/calendar-date';

import { getLead } from './claims';
import { REVIEW_EXTENSION, type DatePhrase } from './date-phrases';
import { announcesDelay, isDelayed } from './delays';
import { isExtensionOf } from './extension';
import { createFilingDocument, type FilingDocument, type FilingText } from './filing-document';
import type { Sentence } from './filing-text';
import { isSameMedicine } from './mentions';
import { findOutcomePhrase, type OutcomePhrase } from './outcome-phrases';
import { getOwner, readOwnSubject, type OwnSubject } from './ownership';
import { startsParagraph } from './sentence-roles';
import {
  createEmptyStatements,
  type DateStatement,
  type FilingStatements,
  type OutcomeStatement,
} from './statement';
import { findSubject, type Match, type Subject } from './subject';
import { areSynonyms } from './synonyms';
import { readSentenceTopic } from './topic';

type DateMatch = Match<DatePhrase> & { subject?: Subject | null };
type OutcomeMatch = Match<OutcomePhrase> & { statement: OutcomeStatement };

/** A standard review ends twelve months after the submission. */
const MAX_DAYS_AHEAD = 370;
/** Within this many sentences of a review's date, a report states how the review ended. */
const MAX_OUTCOME_DISTANCE = 8;

const ACCEPTANCE =
  /(?:currently|remains) under (?:\S+ )?review|FDA has filed|(?<!\b(?:if|be|is|once|not|not yet) )\b(?:accepted|accepts|announced (?:\S+ ){0,2}acceptance|granted (?:\S+ ){0,3}priority review)\b/i;
/** FDA's own data dates an approval, so this only shows that a stated date is no longer due. */
const APPROVAL = /\bFDA (?:has )?approved (?:the|this|our|its) (?:\w+ ){0,3}s?(?:NDA|BLA|appl)/i;
const DECISION = /\bFDA\W* (?:has )?approved\b|\b(?:received|issued) a complete response/i;
const FURTHER_REVIEW = /\b(?:accept|resubmi|submitted|sNDA|sBLA|supplement|under review)/i;
const TRAILING_CLAUSE = /^\)?,? for(?: \S+){1,5}/;
const SUPPLEMENT =
  /\bs(?:NDA|BLA)|\b[Ss]upplement(?:al (?:N|B|new|bio|app)|\b)|[Ll]abel [Ee]xpansion/;
const ORIGINAL_APPLICATION = /\b(?:NDA|BLA|new drug application|biologics license application)/i;

/** What a filing says of the filer's and its partners' reviews. In doubt it says nothing. */
export function readFiling(filing: FilingText): FilingStatements {
  const document = createFilingDocument(filing);
  const statements = createEmptyStatements();
  const outcomes = findOutcomes(document);
  for (const { phrase, statement } of outcomes) {
    const listName = phrase.outcome === 'withdrawn' ? 'withdrawals' : 'completeResponses';
    statements[listName].push(statement);
  }

  const dates = findDueDates(document);
  const newDates = dates.flatMap(({ phrase }) => (phrase.isExtension ? phrase.date : []));
  for (const match of addSubjects(document, dates)) {
    const { phrase, sentence } = match;
    const subject = match.subject && readOwnSubject(document, sentence, match.subject);
    if (subject) {
      const hasEnded = outcomes
        .filter(({ statement }) => isSameMedicine(statement, subject))
        .some((outcome) => inRange(outcome.sentence.index - sentence.index, MAX_OUTCOME_DISTANCE));
      if (!newDates.includes(phrase.date) && isDelayed(document, sentence, subject)) continue;
      if (hasEnded || isBesideDecision(document, sentence, subject)) continue;
      statements.dates.push(createDateStatement(subject, match));
    } else if (phrase.isExtension && readSentenceTopic(document, sentence.text) === 'none') {
      if (getOwner(document, [sentence], []) === 'unknown') continue;
      const { date, previousDate } = phrase;
      statements.unnamedExtensions.push({ date, previousDate, quote: sentence.text.trim() });
    }
  }
  return statements;
}

function findOutcomes(document: FilingDocument): OutcomeMatch[] {
  return document.sentences.flatMap((sentence) => {
    const phrase = findOutcomePhrase(sentence, document.filedDate);
    const anySubject = phrase && findSubject(document, { sentence, phrase });
    const subject = anySubject && readOwnSubject(document, sentence, anySubject);
    if (!phrase || !subject) return [];
    const { latestDate } = phrase;
    const applicationType = readApplicationType(sentence.text.slice(0, phrase.end));
    const statement = { names: subject.names, quote: subject.quote, latestDate, applicationType };
    return { phrase, sentence, statement };
  });
}

/** A report recounts a whole review, so an extension anywhere in it supersedes the first date. */
function findDueDates(document: FilingDocument): DateMatch[] {
  const matches = document.sentences.flatMap((sentence) =>
    document.findDatePhrases(sentence.text).map((phrase) => ({ phrase, sentence })),
  );
  const extensions = uniqBy(
    matches.map(({ phrase }) => phrase).filter((phrase) => phrase.isExtension),
    ({ previousDate, date }) => `${previousDate} ${date}`,
  );
  return matches.filter(({ phrase, sentence }) => {
    const daysAhead = countDaysBetween(document.filedDate, phrase.date);
    if (phrase.status === 'invalid' || daysAhead <= 0 || daysAhead > MAX_DAYS_AHEAD) return false;
    if (extensions.some((extension) => isExtensionOf(extension, phrase.date))) return false;
    const next = document.getSentence(sentence.index + 1);
    const hasNextOutcome = findOutcomePhrase(next, document.filedDate) !== null;
    if (hasNextOutcome && !document.hasMention(next.text)) return false;
    if (phrase.isExtension) return phrase.status === 'stated';
    const context = document.sentences.slice(Math.max(0, sentence.index - 2), sentence.index + 1);
    const isFirm = phrase.status === 'stated' || context.some(({ text }) => ACCEPTANCE.test(text));
    return isFirm && !isFollowedByMove(document, { phrase, sentence });
  });
}

/** Of two medicines for one date, that of the date's own sentence or of an application overrules the other. */
function addSubjects(document: FilingDocument, dates: DateMatch[]): DateMatch[] {
  const matches = dates.map(({ phrase, sentence }) => {
    const subject = findSubject(document, { sentence, phrase });
    const rank =
      subject?.sentence === sentence ? 2 : Number(subject?.mention.isApplicationSubject ?? 0);
    return { phrase, sentence, subject, rank };
  });
  const bestMatchesByDate = keyBy(sortBy(matches, 'rank'), 'phrase.date');
  return matches.filter(({ phrase, subject, rank }) => {
    const best = bestMatchesByDate[phrase.date];
    if (!subject || !best?.subject || rank === best.rank) return true;
    return areSynonyms(document, subject.mention, best.subject.mention);
  });
}

/** The rest of its sentence or the next may move a date by any interval, or without giving the new one. */
function isFollowedByMove(document: FilingDocument, { phrase, sentence }: DateMatch): boolean {
  const next = document.getSentence(sentence.index + 1);
  const nextText = startsParagraph(next) ? '' : next.text;
  const ownPhrases = document.findDatePhrases(sentence.text);
  const extension = ownPhrases.find((other) => other.isExtension && other.end > phrase.end);
  const laterPhrase = extension ?? document.findDatePhrases(nextText)[0];
  if (laterPhrase) return laterPhrase.isExtension && laterPhrase.date !== phrase.date;
  return REVIEW_EXTENSION.test(nextText) || announcesDelay(nextText);
}

/** Beside an approval or a complete response, a date is still due only if it is of a further review. */
function isBesideDecision(document: FilingDocument, dated: Sentence, subject: OwnSubject): boolean {
  const [previousText = ''] = subject.quote.split(dated.text.trim());
  if (DECISION.test(previousText) && !FURTHER_REVIEW.test(subject.quote)) return true;
  const next = document.getSentence(dated.index + 1);
  if (!startsParagraph(next) && APPROVAL.test(next.text)) return true;
  const decided = [getLead(document), next.text].flatMap((text) => text.split(DECISION)[1] ?? []);
  return !SUPPLEMENT.test(subject.quote) && document.hasMention(decided.join(' '), subject);
}

function createDateStatement(subject: OwnSubject, { phrase, sentence }: DateMatch): DateStatement {
  const { date, previousDate, isExtension } = phrase;
  // What follows the date's own clause is often about another application.
  const tail = sentence.text.slice(phrase.end).replace(TRAILING_CLAUSE, '').trimEnd();
  const clause = subject.quote.slice(0, subject.quote.length - tail.length);
  // The "new" date of a resubmission starts another review.
  const isAcceptance =
    /\b(?:accept|resubmi)/i.test(clause) && !previousDate && !REVIEW_EXTENSION.test(clause);
  const extension = isExtension ? 'extension' : null;
  const news = isAcceptance ? 'acceptance' : extension;
  return { ...subject, date, previousDate, news, applicationType: readApplicationType(clause) };
}

function readApplicationType(clause: string): DateStatement['applicationType'] {
  if (SUPPLEMENT.test(clause)) return 'supplement';
  return ORIGINAL_APPLICATION.test(clause) ? 'original' : null;
}
