import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

function createTintedColors(color: string) {
  return { color, backgroundColor: applyOpacity(color, 0.14) };
}

const tagTones = {
  neutral: createTintedColors(colors.textSecondary),
  primary: createTintedColors(colors.link),
  accent: createTintedColors(colors.accent),
  success: createTintedColors(colors.success),
  warning: createTintedColors(colors.warning),
  error: createTintedColors(colors.error),
  xp: { color: colors.cardText, backgroundColor: colors.success },
  scrim: { color: colors.text, backgroundColor: colors.scrim },
  cardNeutral: { color: colors.cardTextMuted, backgroundColor: colors.cardRaised },
  cardPrimary: { color: colors.cardLink, backgroundColor: colors.cardLinkTint },
  cardSuccess: { color: colors.cardSuccess, backgroundColor: colors.cardSuccessTint },
  cardWarning: { color: colors.cardWarning, backgroundColor: colors.cardWarningTint },
  cardError: { color: colors.cardError, backgroundColor: colors.cardErrorTint },
  cardXp: { color: colors.cardText, backgroundColor: applyOpacity(colors.success, 0.25) },
};

export type TagTone = keyof typeof tagTones;

interface TagProps {
  label: string;
  tone?: TagTone;
  size?: 'small' | 'large';
  icon?: IconName;
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone = 'neutral', size = 'small', icon, leading, style }: TagProps) {
  const { color, backgroundColor } = tagTones[tone];
  const isLarge = size === 'large';

  return (
    <View style={[styles.tag, isLarge && styles.largeTag, { backgroundColor }, style]}>
      {leading}
      {icon && <Icon name={icon} size={isLarge ? 15 : 12} color={color} />}
      <AppText
        variant={isLarge ? 'captionStrong' : 'tag'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.round,
  },
  largeTag: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: 6 },
  label: { flexShrink: 1 },
});
