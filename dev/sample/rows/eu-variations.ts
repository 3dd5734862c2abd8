import { addDays, type CalendarDate } from '@/models/calendar-date';
import { getEuRecordKey } from '@/models/eu/ema-medicine';
import { readOpinionSummary } from '@release/sources/eu/opinion-page';
import type { OpinionPage } from '@release/sources/eu/opinion-pages';
import type { Variation } from '@release/sources/eu/post-authorisation';

import { getProductNumber, getSampleUrl } from './identifiers';

interface SampleVariation {
  serialNumber: number;
  name: string;
  daysAgo: number;
  /** Defaults to `positive`. */
  outcome?: Variation['outcome'];
  isWithdrawn?: boolean;
  decidedDaysAgo?: number;
  /** Completes "The CHMP adopted … as follows:". */
  change?: string;
  /** With EMA's marks. */
  wordingHtml?: string;
}

const SAMPLE_VARIATIONS: SampleVariation[] = [
  {
    serialNumber: 502,
    name: 'Artivane',
    daysAgo: 34,
    decidedDaysAgo: 3,
    change: 'a new indication',
    wordingHtml:
      'Artivane is indicated in adults for the treatment of:<ul><li><b>moderate to severe plaque psoriasis.</b></li></ul>',
  },
  {
    serialNumber: 504,
    name: 'Psoralta',
    daysAgo: 2,
    change: 'a new indication',
    wordingHtml:
      'Psoralta is indicated to treat adults who have active psoriatic arthritis, except those with active tuberculosis.',
  },
  {
    serialNumber: 505,
    name: 'Eosivant',
    daysAgo: 30,
    change: 'an extension to the existing indication',
    wordingHtml:
      'Eosivant is indicated as add-on maintenance treatment of severe asthma in patients aged <s>6</s> <b>2</b> years and older.',
  },
  {
    serialNumber: 505,
    name: 'Eosivant',
    daysAgo: 310,
    outcome: null,
  },
  {
    serialNumber: 502,
    name: 'Artivane',
    daysAgo: 62,
    decidedDaysAgo: 40,
    change: 'a change to an existing indication',
    wordingHtml:
      'Artivane is indicated in adults for the treatment of:<ul><li><b>moderately to</b> severely active Crohn’s disease.</li></ul>',
  },
  { serialNumber: 504, name: 'Psoralta', daysAgo: 58, outcome: 'negative' },
  { serialNumber: 505, name: 'Eosivant', daysAgo: 5, outcome: null, isWithdrawn: true },
];

export function createVariations(today: CalendarDate): Variation[] {
  return SAMPLE_VARIATIONS.map((variation) => createVariation(variation, today));
}

export function createOpinionPages(today: CalendarDate): OpinionPage[] {
  return SAMPLE_VARIATIONS.filter(({ change }) => change).map((variation) => ({
    ...createVariation(variation, today),
    ...readOpinionSummary(
      `<p>The CHMP adopted ${variation.change} as follows:</p>${variation.wordingHtml}`,
    ),
    readDate: today,
  }));
}

export function listDecisionDates(serialNumber: number, today: CalendarDate): CalendarDate[] {
  return SAMPLE_VARIATIONS.filter((variation) => variation.serialNumber === serialNumber)
    .flatMap(({ decidedDaysAgo }) => (decidedDaysAgo ? addDays(today, -decidedDaysAgo) : []))
    .sort();
}

function createVariation(
  { serialNumber, name, daysAgo, outcome = 'positive', isWithdrawn = false }: SampleVariation,
  today: CalendarDate,
): Variation {
  const date = addDays(today, -daysAgo);
  return {
    recordKey: getEuRecordKey(getProductNumber(serialNumber)),
    name,
    isWithdrawn,
    outcome,
    date,
    publishedDate: date,
    url: getSampleUrl('variation', `${name} ${daysAgo}`),
  };
}
