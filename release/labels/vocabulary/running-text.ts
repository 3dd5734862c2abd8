/** Names that keep their capital inside a sentence. A possessive ("Crohn's") needs no entry. */
const PROPER_NAMES = new Set(
  `African Alagille Alexander Allan Alport Angelman Bardet Barth Becker Burkitt Campylobacter Chagas
   Candida Chlamydia Mycoplasma Plasmodium Pseudomonas Staphylococcus Streptococcus
   Clostridioides Demodex Diamond Dravet Duchenne Ebola Erdheim Fabry Fanconi Gaucher Gram Guillain
   Haemophilus Helicobacter Hodgkin Hurler Hutchinson Japanese Kawasaki Krabbe Lambert Langerhans
   Lassa Lennox Lyme Menkes Merkel Muckle Mycobacterium Neisseria Niemann Noonan Philadelphia Pompe
   Pneumocystis Prader Rett Rocky Sézary Smith Stargardt Stevens Takayasu Turner Wiskott Wolff
   Zellweger Zika Zollinger`.split(/\s+/),
);

/** `label` as it is written after another word: "in chronic hepatitis C", "in Fabry disease". */
export function toRunningText(label: string): string {
  const word = /^(?:[A-ZÀ-Þ][a-zß-ÿ]+|[A-Z]{8,})(?![A-Za-zÀ-ω'])/.exec(label)?.[0];
  return word && !PROPER_NAMES.has(word) ? word.toLowerCase() + label.slice(word.length) : label;
}

/** "Unresectable" and "Metastatic" give "Unresectable or metastatic". */
export function joinLabels(first: string, separator: string, second: string): string {
  if (first === second) return first;
  return `${first}${separator.replace(/^(?:, )?(?=\w)/, ' ').replace(';', ',')} ${toRunningText(second)}`;
}

/** "Adults, adolescents and children". `Intl.ListFormat` would take 20 ms to load its locale. */
export function formatList(items: { label: string }[]): string {
  const labels = items.map(({ label }, index) => (index > 0 ? toRunningText(label) : label));
  return [...labels.slice(0, -2), labels.slice(-2).join(' and ')].join(', ');
}
