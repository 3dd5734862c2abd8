import { router } from 'expo-router';

import { replaceFilters } from '@/hooks/filter-store';
import { DEFAULT_FILTERS } from '@/models/list-filters';
import { regionSchema } from '@/models/region';
import type { ConditionFilters } from '@/models/search/condition-use';

export type ConditionLinkParams = {
  name: string;
  region?: string;
  children?: string;
  biomarker?: string;
};

/** `name` is a condition's name as badges and indications give it, without its purpose. */
export function openCondition(name: string): void {
  openFilteredCondition({ ...DEFAULT_FILTERS.condition, name });
}

export function openFilteredCondition(filters: ConditionFilters): void {
  const { name, region, includesChildren, biomarker } = filters;
  const params: ConditionLinkParams = {
    name,
    ...(region && { region }),
    ...(includesChildren && { children: 'true' }),
    ...(biomarker && { biomarker }),
  };
  router.push({ pathname: '/condition/[name]', params });
}

export function parseConditionLink(params: ConditionLinkParams): ConditionFilters {
  return {
    name: params.name,
    region: regionSchema.safeParse(params.region).data ?? null,
    includesChildren: params.children === 'true',
    biomarker: params.biomarker || null,
  };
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
