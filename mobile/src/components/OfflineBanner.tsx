import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../config/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { NoticeBanner } from './NoticeBanner';

interface OfflineBannerProps {
  /** Says what is unavailable on this screen. */
  message?: string;
  /** Replaces the default gutter margins. */
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while online. */
export function OfflineBanner({ message, style = styles.margins }: OfflineBannerProps) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <NoticeBanner
      tone="warning"
      icon="cloud-offline"
      message={message ?? t('offline')}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  margins: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
