import { addDays, type CalendarDate } from '@/models/calendar-date';

import { getDateDigits } from '../stand-in/open-fda/search-parameter';

// Every product, company and number here is invented.

const REPORTING_DELAY_DAY_COUNT = 48;

const RECALL_EVENTS = [
  {
    firm: 'Halvern Medical Systems AB',
    classification: 'Class II',
    daysAgo: 9,
    reason: 'The bond between the tubing and the drip chamber may separate and leak.',
    products: [
      'Fluvenna Administration Set, 20 drops/mL, REF FA-2010',
      'Fluvenna Administration Set, 60 drops/mL, REF FA-6010',
      'Fluvenna Blood Administration Set with 200 micron filter, REF FB-2020',
    ],
  },
  {
    firm: 'Tessaline Diabetes Care, Inc.',
    classification: 'Class I',
    daysAgo: 9,
    reason: 'A software fault can stop insulin delivery without an alarm after a battery change.',
    products: ['Glycora Classic Insulin Pump, software versions 3.1 and 3.2'],
  },
  {
    firm: 'Quillon Diagnostics GmbH',
    classification: 'Class III',
    daysAgo: 16,
    reason: 'The carton states an expiry date one month earlier than the vials do.',
    products: ['Quillon HER2 Assay Wash Buffer, 500 mL'],
  },
  {
    firm: "O'Neil Ridge Orthopedics LLC",
    classification: 'Class II',
    daysAgo: 23,
    reason: 'Screws of two lengths were packed under each other’s labels.',
    products: ['Ossiquil Cervical Screw, 4.0 x 12 mm', 'Ossiquil Cervical Screw, 4.0 x 16 mm'],
  },
  {
    firm: 'Corvanta Cardiovascular, Inc.',
    classification: 'Class I',
    daysAgo: 30,
    reason: 'The tip may detach while the catheter is withdrawn.',
    products: ['Lumaris Aspiration Catheter, 6F, 135 cm'],
  },
  {
    firm: 'Nerivo Neurotechnology Ltd.',
    classification: 'Not Yet Classified',
    daysAgo: 37,
    reason: 'The charging cradle may overheat.',
    products: ['Vestiqa Charging Cradle, model VC-2'],
  },
];

/** Records of `device/enforcement`: one for each product of an event. */
export function createSampleRecallRecords(today: CalendarDate): object[] {
  return RECALL_EVENTS.flatMap((event, eventIndex) => {
    const reportDate = addDays(today, -event.daysAgo);
    return event.products.map((product, productIndex) => ({
      recall_number: `Z-${9090 - eventIndex * 10 - productIndex}-2027`,
      event_id: String(990001 + eventIndex),
      product_type: 'Devices',
      product_description: product,
      product_quantity: `${(eventIndex + 2) * 140 + productIndex * 35} units`,
      recalling_firm: event.firm,
      classification: event.classification,
      reason_for_recall: event.reason,
      distribution_pattern: 'US nationwide.',
      report_date: getDateDigits(reportDate),
      recall_initiation_date: getDateDigits(addDays(reportDate, -REPORTING_DELAY_DAY_COUNT)),
      openfda: {},
    }));
  });
}
