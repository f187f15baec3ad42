import type { PlaceSummary } from '../../clients/aiClient.ts';
import type { CandidatePlace } from '../../models/place.model.ts';

export function toPlaceSummary(place: CandidatePlace): PlaceSummary {
  return {
    name: place.name,
    category: place.category,
    type: place.type,
    district: place.district,
    interests: place.interests,
    rating: place.rating,
    priceLevel: place.priceLevel,
    isIndoor: place.isIndoor,
    isChildFriendly: place.isChildFriendly,
    isTopSight: place.isTopSight,
    reason: place.reason,
    localTip: place.localTip,
  };
}
