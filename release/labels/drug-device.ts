const DEVICE_FORMS = [
  String.raw`pre\W{0,2}filled`,
  'pens?',
  String.raw`(?:auto\W?)?injectors?`,
  'inhaler',
  'inhalation (?:powder|solution)',
  'pressurised inhalation',
  'implant',
  'transdermal (?:patch(?:es)?|system)',
  'nasal (?:spray|powder)',
];
const DEVICE_FORM_PATTERN = new RegExp(String.raw`\b(?:${DEVICE_FORMS.join('|')})\b`, 'i');

/** Whether any of a medicine's dose forms includes a device. Null when that is unknown. */
export function detectDrugDevice(forms: (string | null)[]): boolean | null {
  if (forms.some((form) => form !== null && DEVICE_FORM_PATTERN.test(form))) return true;
  return forms.length === 0 || forms.includes(null) ? null : false;
}
