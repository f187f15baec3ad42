import { addCalendarDays, type BookingLink, type CalendarDate } from '@wayfinch/common';
import type { ItineraryDay } from '../../../itinerary/itinerary.types.ts';
import { listBookingLinks } from '../../sponsorship/bookingLink.service.ts';
import type { ReplyContext } from '../replyContext.ts';
import { isOuting } from './allocateDays.ts';
import { listScheduledPlaces, listStayDestinations, type ScheduledTrip } from './scheduledTrip.ts';

/** A stay ends on the first day of the next one, or on the last day of the trip: at least one night. */
function getCheckOutDate(days: ItineraryDay[], firstDay: ItineraryDay): CalendarDate | null {
  const laterDays = days.filter(({ dayNumber }) => dayNumber > firstDay.dayNumber);
  const nextStayDay = laterDays.find(
    (day) => !day.isDayTrip && day.destinationId !== firstDay.destinationId,
  );
  const checkOutDay = nextStayDay ?? laterDays.at(-1);
  if (checkOutDay) return checkOutDay.date;
  return firstDay.date && addCalendarDays(firstDay.date, 1);
}

/** Runs after scheduling, so sponsorship cannot influence the places. */
export async function listTripBookingLinks(
  context: ReplyContext,
  trip: ScheduledTrip,
): Promise<BookingLink[]> {
  if (isOuting(trip.request)) return [];

  const { days } = trip.itinerary;
  const linksByStay = await Promise.all(
    listStayDestinations(trip).map(({ id, area, guide }) => {
      const stayDays = days.filter(({ destinationId }) => destinationId === id);
      const [firstDay] = stayDays;
      return listBookingLinks(context, {
        destinationId: area.destinationId,
        destinationName: area.name,
        stayAreas: guide?.stayAreas ?? [],
        stops: listScheduledPlaces(trip, stayDays),
        checkInDate: firstDay?.date ?? null,
        checkOutDate: firstDay ? getCheckOutDate(days, firstDay) : null,
        guestCount: trip.request.partySize,
      });
    }),
  );
  return linksByStay.flat();
}
