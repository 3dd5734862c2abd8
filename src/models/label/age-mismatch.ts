import type { TextAges } from './age-limit';

export function findAgeMismatch(
  tableAges: TextAges,
  labelAges: TextAges[],
  mayHaveOtherPresentations: boolean,
): { tableWording: string; labelWording: string } | null {
  return null;
}
