import { router } from 'expo-router';

import { replaceFilters } from '@/hooks/filter-store';

/** `name` is a condition's name as badges and indications give it, without its purpose. */
export function openCondition(name: string): void {
  router.push({ pathname: '/condition/[name]', params: { name } });
}

/** `name` is any record's spelling of the company. */
export function openCompany(name: string): void {
  router.push({ pathname: '/company/[name]', params: { name } });
}

/** `name` is any record's `ingredient`. Salts and regional names count as the same ingredient. */
export function openIngredient(name: string): void {
  router.push({ pathname: '/ingredient/[name]', params: { name } });
}

/** `name` is a target or a biomarker. */
export function openTargetSearch(name: string): void {
  replaceFilters('targets', { search: name });
  router.navigate('/targets');
}
