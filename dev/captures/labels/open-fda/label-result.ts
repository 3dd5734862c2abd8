import capitalize from 'lodash/capitalize';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { parseCalendarDate, type CalendarDate } from '@/models/calendar-date';

import { usLabelRowSchema, type UsLabelRow } from '@release/sources/labels/label-rows';
import { readBoxedWarning } from './boxed-warning';
import { readUsDosing } from './dosing';
import { cleanText, joinEntries, readIndications } from './section-text';

const textsSchema = z.array(z.string()).default([]);

const labelResultSchema = z.object({
  set_id: z.string(),
  effective_time: z.string(),
  boxed_warning: textsSchema,
  indications_and_usage: textsSchema,
  dosage_and_administration: textsSchema,
  dosage_and_administration_table: textsSchema,
  dosage_forms_and_strengths: textsSchema,
  mechanism_of_action: textsSchema,
  openfda: z.object({
    application_number: textsSchema,
    brand_name: textsSchema,
    manufacturer_name: textsSchema,
    // Documented as a string, and sent as a boolean.
    is_original_packager: z.array(z.coerce.string()).default([]),
    pharm_class_epc: textsSchema,
    pharm_class_moa: textsSchema,
  }),
});

const FORM_NOUN =
  'tablets?|capsules?|injection|solution|suspension|emulsion|powder|granules|pellets|film|cream|gel|ointment|foam|lotion|spray|aerosol|implant|system|insert';
const FORM_QUALIFIER =
  'for|oral|orally|disintegrating|chewable|sublingual|buccal|injectable|(?:extended|delayed)[- ]release|topical|ophthalmic|otic|nasal|inhalation|transdermal|vaginal|intravenous|subcutaneous|intravitreal';
/** Section 3 opens each dose form with its name and a colon: "Tablets for oral suspension: 5 mg". */
const FORM_LEAD_IN = new RegExp(
  String.raw`\b(?:(?:${FORM_NOUN}) (?=for (?!injection)))?(?:(?:${FORM_QUALIFIER}) )*(?:${FORM_NOUN})(?= ?:)`,
  'gi',
);

function readForm(text: string): string | null {
  const forms = (text.match(FORM_LEAD_IN) ?? [])
    .filter((form) => /^[A-Z]/.test(form))
    .map(capitalize);
  return uniqBy(forms, (form) => form.replace(/s\b/g, '')).join(', ') || null;
}

/** Reads one result of openFDA's drug/label. Null for a label without indications. */
export function parseLabelResult(result: unknown, retrievedDate: CalendarDate): UsLabelRow | null {
  const { openfda, ...label } = labelResultSchema.parse(result);
  const indicationText = readIndications(label.indications_and_usage, openfda.brand_name);
  if (indicationText === '') return null;
  return usLabelRowSchema.parse({
    setId: label.set_id,
    applicationNumbers: openfda.application_number,
    brandNames: openfda.brand_name,
    labeler: openfda.manufacturer_name[0] ?? null,
    isRepackaged: !openfda.is_original_packager.includes('true'),
    effectiveDate: parseCalendarDate(label.effective_time, 'YYYYMMDD'),
    retrievedDate,
    form: readForm(joinEntries(label.dosage_forms_and_strengths)),
    boxedWarning: readBoxedWarning(label.boxed_warning),
    indicationText,
    dosing: readUsDosing(
      joinEntries(label.dosage_and_administration),
      label.dosage_and_administration_table,
      openfda.brand_name,
    ),
    mechanismText: cleanText(joinEntries(label.mechanism_of_action)) || null,
    pharmacologicClasses: [...openfda.pharm_class_epc, ...openfda.pharm_class_moa],
  });
}

export function describeLabelResult(result: unknown, index: number): string {
  const setId = labelResultSchema.pick({ set_id: true }).safeParse(result).data?.set_id;
  return `Label ${setId ?? index + 1}`;
}
