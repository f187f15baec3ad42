import type {
  AccommodationType,
  CalendarDate,
  PlaceCategory,
  PlaceType,
  SponsorshipEvent,
} from '@wayfinch/common';
import type { Generated } from 'kysely';

interface SponsoredItemColumns {
  id: string;
  destinationId: string | null;
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
  /** The index in the operator's file. */
  position: number;
  /** False once the item has left the operator's file. */
  isActive: boolean;
}

export interface SponsorshipTables {
  partners: SponsoredItemColumns & {
    name: string;
    accommodationType: AccommodationType;
    urlTemplate: string;
  };
  ads: SponsoredItemColumns & {
    advertiserName: string;
    title: string;
    url: string;
    illustration: PlaceType | null;
    category: PlaceCategory | null;
    /** Set by moderation. */
    isHidden: Generated<boolean>;
  };
  hiddenAds: { userId: string; adId: string };
  sponsorshipEventCounts: SponsorshipEvent & { date: CalendarDate; eventCount: number };
}
