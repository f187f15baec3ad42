import type {
  Interest,
  Language,
  MealType,
  OpeningInterval,
  PlaceCategory,
  PlaceOrigin,
  PlaceSource,
  PlaceType,
  TimeOfDay,
} from '@wayfinch/common';
import type { Generated, JSONColumnType } from 'kysely';
import type { DestinationFile } from '../../catalog/destinationFile.schema.ts';

export interface PlaceTables {
  destinations: {
    id: string;
    name: string;
    alternateNames: string[];
    countryCode: string;
    timeZone: string;
    lat: number;
    lng: number;
    radiusM: number;
    longLegTravelMode: DestinationFile['longLegTravelMode'];
    tagline: string;
    coverTypes: PlaceType[];
    history: string;
    facts: JSONColumnType<DestinationFile['facts']>;
    stayAreas: JSONColumnType<DestinationFile['stayAreas']>;
    fileHash: string;
  };
  places: {
    id: string;
    origin: PlaceOrigin;
    name: string;
    localName: string | null;
    alternateNames: Generated<string[]>;
    wikidataId: string | null;
    category: PlaceCategory;
    type: PlaceType;
    interests: Generated<Interest[]>;
    destinationId: string | null;
    city: string | null;
    district: string | null;
    address: string | null;
    countryCode: string | null;
    lat: number;
    lng: number;
    timeZone: string | null;
    openingHours: string | null;
    openingIntervals: JSONColumnType<OpeningInterval[] | null, string | null, string | null>;
    durationMinutes: number;
    priceLevel: number | null;
    isIndoor: boolean | null;
    isChildFriendly: boolean | null;
    isReservationRecommended: Generated<boolean>;
    isTopSight: Generated<boolean>;
    mealTypes: Generated<MealType[]>;
    bestTimeOfDay: TimeOfDay | null;
    rating: number | null;
    reason: string | null;
    localTip: string | null;
    description: string | null;
    isCurated: Generated<boolean>;
    isListed: Generated<boolean>;
    prominence: Generated<number>;
    sources: JSONColumnType<PlaceSource[], string | undefined>;
    searchNames: Generated<string[]>;
    searchContext: Generated<string[]>;
    searchVector: string | null;
  };
  searchWords: { word: string };
  cities: {
    id: number;
    name: string;
    region: string | null;
    countryCode: string;
    timeZone: string;
    lat: number;
    lng: number;
    radiusM: number;
    isDistrict: boolean;
  };
  cityNames: { cityId: number; name: string; weight: number };
  placePhotos: {
    imageId: string;
    placeId: string;
    credit: string | null;
    sourceHash: string | null;
  };
  guideTexts: {
    subjectId: string;
    language: Language;
    /** `unavailable` means that the model does not know the subject. */
    status: 'pending' | 'done' | 'unavailable';
    text: string | null;
    expiresAt: Date | null;
  };
}
