import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../config/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the enclosing control carries the accessible label. */
export function Icon({ name, size = 20, color = colors.text }: IconProps) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
