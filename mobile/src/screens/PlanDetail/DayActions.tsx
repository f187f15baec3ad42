import type { PlanDay } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { colors, spacing } from '../../config/theme';
import { useRootNavigation } from '../../navigation/routes';

interface DayActionsProps {
  planId: string;
  day: PlanDay;
  onAddStop: () => void;
}

/** The ways to add to a day, below its stops or its empty state. */
export function DayActions({ planId, day, onAddStop }: DayActionsProps) {
  const { t } = useTranslation('plans');
  const navigation = useRootNavigation();
  const isEmpty = day.stops.length === 0;
  const isIdeas = day.dayNumber === null;

  return (
    <View style={styles.container}>
      {isEmpty && (
        <EmptyState
          isCompact
          illustration={isIdeas ? 'bookmark' : 'map'}
          title={t(isIdeas ? 'detail.emptyIdeasTitle' : 'detail.emptyDayTitle')}
          message={t(isIdeas ? 'detail.emptyIdeasMessage' : 'detail.emptyDayMessage')}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={t('stop.add')}
          icon="add"
          variant={isEmpty ? 'solid' : 'secondary'}
          size="medium"
          onPress={onAddStop}
          style={styles.button}
        />
        <Button
          label={t('askAssistant')}
          icon="sparkles"
          iconColor={colors.link}
          variant="secondary"
          size="medium"
          onPress={() => navigation.push('Assistant', { planId })}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
