import { defineTerm, type Term } from './term';

const LIFESTYLE = '(?:diet|exercise|lifestyle)';

/** The one badge that the description of an earlier treatment gives. A diet is no such treatment. */
export const PREVIOUSLY_TREATED_TERM: Term = {
  ...defineTerm(
    'Previously treated',
    `previously received, previously been treated, received prior, received a prior,
   received previous, after prior, following prior, after previous, one prior, two prior,
   three prior, four prior, 1 prior, 2 prior, 3 prior, 4 prior, or more prior, prior therapy,
   prior treatment, prior line, prior systemic therapy, prior chemotherapy, or more lines of,
   at least one line of, at least two lines of, after failure of, have failed, has failed,
   progressed on, progressed after, progressed during, progressed following, progressing on,
   progressing after, progression on, progression after, progression during, progression following,
   progressed on or after, progressed on or following, progressed during or after,
   progressed during or following, progression on or after, progression on or following,
   progression during or after, progression during or following, progressing on or after,
   inadequate response, responded inadequately, insufficient response, lost response,
   loss of response, refractory to`,
  ),
  requiredContext: `(?<!${LIFESTYLE} ha\\w+ failed)(?! (?:to )?${LIFESTYLE})`,
};

/** Intolerance alone may be foreseen. As the alternative to a failure, it follows a treatment too. */
export const INTOLERANCE_TERM: Term = {
  ...defineTerm('intolerant to', 'intolerant of, intolerance to'),
  meaning: PREVIOUSLY_TREATED_TERM.label,
  requiredContext: '(?<=(?:respon|refractory|fail|progress)[^.;]{0,60} or [\\w\\s]{0,40})',
};

// Outside oncology, "adjuvant" means no more than "add-on".
const CANCER = '(?:cancer|oma\\b|tumou?r|resect|neoadjuvant|NSCLC|RCC|GIST|[ET]N?BC)';

export const LINE_TERMS: Term[] = [
  { label: 'First line', synonyms: ['1st line', 'front-line', 'frontline'] },
  { label: 'Second line', synonyms: ['2nd line'] },
  { label: 'Third line', synonyms: ['3rd line'] },
  { label: 'First or second line', synonyms: ['first and second line'] },
  { label: 'Second or third line', synonyms: ['second and third line'] },
  {
    label: 'Initial therapy',
    requiredContext: '(?<=as initial therapy)',
  },
  { label: 'Emergency', requiredContext: ' (?:treatment|management|therapy)' },
  { label: 'Newly diagnosed' },
  { label: 'Previously untreated', synonyms: ['treatment-naive', 'untreated'] },
  // As an adjective, it opens no description of the earlier treatment.
  {
    label: 'Previously treated',
    requiredContext:
      '(?<!previously.{1,3}treated)|(?<=(?:with|of|in|for|and|or) previously.{1,3}treated)(?! (?:with|for|by)\\b)',
    synonyms: ['pretreated', 'pre-treated', 'treatment-experienced'],
  },
  { label: 'Neoadjuvant', synonyms: ['neo-adjuvant'] },
  { label: 'Adjuvant', requiredContext: `[^]{0,250}?${CANCER}|(?<=${CANCER}[^]{0,250}?)` },
  {
    label: 'Induction',
    requiredContext:
      ' (?:treatment|therapy|chemotherapy|of remission|and (?:remission )?(?:maintenance|consolidation))',
  },
  { label: 'remission induction', meaning: 'Induction' },
  { label: 'Consolidation', synonyms: ['remission consolidation'] },
  {
    label: 'Maintenance',
    requiredContext: ',? (?!dialysis)(?:\\w+ )?(?:treatment|therapy|monotherapy|of remission)',
  },
];
