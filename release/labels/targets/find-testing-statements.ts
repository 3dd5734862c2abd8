import uniqBy from 'lodash/uniqBy';

import type { TestingStatement } from '@/models/molecular/molecular-profile';

import type { RecordLabel } from '../record-label';
import { getIndicationSection, EU_DOSING_SECTION } from './label-sections';
import { splitSentences } from './sentences';

const TEST =
  /\b(?:test(?:s|ed|ing)?|assay|IVD|validated|detection|screening|genotyp(?:ed|ing)|status)\b/i;
const INSTRUCTION = /\b(?:should|must|requir\w+|mandatory|necessary|recommended|needs?)\b/;
const MOLECULAR_WORD =
  'mutations?|alterations?|gene(?:tic)?|genomic|genotyped|allele|(?:over)?expression|positivity|IVD';
const MOLECULAR_NAME =
  'ALK|ROS1|HER2|PD.L1|[gs]?BRCA\\d?|HRD|[KN]?RAS|[EF]GFR|[dp]?MMR|MSI|MRD|AFP|AAV\\d';
const MOLECULAR_SUBJECT = new RegExp(`\\b(?:${MOLECULAR_WORD}|${MOLECULAR_NAME})\\b`);
/** These tests follow a treatment; they do not select patients for it. */
const MONITORING = /\b(?:monitor\w*|transcript levels|molecular response|counselling)\b/i;

/** The sentences in which an EU label says how patients are to be tested, verbatim. */
export function findTestingStatements(label: RecordLabel): TestingStatement[] {
  if (label.region !== 'EU') return [];
  const statements = label.presentations.flatMap(({ indicationText, dosing }) => [
    ...findStatements(indicationText, getIndicationSection(label)),
    ...dosing.flatMap((block) =>
      block.kind === 'text' ? findStatements(block.text, EU_DOSING_SECTION) : [],
    ),
  ]);
  return uniqBy(statements, 'text');
}

function findStatements(sectionText: string, sourceSection: string): TestingStatement[] {
  if (!TEST.test(sectionText)) return [];
  return splitSentences(sectionText)
    .filter(isTestingSentence)
    .map((text) => ({ text, sourceSection }));
}

function isTestingSentence(sentence: string): boolean {
  return (
    [TEST, INSTRUCTION, MOLECULAR_SUBJECT].every((pattern) => pattern.test(sentence)) &&
    !MONITORING.test(sentence)
  );
}
