import { useMutation } from '@tanstack/react-query';
import {
  hasErrorCode,
  replyStageSchema,
  type ReplyStage,
  type UserMessage,
} from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Mascot } from '../../../components/Mascot';
import { SkeletonRows } from '../../../components/Skeleton';
import { colors, spacing } from '../../../config/theme';
import { useShowErrorToast } from '../../../hooks/useShowErrorToast';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { failOutgoing } from '../../../services/localChat';

const ITINERARY_STAGES: ReplyStage[] = ['parsing', 'searching', 'ranking', 'scheduling'];
const ANSWER_STAGES: ReplyStage[] = ['parsing', 'answering'];
const MAX_CANCEL_RETRY_COUNT = 2;

/** The stages after "parsing" are unknown until the request has been parsed. */
function listStages(currentStage: ReplyStage): ReplyStage[] {
  if (currentStage === 'parsing') return ['parsing'];
  return currentStage === 'answering' ? ANSWER_STAGES : ITINERARY_STAGES;
}

function useCancellation(message: UserMessage) {
  const { cancelMessage, updateChat } = useRuntime().chatStore.getState();
  const showErrorToast = useShowErrorToast();
  return useMutation({
    mutationFn: () => cancelMessage(message),
    // NOT_FOUND means that the cancellation reached the API before its message.
    retry: (failureCount, error) =>
      failureCount < MAX_CANCEL_RETRY_COUNT && hasErrorCode(error, 'NOT_FOUND'),
    onError: (error) => {
      showErrorToast(error);
      updateChat(message.threadId, failOutgoing);
    },
  });
}

interface ReplyProgressProps {
  message: UserMessage;
  fetchedStage: ReplyStage | null;
}

export function ReplyProgress({ message, fetchedStage }: ReplyProgressProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const socketStage = useStore(
    useRuntime().chatStore,
    (state) => state.stagesByUserMessageId[message.id],
  );
  const cancellation = useCancellation(message);
  const currentStage =
    replyStageSchema.options.findLast((stage) => stage === socketStage || stage === fetchedStage) ??
    'parsing';
  const stages = listStages(currentStage);

  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <Mascot size={28} />
          <AppText variant="rowTitle" style={styles.label}>
            {t('reply.pending')}
          </AppText>
          <Button
            label={t('common:cancel')}
            variant="secondary"
            size="small"
            isLoading={cancellation.isPending}
            onPress={() => cancellation.mutate()}
          />
        </View>
        <View
          accessible
          role="progressbar"
          aria-live="polite"
          aria-label={t(`stages.${currentStage}`)}
          style={styles.stages}
        >
          {stages.map((stage, index) => (
            <StageRow
              key={stage}
              label={t(`stages.${stage}`)}
              isCurrent={stage === currentStage}
              isDone={index < stages.indexOf(currentStage)}
            />
          ))}
        </View>
      </Card>
      {stages === ITINERARY_STAGES && <SkeletonRows rowCount={2} />}
    </View>
  );
}

function StageRow({
  label,
  isCurrent,
  isDone,
}: {
  label: string;
  isCurrent: boolean;
  isDone: boolean;
}) {
  return (
    <View style={styles.stage}>
      <View style={styles.stageIcon}>
        {isCurrent ? (
          <ActivityIndicator aria-hidden color={colors.link} />
        ) : (
          <Icon
            name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
            size={22}
            color={isDone ? colors.success : colors.controlOutline}
          />
        )}
      </View>
      <AppText color={isCurrent ? colors.text : colors.textMuted} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  card: { gap: spacing.xs, paddingTop: spacing.sm, paddingRight: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stages: { gap: 10 },
  stage: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stageIcon: { width: 28, alignItems: 'center' },
  label: { flex: 1 },
});
