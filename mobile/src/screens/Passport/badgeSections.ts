import type { Badge, BadgeCode } from '@wayfinch/common';

export const BADGE_SECTIONS = ['milestones', 'categories', 'cities'] as const;
export type BadgeSection = (typeof BADGE_SECTIONS)[number];

const sectionsByCode: Record<BadgeCode, BadgeSection> = {
  firstStamp: 'milestones',
  explorer: 'milestones',
  globetrotter: 'milestones',
  monuments: 'categories',
  museums: 'categories',
  nature: 'categories',
  food: 'categories',
  viewpoints: 'categories',
  city: 'cities',
};

export function selectSectionBadges(badges: Badge[], section: BadgeSection): Badge[] {
  return badges.filter((badge) => sectionsByCode[badge.code] === section);
}
