import {
  rejectionReasonSchema,
  type HostApplication,
  type HostDecision,
  type RejectionReason,
} from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { Avatar } from '../../components/Avatar';
import { HostProfileCard } from '../../components/HostProfileCard';
import type { IconName } from '../../components/Icon';
import { TextLink } from '../../components/TextLink';
import { useFormatters } from '../../hooks/useFormatters';
import { useRootNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { sendHostDecision } from '../../services/moderation.api';
import { ReviewCard } from './ReviewCard';
import { useDecision } from './useDecision';

const ICON_BY_REASON: Record<RejectionReason, IconName> = {
  lacksDetail: 'document-text',
  notLocal: 'location',
  promotional: 'megaphone',
  inappropriate: 'hand-left',
};

export function ApplicationCard({ application }: { application: HostApplication }) {
  const { applicant, submittedAt } = application;
  const { t } = useTranslation('moderation');
  const { apiClient } = useRuntime();
  const navigation = useRootNavigation();
  const { formatRelativeTime, formatUserName } = useFormatters();
  const [isReasonSheetOpen, setIsReasonSheetOpen] = useState(false);
  const name = formatUserName(applicant);
  const decision = useDecision<HostDecision>(
    (body) => sendHostDecision(apiClient, applicant.id, body),
    ({ status }) => t(`review.applications.done.${status}`, { name }),
  );
  const pendingStatus = decision.isPending ? decision.variables.status : null;

  return (
    <>
      <ReviewCard
        title={name}
        subtitle={formatRelativeTime(submittedAt)}
        leading={<Avatar user={applicant} />}
        trailing={
          <TextLink
            label={t('review.applications.profile')}
            trailingIcon="chevron-forward"
            onPress={() => navigation.navigate('Profile', { userId: applicant.id })}
          />
        }
        rejectButton={{
          label: t('review.applications.reject'),
          isLoading: pendingStatus === 'rejected',
          onPress: () => setIsReasonSheetOpen(true),
        }}
        acceptButton={{
          label: t('review.applications.approve'),
          isLoading: pendingStatus === 'approved',
          onPress: () => decision.mutate({ status: 'approved' }),
        }}
      >
        <HostProfileCard profile={application} />
      </ReviewCard>
      <ActionSheet
        isOpen={isReasonSheetOpen}
        onClose={() => setIsReasonSheetOpen(false)}
        title={t('review.applications.reasonTitle')}
        subtitle={t('review.applications.reasonSubtitle', { name })}
        actions={rejectionReasonSchema.options.map((rejectionReason) => ({
          label: t(`host.rejection.${rejectionReason}.title`),
          icon: ICON_BY_REASON[rejectionReason],
          onPress: () => decision.mutate({ status: 'rejected', rejectionReason }),
        }))}
      />
    </>
  );
}
