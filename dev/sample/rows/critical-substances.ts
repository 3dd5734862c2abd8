import { addDays, type CalendarDate } from '@/models/calendar-date';
import type { CriticalSubstance } from '@/models/critical-entry';

const INCLUDED_DAYS_AGO = 360;

/** ATC code, substance and route, by group. The last two digits of each code are invented. */
const SUBSTANCES_BY_GROUP: Record<string, [string, string, string][]> = {
  'B01A - Antithrombotic agents': [
    ['B01AB91', 'Dorvaparin', 'subcutaneous use'],
    ['B01AF91', 'Velaroxaban', 'oral use'],
  ],
  'C01B - Antiarrhythmics': [['C01BD91', 'Selvodarone', 'intravenous use, oral use']],
  'H02A - Corticosteroids for systemic use': [['H02AB91', 'Halvenisolone', 'oral use']],
  'J01D - Other beta-lactam antibacterials': [
    ['J01DH91', 'Tarvapenem', 'intravenous use'],
    ['J01DI91', 'Cefnoradol, ulbactam', 'intravenous use'],
  ],
  'J02A - Antimycotics for systemic use': [['J02AX91', 'Tolvafungin', 'intravenous use']],
  'L04A - Immunosuppressants': [['L04AB91', 'Corlimumab', 'subcutaneous use']],
  'N01B - Local anaesthetics': [['N01BB91', 'Orvivacaine', 'epidural use, perineural use']],
  'N03A - Antiepileptics': [['N03AX91', 'Sulvaracetam', 'intravenous use']],
};

export function createCriticalSubstances(today: CalendarDate): CriticalSubstance[] {
  const inclusionDate = addDays(today, -INCLUDED_DAYS_AGO);
  return Object.entries(SUBSTANCES_BY_GROUP).flatMap(([groupHeading, substances]) =>
    substances.map(([atcCode, substance, route]) => ({
      atcCode,
      substance,
      route,
      groupHeading,
      inclusionDate,
    })),
  );
}
