import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListRow } from '../../components/ListRow';
import { Switch } from '../../components/Switch';
import { colors } from '../../config/theme';
import { useRuntime } from '../../runtime/RuntimeContext';

export function AutoAudioRow() {
  const { t } = useTranslation('trip', { keyPrefix: 'settings' });
  const { isAutoAudioEnabled, setAutoAudioEnabled } = useStore(useRuntime().tripStore);

  return (
    <ListRow
      icon="headset"
      iconColor={colors.pink}
      title={t('autoAudio')}
      subtitle={t('autoAudioSubtitle')}
      trailing={
        <Switch
          label={t('autoAudio')}
          isChecked={isAutoAudioEnabled}
          onChange={setAutoAudioEnabled}
        />
      }
    />
  );
}
