import { useMutation } from '@tanstack/react-query';
import type { Ad } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../config/theme';
import { ADS_QUERY_KEY } from '../../hooks/useAdSlots';
import { useShowErrorToast } from '../../hooks/useShowErrorToast';
import { useShowToast } from '../../hooks/useShowToast';
import { useRuntime } from '../../runtime/RuntimeContext';
import { hideAd } from '../../services/sponsorship.api';
import { ActionSheet } from '../ActionSheet';
import { IconButton } from '../IconButton';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { ReportSheet } from '../ReportSheet';
import { Sheet } from '../Sheet';

function AdExplanation({ ad }: { ad: Ad }) {
  const { t } = useTranslation('sponsorship');
  const audience = ad.destinationName
    ? t('ad.why.destination', { destination: ad.destinationName })
    : t('ad.why.everywhere');

  return (
    <ListGroup>
      <ListRow
        icon="megaphone"
        title={t('ad.why.paidBy', { advertiser: ad.advertiserName })}
        subtitle={t('ad.why.independence')}
      />
      <ListRow
        icon="map"
        iconColor={colors.accent}
        title={audience}
        subtitle={ad.category ? t('ad.why.category') : undefined}
      />
      <ListRow
        icon="lock-closed"
        iconColor={colors.success}
        title={t('ad.why.noProfile')}
        subtitle={t('ad.why.privacy')}
      />
    </ListGroup>
  );
}

export function AdMenu({ ad }: { ad: Ad }) {
  const { t } = useTranslation('sponsorship');
  const { apiClient, queryClient } = useRuntime();
  const showToast = useShowToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'explanation' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const hideMutation = useMutation({
    mutationFn: () => hideAd(apiClient, ad.id),
    onSuccess: () => {
      showToast({ message: t('ad.hidden'), tone: 'success' });
      return queryClient.invalidateQueries({ queryKey: ADS_QUERY_KEY });
    },
    onError: useShowErrorToast(),
  });

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('ad.options')}
        variant="ghost"
        iconColor={colors.textMuted}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={ad.title}
        actions={[
          {
            label: t('ad.why.title'),
            icon: 'help-circle',
            onPress: () => setOpenSheet('explanation'),
          },
          { label: t('ad.hide'), icon: 'eye-off', onPress: () => hideMutation.mutate() },
          {
            label: t('ad.report'),
            icon: 'flag',
            isDestructive: true,
            onPress: () => setOpenSheet('report'),
          },
        ]}
      />
      <Sheet isOpen={openSheet === 'explanation'} onClose={closeSheet} title={t('ad.why.title')}>
        <AdExplanation ad={ad} />
      </Sheet>
      <ReportSheet
        isOpen={openSheet === 'report'}
        onClose={closeSheet}
        target={{ targetType: 'ad', targetId: ad.id }}
      />
    </>
  );
}
