import {
  computeDistanceM,
  getUtcDate,
  type BookingLink,
  type CalendarDate,
  type Coordinates,
} from '@wayfinch/common';
import type { Dependencies } from '../../dependencies.ts';
import { listRunningPartners } from '../../models/sponsorship.model.ts';
import { fillUrlTemplate } from '../../sponsorship/urlTemplate.ts';

const MAX_BOOKING_LINK_COUNT = 4;
const DEFAULT_GUEST_COUNT = 2;
const WALKING_DISTANCE_M = 1200;

interface StayArea extends Coordinates {
  name: string;
}

export interface Stay {
  /** Null for a destination outside the catalog. */
  destinationId: string | null;
  destinationName: string;
  stayAreas: StayArea[];
  stops: Coordinates[];
  checkInDate: CalendarDate | null;
  checkOutDate: CalendarDate | null;
  guestCount: number | null;
}

function rankStayAreas({ stayAreas, stops }: Stay): { name: string; nearbyStopCount: number }[] {
  return stayAreas
    .map((area) => ({
      name: area.name,
      nearbyStopCount: stops.filter((stop) => computeDistanceM(area, stop) <= WALKING_DISTANCE_M)
        .length,
    }))
    .sort((first, second) => second.nearbyStopCount - first.nearbyStopCount);
}

/** Returns one link per partner, each for the next area in order of closeness to the stops. */
export async function listBookingLinks(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  stay: Stay,
): Promise<BookingLink[]> {
  const partners = await listRunningPartners(database, {
    date: getUtcDate(clock.now()),
    destinationId: stay.destinationId,
    limit: MAX_BOOKING_LINK_COUNT,
  });
  const areas = rankStayAreas(stay).filter((area) => area.nearbyStopCount > 0);

  return partners.map((partner, index) => {
    const area = areas[index % areas.length];
    return {
      partnerId: partner.id,
      partnerName: partner.name,
      accommodationType: partner.accommodationType,
      areaName: area?.name ?? stay.destinationName,
      nearbyStopCount: area?.nearbyStopCount ?? 0,
      url: fillUrlTemplate(partner.urlTemplate, {
        destination: stay.destinationName,
        district: area?.name ?? '',
        checkIn: stay.checkInDate ?? '',
        checkOut: stay.checkOutDate ?? '',
        guests: String(stay.guestCount ?? DEFAULT_GUEST_COUNT),
      }),
      isSponsored: true,
    };
  });
}
