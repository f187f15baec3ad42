import type { PlaceSource } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { colors } from '../../config/theme';
import { useShowErrorToast } from '../../hooks/useShowErrorToast';
import { useRuntime } from '../../runtime/RuntimeContext';
import { FactRow } from './FactRow';

export function SourceCredit({ credit, url }: PlaceSource) {
  const { t } = useTranslation('place');
  const { openInAppBrowser } = useRuntime().adapters;
  const showErrorToast = useShowErrorToast();
  const openSource =
    url === null ? undefined : () => void openInAppBrowser(url).catch(showErrorToast);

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
