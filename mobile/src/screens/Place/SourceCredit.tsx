import type { PlaceSource } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { colors } from '../../config/theme';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { FactRow } from './FactRow';

export function SourceCredit({ credit, url }: PlaceSource) {
  const { t } = useTranslation('place');
  const { openUrl } = useOpenWebPage();
  const openSource = url === null ? undefined : () => openUrl(url);

  return (
    <FactRow
      icon="information-circle-outline"
      trailingIcon={openSource && 'open-outline'}
      role="link"
      onPress={openSource}
    >
      <AppText variant="caption" color={colors.textMuted}>
        {t('sourceCredit', { credit })}
      </AppText>
    </FactRow>
  );
}
