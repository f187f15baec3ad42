import {
  ApiError,
  getUtcDate,
  type InterestsMessage,
  type Reply,
  type TripPreferences,
} from '@wayfinch/common';
import { EMPTY_TRIP_REQUEST, type TripRequest } from '../../clients/aiRequest.schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getTranslator } from '../../locales/getTranslator.ts';
import { findDestination } from '../../models/destination.model.ts';
import { findTripPreferences, upsertTripPreferences } from '../../models/tripPreferences.model.ts';
import { createDestinationArea } from '../places/areaMapping.ts';
import { getCurrentUser, updateCurrentUser } from '../account/user.service.ts';
import type { MessageSender } from './message.service.ts';
import { completeReply } from './replyContext.ts';
import { runTurn } from './runTurn.ts';
import { describeInterestsMessage } from './text/describeItinerary.ts';
import { planTripInAreas } from './trips/planTrip.ts';
import { DEFAULT_STAY_DAY_COUNT } from './trips/allocateDays.ts';

/** A remembered start date that has passed is left out. */
export async function getTripPreferences(
  { database, clock }: Dependencies,
  userId: string,
): Promise<TripPreferences> {
  const { interests, pace } = await getCurrentUser({ database }, userId);
  const row = await findTripPreferences(database, userId);
  const today = getUtcDate(clock.now());
  return {
    destinationId: row?.destinationId ?? null,
    startDate: row?.startDate && row.startDate >= today ? row.startDate : null,
    dayCount: row?.dayCount ?? DEFAULT_STAY_DAY_COUNT,
    interests,
    pace,
  };
}

/** "Plan from my interests": builds an itinerary with no model, and remembers the form. */
export async function sendInterestsMessage(
  dependencies: Dependencies,
  sender: MessageSender,
  message: InterestsMessage,
): Promise<Reply> {
  const { database } = dependencies;
  const { destinationId, startDate = null, dayCount, pace } = message;
  const destination = await findDestination(database, destinationId);
  if (!destination) throw new ApiError('NOT_FOUND', `Destination ${destinationId} does not exist`);

  const interests = [...new Set(message.interests)];
  const destinations = [{ name: destination.name, dayCount }];
  const trip: TripRequest = {
    ...EMPTY_TRIP_REQUEST,
    destinations,
    startDate,
    dayCount,
    interests,
    pace,
  };
  const turnRequest = {
    ...sender,
    userMessageId: message.id,
    userText: describeInterestsMessage(getTranslator(sender.language), destination.name, {
      ...message,
      interests,
    }),
    location: null,
    isAiGenerated: false,
  };
  return runTurn(dependencies, turnRequest, async (context) => {
    const user = await updateCurrentUser(dependencies, sender.userId, { interests, pace });
    await upsertTripPreferences(database, { userId: user.id, destinationId, startDate, dayCount });
    const requestedAreas = [{ area: createDestinationArea(destination), dayCount }];
    return completeReply(
      { kind: 'itinerary', trip },
      await planTripInAreas({ ...context, user }, trip, { requestedAreas, skippedNames: [] }),
    );
  });
}
