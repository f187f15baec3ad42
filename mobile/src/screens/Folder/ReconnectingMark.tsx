import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Tag } from '../../components/Tag';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlanStore } from '../../hooks/usePlanStore';

/** Hidden while offline, where the offline banner gives the reason. */
export function ReconnectingMark({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const isReconnecting = usePlanStore((state) => state.isReconnecting);
  if (!isOnline || !isReconnecting) return null;

  return (
    <View role="status" aria-live="polite" style={style}>
      <Tag label={t('reconnecting')} tone="warning" icon="sync" />
    </View>
  );
}
