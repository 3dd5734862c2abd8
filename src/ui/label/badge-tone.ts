import type { BadgeCategory } from '@/models/label/passage';

import type { Tone } from '../tokens';

const TONE_BY_CATEGORY: Partial<Record<BadgeCategory, Tone>> = {
  condition: 'brand',
  biomarker: 'brand',
  context: 'outline',
  approval: 'notice',
};

export function getBadgeTone(category: BadgeCategory): Tone {
  return TONE_BY_CATEGORY[category] ?? 'neutral';
}
