import { getIngredientKey } from '../ingredient';

export function getSubstanceKey(ingredient: string): string {
  return getIngredientKey(ingredient);
}
