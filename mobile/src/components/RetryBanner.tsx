import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { NoticeBanner } from './NoticeBanner';

interface RetryBannerProps {
  error: unknown;
  onRetry: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The error state of a section that is too small for `ErrorState`. */
export function RetryBanner({ error, onRetry, style }: RetryBannerProps) {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();

  return (
    <NoticeBanner
      tone="error"
      message={getErrorMessage(error)}
      action={{ label: t('retry'), onPress: onRetry }}
      style={style}
    />
  );
}
