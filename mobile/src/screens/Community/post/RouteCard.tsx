import type { RouteOverview } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RouteMap } from '../../../components/map/RouteMap';
import { ScalePressable } from '../../../components/ScalePressable';
import { colors, radii, sizes, spacing } from '../../../config/theme';
import { useCommunityTexts } from '../useCommunityTexts';
import { CopyRouteButton } from './CopyRouteButton';
import { groupStopsByDay } from './groupStopsByDay';

interface RouteCardProps {
  postId: string;
  route: RouteOverview;
  onPress: () => void;
}

export function RouteCard({ postId, route, onPress }: RouteCardProps) {
  const { t } = useTranslation('community');
  const { formatRouteSummary } = useCommunityTexts();
  const { title, previewStops } = route;
  const mapLabel = t('route.mapLabel', { title });
  const stops = previewStops.map((stop, index) => ({ ...stop, id: String(index), name: title }));

  return (
    <View style={styles.card}>
      <Pressable
        role="link"
        aria-label={mapLabel}
        onPress={onPress}
        style={({ pressed }) => pressed && styles.pressedMap}
      >
        <View aria-hidden style={styles.map}>
          <RouteMap label={mapLabel} days={groupStopsByDay(stops)} isInteractive={false} />
        </View>
      </Pressable>
      <View style={styles.caption}>
        <ScalePressable role="link" onPress={onPress} style={styles.texts}>
          <AppText variant="rowTitle" color={colors.cardText} numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color={colors.cardTextMuted}>
            {formatRouteSummary(route)}
          </AppText>
        </ScalePressable>
        <CopyRouteButton postId={postId} variant="cardTinted" size="small" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  map: { height: 150, pointerEvents: 'none' },
  pressedMap: { opacity: 0.8 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: 14,
    backgroundColor: colors.card,
  },
  texts: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
