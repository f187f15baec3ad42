import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, fontFamilies, radii } from '../config/theme';
import { AppText } from './AppText';

interface NumberBadgeProps {
  number: number;
  color?: string;
  size: number;
  style?: StyleProp<ViewStyle>;
}

export function NumberBadge({ number, color = colors.accent, size, style }: NumberBadgeProps) {
  return (
    <View style={[styles.badge, { minWidth: size, height: size, backgroundColor: color }, style]}>
      <AppText
        color={colors.cardText}
        allowFontScaling={false}
        style={[styles.number, { fontSize: size * 0.47, lineHeight: size * 0.7 }]}
      >
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.card,
  },
  number: { fontFamily: fontFamilies.extraBold },
});
