/** The places that the slides picture. Each `id` is a key of `artwork.places`. */
export const artworkPlaces = {
  market: { id: 'market', category: 'food', type: 'market', lat: 38.7069, lng: -9.1457 },
  museum: { id: 'museum', category: 'museum', type: 'historyMuseum', lat: 38.712, lng: -9.1403 },
  cathedral: { id: 'cathedral', category: 'monument', type: 'church', lat: 38.7098, lng: -9.1335 },
  viewpoint: {
    id: 'viewpoint',
    category: 'viewpoint',
    type: 'viewpoint',
    lat: 38.7117,
    lng: -9.1302,
  },
  castle: { id: 'castle', category: 'monument', type: 'castle', lat: 38.7139, lng: -9.1335 },
} as const;
