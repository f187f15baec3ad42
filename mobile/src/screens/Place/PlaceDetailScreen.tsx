export function PlaceDetailScreen() {
  return null;
}
