import { Text, type TextProps, type TextStyle } from 'react-native';
import { colors, typography } from '../config/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  align?: TextStyle['textAlign'];
}

export const MAX_FONT_SCALE = 1.6;
/** For the label of a narrow tile, where larger text would break inside a word. */
export const MAX_TILE_FONT_SCALE = 1.2;

export function AppText({
  variant = 'body',
  color = colors.text,
  align,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
