const FORMER_NAMES = /\(\s*previously(?: known as)?:?\s+([^)]*)/i;
const NAME_REMARK = /\s*\(\s*(?:previously|in \w+:).*$/i;

/** Without EMA's remarks: "(previously Alpha)" and "(in Italy: Alpha)". */
export function getCurrentName(name: string): string {
  return name.replace(NAME_REMARK, '');
}

export function getFormerNames(name: string): string[] {
  return FORMER_NAMES.exec(name)?.[1]?.split(/, | and /) ?? [];
}
