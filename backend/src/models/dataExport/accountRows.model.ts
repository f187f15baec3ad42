import type { Database } from '../../database/database.ts';

export async function listAccountRows(database: Database, userId: string) {
  return {
    sessions: await database
      .selectFrom('sessions')
      .leftJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
      .select(['expiresAt', 'token as pushToken'])
      .where('userId', '=', userId)
      .execute(),
    usageCounters: await database
      .selectFrom('quotaCounters')
      .select(['name', 'windowStart', 'usedCount'])
      .where('subject', '=', userId)
      .execute(),
    hiddenAds: await database
      .selectFrom('hiddenAds')
      .innerJoin('ads', 'ads.id', 'hiddenAds.adId')
      .select(['advertiserName', 'title'])
      .where('userId', '=', userId)
      .execute(),
  };
}

export function listImageRows(database: Database, userId: string) {
  return database
    .selectFrom('images')
    .leftJoin('postPhotos', 'postPhotos.imageId', 'images.id')
    .select(['id', 'postId', 'width', 'height', 'isHidden', 'createdAt'])
    .where('ownerId', '=', userId)
    .orderBy('createdAt')
    .execute();
}

export async function listPassportRows(database: Database, userId: string) {
  return {
    visits: await database
      .selectFrom('visits')
      .innerJoin('places', 'places.id', 'visits.placeId')
      .select(['placeId', 'places.name as placeName', 'places.city', 'places.countryCode'])
      .select(['visitedAt', 'firstVisitXp', 'newCountryXp'])
      .where('userId', '=', userId)
      .orderBy('visitedAt')
      .execute(),
    badges: await database
      .selectFrom('userBadges')
      .select(['code', 'city', 'earnedAt'])
      .where('userId', '=', userId)
      .orderBy('earnedAt')
      .execute(),
    scores: await database
      .selectFrom('scores')
      .select(['periodKey as period', 'xp', 'reachedAt'])
      .where('userId', '=', userId)
      .orderBy('periodKey')
      .execute(),
  };
}
