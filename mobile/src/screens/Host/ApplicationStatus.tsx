import type { HostApplication } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet';
import { HostProfileCard } from '../../components/HostProfileCard';
import type { IconName } from '../../components/Icon';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Tag, type TagTone } from '../../components/Tag';
import { TextLink } from '../../components/TextLink';
import { colors, gradients } from '../../config/theme';
import { useRuntime } from '../../runtime/RuntimeContext';
import { withdrawHostApplication } from '../../services/hostApplication.api';
import { HostHeading, type HostCover } from './HostHeading';
import { HOST_APPLICATION_QUERY_KEY } from './useHostApplication';

interface StatusAppearance {
  cover: HostCover;
  tone: TagTone;
  icon: IconName;
}

const APPEARANCE_BY_STATUS: Record<HostApplication['status'], StatusAppearance> = {
  pending: {
    cover: { gradient: gradients.monument, illustrations: ['hourglass', 'envelope', 'magnifier'] },
    tone: 'warning',
    icon: 'time',
  },
  approved: {
    cover: { gradient: gradients.viewpoint, illustrations: ['house', 'partyPopper', 'medal'] },
    tone: 'accent',
    icon: 'shield-checkmark',
  },
  rejected: {
    cover: { gradient: gradients.museum, illustrations: ['envelope', 'cloud', 'compass'] },
    tone: 'error',
    icon: 'close-circle',
  },
};

export function ApplicationStatus({ application }: { application: HostApplication }) {
  const { status, rejectionReason } = application;
  const { t } = useTranslation('moderation');
  const { apiClient, queryClient } = useRuntime();
  const [isWithdrawalOpen, setIsWithdrawalOpen] = useState(false);
  const { cover, ...tagProps } = APPEARANCE_BY_STATUS[status];
  const withdrawalKey = status === 'approved' ? 'host.resign' : 'host.withdraw';

  async function withdrawApplication() {
    await withdrawHostApplication(apiClient);
    queryClient.setQueryData(HOST_APPLICATION_QUERY_KEY, null);
  }

  return (
    <>
      <HostHeading
        cover={cover}
        tag={<Tag label={t(`host.status.${status}.tag`)} size="large" {...tagProps} />}
        title={t(`host.status.${status}.title`)}
        message={t(`host.status.${status}.message`)}
      />
      {rejectionReason && (
        <NoticeBanner
          title={t(`host.rejection.${rejectionReason}.title`)}
          message={t(`host.rejection.${rejectionReason}.advice`)}
        />
      )}
      <HostProfileCard profile={application} />
      <TextLink
        label={t(`${withdrawalKey}.action`)}
        color={colors.error}
        onPress={() => setIsWithdrawalOpen(true)}
        style={styles.withdrawLink}
      />
      {isWithdrawalOpen && (
        <ConfirmRequestSheet
          title={t(`${withdrawalKey}.title`)}
          message={t(`${withdrawalKey}.message`)}
          confirmLabel={t(`${withdrawalKey}.confirm`)}
          sendRequest={withdrawApplication}
          onClose={() => setIsWithdrawalOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  withdrawLink: { alignSelf: 'center' },
});
