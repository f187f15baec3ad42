import { Image, type ImageProps } from 'expo-image';
import { illustrations, type IllustrationName } from '../config/illustrations';

interface IllustrationProps extends Pick<ImageProps, 'style' | 'onDisplay'> {
  name: IllustrationName;
  /** At most 150: the files are 256 px. */
  size: number;
}

export function Illustration({ name, size, style, onDisplay }: IllustrationProps) {
  return (
    <Image
      aria-hidden
      source={illustrations[name]}
      contentFit="contain"
      onDisplay={onDisplay}
      style={[{ width: size, height: size }, style]}
    />
  );
}
