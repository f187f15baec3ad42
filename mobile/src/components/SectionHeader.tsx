import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  /** Muted text at the trailing edge, such as a count. */
  detail?: string;
  leading?: ReactNode;
  /** Usually a `TextLink`. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  subtitle,
  detail,
  leading,
  trailing,
  style,
}: SectionHeaderProps) {
  return (
    <View style={[styles.header, style]}>
      {leading}
      <View style={styles.titles}>
        <AppText role="heading" variant="subheading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={colors.textMuted}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {detail ? (
        <AppText variant="caption" color={colors.textMuted}>
          {detail}
        </AppText>
      ) : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  titles: { flex: 1 },
});
