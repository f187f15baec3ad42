import type { PlanDay } from '@wayfinch/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { colors, getDayColor, radii, sizes, spacing } from '../../config/theme';
import { RouteLegRow } from './RouteLegRow';
import { listRouteLegs } from './routeLegs';

interface RoutePanelProps {
  day: PlanDay;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  children: ReactNode;
}

/** Shows `children` above the legs of `day`, which expand on request. */
export function RoutePanel({ day, isExpanded, onExpandedChange, children }: RoutePanelProps) {
  const { t } = useTranslation('route');
  const legs = listRouteLegs(day);

  const header = (
    <>
      <View style={styles.summary}>{children}</View>
      {legs.length > 0 && (
        <ListRow
          title={isExpanded ? t('hideLegs') : t('showLegs', { count: legs.length })}
          aria-expanded={isExpanded}
          trailing={
            <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color={colors.textMuted} />
          }
          onPress={() => onExpandedChange(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </>
  );

  return (
    <FlatList
      data={isExpanded ? legs : []}
      renderItem={({ item }) => <RouteLegRow leg={item} color={getDayColor(day.dayNumber)} />}
      ListHeaderComponent={header}
      style={styles.panel}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    maxHeight: '64%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xxl, paddingBottom: spacing.sm },
  summary: { gap: 14, paddingBottom: spacing.sm },
  toggle: { minHeight: sizes.touchTarget },
});
