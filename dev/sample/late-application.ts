import { addDays, type CalendarDate } from '@/models/calendar-date';

/** The drug/drugsfda record that openFDA gains for the decision that the sample has as announced. */
export function createLumavexApplication(today: CalendarDate): object {
  return {
    application_number: 'NDA900777',
    sponsor_name: 'LARKHOLLOW PHARMA',
    submissions: [
      {
        submission_type: 'ORIG',
        submission_number: '1',
        submission_status: 'AP',
        submission_status_date: addDays(today, -1).replaceAll('-', ''),
        submission_class_code: 'TYPE 1',
      },
    ],
    products: [
      {
        product_number: '001',
        brand_name: 'LUMAVEX',
        active_ingredients: [{ name: 'TORLAXITINIB MESYLATE', strength: 'EQ 50MG BASE' }],
        dosage_form: 'CAPSULE',
        route: 'ORAL',
        marketing_status: 'Prescription',
      },
    ],
  };
}
