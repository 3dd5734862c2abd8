/** Letters, digits, comparison signs, and the signs inside a number: "2.5" is not "25". */
const SIGNIFICANT_CHARACTERS = /[\p{L}\p{N}<>≤≥]+|(?<=\d)[./-](?=\d)/gu;

/** Equal for texts that differ only in case, spacing and symbols. */
export function getWordingKey(text: string): string {
  const normalisedText = text
    .replace(/[™℠º]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/> ?\/?=|[⩾≧]/g, '≥')
    .replace(/< ?\/?=|[⩽≦]/g, '≤')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/(?<=\d) *([/-]) *(?=\d)/g, '$1');
  return normalisedText.match(SIGNIFICANT_CHARACTERS)?.join('') ?? '';
}
