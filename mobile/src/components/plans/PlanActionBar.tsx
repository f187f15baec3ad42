import {
  findStopCountIssue,
  MAX_OPTIMIZE_STOP_COUNT,
  MIN_OPTIMIZE_STOP_COUNT,
  type Plan,
  type PlanDay,
} from '@wayfinch/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { BottomActionBar } from '../BottomActionBar';
import { Button } from '../Button';

const STOP_COUNT_LIMITS = { min: MIN_OPTIMIZE_STOP_COUNT, max: MAX_OPTIMIZE_STOP_COUNT };

interface PlanActionBarProps {
  plan: Plan;
  day: PlanDay;
  onOptimize: () => void;
  /** A button beside "Optimize route". */
  children?: ReactNode;
}

export function PlanActionBar({ plan, day, onOptimize, children }: PlanActionBarProps) {
  const { t } = useTranslation('route');
  const issue = findStopCountIssue(day);
  const hint = issue ? t(issue, STOP_COUNT_LIMITS) : undefined;
  const isOptimized = plan.routeResults.some(({ dayNumber }) => dayNumber === day.dayNumber);

  return (
    <BottomActionBar direction="column">
      {hint ? (
        <AppText variant="caption" color={colors.textSecondary} align="center">
          {hint}
        </AppText>
      ) : null}
      <View style={styles.buttons}>
        <Button
          label={t(isOptimized ? 'optimized' : 'optimize')}
          accessibilityHint={hint}
          icon={isOptimized ? 'checkmark-circle' : 'git-compare-outline'}
          iconColor={isOptimized ? colors.success : colors.accent}
          variant="secondary"
          isDisabled={issue !== null}
          onPress={onOptimize}
          style={styles.button}
        />
        {children ? <View style={styles.button}>{children}</View> : null}
      </View>
    </BottomActionBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
