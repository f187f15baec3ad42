import type { BadgeCode } from '@wayfinch/common';
import { categoryIllustrations, type IllustrationName } from '../../config/illustrations';

export const badgeIllustrations: Record<BadgeCode, IllustrationName> = {
  firstStamp: 'medal',
  explorer: 'compass',
  globetrotter: 'globe',
  monuments: categoryIllustrations.monument,
  museums: categoryIllustrations.museum,
  nature: categoryIllustrations.nature,
  food: categoryIllustrations.food,
  viewpoints: categoryIllustrations.viewpoint,
  city: 'neighborhood',
};
