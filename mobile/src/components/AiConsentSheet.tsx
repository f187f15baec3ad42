import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../config/theme';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useRuntime } from '../runtime/RuntimeContext';
import { ConfirmSheet } from './ConfirmSheet';
import { ListRow } from './ListRow';
import type { SheetControlProps } from './Sheet';

const DISCLOSURES = [
  { key: 'sent', icon: 'paper-plane', iconColor: colors.link },
  { key: 'notSent', icon: 'lock-closed', iconColor: colors.success },
  { key: 'accuracy', icon: 'alert-circle', iconColor: colors.warning },
] as const;

interface AiConsentSheetProps extends SheetControlProps {
  /** Called once the API has stored the consent. */
  onAccepted: () => void;
}

export function AiConsentSheet({ isOpen, onClose, onAccepted }: AiConsentSheetProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const { sessionStore } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const consent = useMutation({
    mutationFn: () => sessionStore.getState().saveProfile({ hasAiConsent: true }),
  });

  function handleClose() {
    // Detaches onSuccess, so that a request in flight does not run the declined action.
    consent.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={handleClose}
      title={t('consent.title')}
      message={t('consent.message')}
      confirmLabel={t('consent.allow')}
      cancelLabel={t('common:notNow')}
      isLoading={consent.isPending}
      error={consent.isError ? getErrorMessage(consent.error) : null}
      onConfirm={() => consent.mutate(undefined, { onSuccess: onAccepted })}
    >
      <View>
        {DISCLOSURES.map(({ key, ...iconProps }) => (
          <ListRow
            key={key}
            title={t(`consent.${key}.title`)}
            subtitle={t(`consent.${key}.detail`)}
            {...iconProps}
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}
