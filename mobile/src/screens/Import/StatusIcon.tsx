import { isImportActive, type ImportSummary } from '@wayfinch/common';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../components/Icon';
import { colors } from '../../config/theme';

export function StatusIcon({ job }: { job: ImportSummary }) {
  if (isImportActive(job)) return <ActivityIndicator aria-hidden color={colors.link} />;
  if (job.resultCount > 0) return <Icon name="checkmark-circle" size={24} color={colors.success} />;
  if (job.error) return <Icon name="alert-circle" size={24} color={colors.warning} />;
  return <Icon name="help-circle" size={24} color={colors.textMuted} />;
}
