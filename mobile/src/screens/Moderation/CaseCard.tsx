import type { CaseDecision, ModerationCase } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Illustration } from '../../components/Illustration';
import { Mascot } from '../../components/Mascot';
import { Tag } from '../../components/Tag';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../runtime/RuntimeContext';
import { sendCaseDecision } from '../../services/moderation.api';
import { ReportedContentView } from './ReportedContentView';
import { ReviewCard } from './ReviewCard';
import { useDecision } from './useDecision';

const SOURCE_IMAGE_SIZE = 40;

function SourceImage({ target, content }: Pick<ModerationCase, 'target' | 'content'>) {
  if (content.author) return <Avatar user={content.author} size={SOURCE_IMAGE_SIZE} />;
  if (target.targetType === 'ad') return <Illustration name="ticket" size={SOURCE_IMAGE_SIZE} />;
  return <Mascot size={SOURCE_IMAGE_SIZE} />;
}

export function CaseCard({ moderationCase }: { moderationCase: ModerationCase }) {
  const { id, target, content, reasonCounts, openedAt } = moderationCase;
  const { targetType } = target;
  const { t } = useTranslation('moderation');
  const { apiClient } = useRuntime();
  const { formatRelativeTime, formatUserName } = useFormatters();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const decision = useDecision<CaseDecision>(
    (body) => sendCaseDecision(apiClient, id, body),
    ({ action }) => t(`review.cases.done.${action}`),
  );
  const pendingAction = decision.isPending ? decision.variables.action : null;
  const name = formatUserName(content.author);

  function confirmRemoval() {
    setIsConfirmationOpen(false);
    decision.mutate({ action: 'remove' });
  }

  return (
    <>
      <ReviewCard
        title={t(`itemTitle.${targetType}`, { name })}
        subtitle={formatRelativeTime(openedAt)}
        leading={<SourceImage target={target} content={content} />}
        trailing={
          content.isHidden && <Tag label={t('review.cases.hidden')} icon="eye-off" tone="warning" />
        }
        rejectButton={{
          label: t('review.cases.remove'),
          isLoading: pendingAction === 'remove',
          onPress: () => setIsConfirmationOpen(true),
        }}
        acceptButton={{
          label: t('review.cases.keep'),
          isLoading: pendingAction === 'keep',
          onPress: () => decision.mutate({ action: 'keep' }),
        }}
      >
        <ReportedContentView moderationCase={moderationCase} />
        <View style={styles.reasons}>
          {reasonCounts.map(({ reason, reportCount }) => (
            <Tag
              key={reason}
              icon="flag"
              label={`${t(`report.reason.${reason}`)} · ${reportCount}`}
            />
          ))}
        </View>
      </ReviewCard>
      <ConfirmSheet
        isOpen={isConfirmationOpen}
        onClose={() => setIsConfirmationOpen(false)}
        title={t(`review.cases.removal.${targetType}.title`)}
        message={t(`review.cases.removal.${targetType}.message`)}
        confirmLabel={t(`review.cases.removal.${targetType}.confirm`)}
        isDestructive
        onConfirm={confirmRemoval}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
