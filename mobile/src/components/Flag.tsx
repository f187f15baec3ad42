import { Image } from 'expo-image';
import { flagsByCountryCode } from '../config/flags';
import { illustrations } from '../config/illustrations';

/** Decorative. An unknown `countryCode` shows a globe. */
export function Flag({ countryCode, size = 24 }: { countryCode: string; size?: number }) {
  const source = flagsByCountryCode[countryCode.toUpperCase()] ?? illustrations.globe;
  return (
    <Image
      aria-hidden
      source={source}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}
