import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { NumberBadge } from './NumberBadge';
import { OptionalPressable } from './OptionalPressable';
import { PLACE_TILE_SIZE, PlaceTile, type PlaceAppearance } from './PlaceTile';
import type { ScalePressableProps } from './ScalePressable';

interface PlaceRowProps extends ScalePressableProps {
  /** Null greys the row out: the name matched no place. */
  place: PlaceAppearance | null;
  title: string;
  number?: number;
  numberColor?: string;
  overline?: string;
  /** A string, or nested `AppText` spans. */
  subtitle?: ReactNode;
  /** Below the subtitle: tags or the open status. */
  children?: ReactNode;
  /** Controls, outside the pressable area. */
  trailing?: ReactNode;
  /** Full width, such as a `PlaceRowNote`. */
  footer?: ReactNode;
  /** Outlines the row whose pin is selected. */
  isHighlighted?: boolean;
}

export function PlaceRow({
  place,
  title,
  number,
  numberColor,
  overline,
  subtitle,
  children,
  trailing,
  footer,
  isHighlighted = false,
  style,
  ...pressableProps
}: PlaceRowProps) {
  const textColors = place ? resolvedTextColors : unresolvedTextColors;

  return (
    <View
      style={[
        styles.card,
        !place && styles.unresolvedCard,
        isHighlighted && styles.highlightedCard,
        style,
      ]}
    >
      <View style={styles.row}>
        <OptionalPressable
          // ARIA does not allow aria-selected on a button.
          accessibilityState={{ selected: isHighlighted }}
          style={styles.summary}
          {...pressableProps}
        >
          <View>
            {place ? <PlaceTile place={place} /> : <UnresolvedTile />}
            {number !== undefined && (
              <NumberBadge number={number} color={numberColor} size={23} style={styles.number} />
            )}
          </View>
          <View style={styles.texts}>
            {overline ? (
              <AppText variant="overline" color={textColors.overline}>
                {overline}
              </AppText>
            ) : null}
            <AppText variant="rowTitle" color={textColors.title} numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color={textColors.subtitle} numberOfLines={2}>
                {subtitle}
              </AppText>
            ) : null}
            {children}
          </View>
        </OptionalPressable>
        {trailing}
      </View>
      {footer}
    </View>
  );
}

function UnresolvedTile() {
  return (
    <View style={styles.unresolvedTile}>
      <Icon name="help" size={26} color={colors.textMuted} />
    </View>
  );
}

const resolvedTextColors = {
  overline: colors.cardLink,
  title: colors.cardText,
  subtitle: colors.cardTextMuted,
};
const unresolvedTextColors = {
  overline: colors.textMuted,
  title: colors.textMuted,
  subtitle: colors.textMuted,
};

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.card },
  unresolvedCard: {
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  highlightedCard: { boxShadow: `inset 0 0 0 3px ${colors.success}` },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingRight: spacing.xs,
  },
  number: { position: 'absolute', left: -5, top: -5 },
  texts: { flex: 1 },
  unresolvedTile: {
    width: PLACE_TILE_SIZE,
    height: PLACE_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
});
