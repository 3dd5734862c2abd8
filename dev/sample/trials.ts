import { addDays, type CalendarDate } from '@/models/calendar-date';

// Every trial, intervention, sponsor and number here is invented.

const MONTH_LENGTH = 'YYYY-MM'.length;

const PROGRAMMES = [
  ['Trelzotamab', 'Relapsed B-Cell ALL', 'Quorvane Oncology'],
  ['Velmatinib', 'HER2+ Breast Cancer', 'Quorvane Oncology'],
  ['Glycora Loop Insulin Pump', 'Type 1 Diabetes', 'Tessaline Diabetes Care, Inc.'],
  ['Ostravistine', "Ménière's Disease", "O'Neil Ridge Research Institute"],
  ['Dalvorenone', 'Chronic Kidney Disease', 'Halvern Therapeutics AB'],
  ['Mirzakimab', 'Ulcerative Colitis', 'Selvarra Biologics'],
  ['Pexolimast', 'Idiopathic Pulmonary Fibrosis', 'Selvarra Biologics'],
] as const;

/** Each programme has one study of each design. Days count from today. */
const DESIGNS = [
  {
    title: 'A Phase 3 Study',
    phases: ['PHASE3'],
    status: 'RECRUITING',
    startDay: -210,
    completionDay: 540,
  },
  {
    title: 'Long-Term Safety',
    phases: ['PHASE4'],
    status: 'NOT_YET_RECRUITING',
    startDay: 45,
    completionDay: 1_200,
  },
  {
    title: 'An Adaptive Trial',
    phases: ['PHASE2', 'PHASE3'],
    status: 'COMPLETED',
    startDay: -1_100,
    completionDay: -260,
  },
  {
    title: 'An Open-Label Extension Study',
    phases: ['PHASE3'],
    status: 'ACTIVE_NOT_RECRUITING',
    startDay: -480,
    completionDay: 180,
  },
  {
    title: 'A First-in-Human Study',
    phases: ['PHASE1'],
    status: 'COMPLETED',
    startDay: -1_900,
    completionDay: -1_400,
  },
];

/** Studies in the registry's wire format, phase 1 studies included, which the app must not list. */
export function createSampleStudies(today: CalendarDate): object[] {
  return PROGRAMMES.flatMap(([intervention, condition, sponsor], programmeIndex) =>
    DESIGNS.map(({ title, phases, status, startDay, completionDay }, designIndex) => {
      // The rotation mixes programmes and designs in a list that is sorted by update.
      const weeksAgo = (programmeIndex + designIndex) % DESIGNS.length;
      const updateDate = addDays(today, -(1 + programmeIndex + weeksAgo * 7));
      return {
        protocolSection: {
          identificationModule: {
            nctId: `NCT${99000011 + programmeIndex * 10 + designIndex}`,
            briefTitle: `${title} of ${intervention} in ${condition}`,
          },
          statusModule: {
            overallStatus: status,
            startDateStruct: { date: addDays(today, startDay), type: getDateType(startDay) },
            primaryCompletionDateStruct: {
              date: addDays(today, completionDay).slice(0, MONTH_LENGTH),
              type: getDateType(completionDay),
            },
            lastUpdatePostDateStruct: { date: updateDate, type: 'ACTUAL' },
          },
          sponsorCollaboratorsModule: { leadSponsor: { name: sponsor } },
          conditionsModule: { conditions: [condition] },
          designModule: { phases },
          armsInterventionsModule: {
            interventions: [{ name: intervention }, { name: 'Standard of care' }],
          },
        },
      };
    }),
  );
}

function getDateType(daysFromToday: number): string {
  return daysFromToday > 0 ? 'ESTIMATED' : 'ACTUAL';
}
