import { useMutation } from '@tanstack/react-query';
import { reportReasonSchema, type ReportReason, type ReportTarget } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useShowErrorToast } from '../hooks/useShowErrorToast';
import { useShowToast } from '../hooks/useShowToast';
import { useRuntime } from '../runtime/RuntimeContext';
import { createReport } from '../services/report.api';
import { ActionSheet } from './ActionSheet';
import type { IconName } from './Icon';
import type { SheetControlProps } from './Sheet';

const ICON_BY_REASON: Record<ReportReason, IconName> = {
  inaccurate: 'close-circle',
  offensive: 'hand-left',
  spam: 'megaphone',
  unsafe: 'warning',
  other: 'ellipsis-horizontal',
};

export function ReportSheet({
  target,
  ...sheetProps
}: SheetControlProps & { target: ReportTarget }) {
  const { t } = useTranslation('moderation');
  const { apiClient } = useRuntime();
  const showToast = useShowToast();
  const reportMutation = useMutation({
    mutationFn: (reason: ReportReason) => createReport(apiClient, { ...target, reason }),
    onSuccess: () => showToast({ message: t('report.sent'), tone: 'success' }),
    onError: useShowErrorToast(),
  });

  return (
    <ActionSheet
      {...sheetProps}
      title={t(`report.title.${target.targetType}`)}
      subtitle={t(target.targetType === 'message' ? 'report.replyDisclosure' : 'report.subtitle')}
      actions={reportReasonSchema.options.map((reason) => ({
        label: t(`report.reason.${reason}`),
        icon: ICON_BY_REASON[reason],
        onPress: () => reportMutation.mutate(reason),
      }))}
    />
  );
}
