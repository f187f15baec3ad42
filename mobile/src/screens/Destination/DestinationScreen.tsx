export function DestinationScreen() {
  return null;
}
