import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AiConsentSheet } from '../../components/AiConsentSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Switch } from '../../components/Switch';
import { colors } from '../../config/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ExportDataRow } from './ExportDataRow';
import { useRefreshUser } from './useRefreshUser';

export function PrivacySection() {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  const { hasAiConsent, isHiddenFromLeaderboard } = useCurrentUser();
  const { changeSettings } = useRuntime().sessionStore.getState();
  const refreshUser = useRefreshUser();
  const [isConsentSheetOpen, setIsConsentSheetOpen] = useState(false);
  const closeConsentSheet = () => setIsConsentSheetOpen(false);

  function changeAiConsent(isAllowed: boolean): void {
    if (isAllowed) setIsConsentSheetOpen(true);
    else changeSettings({ hasAiConsent: false });
  }

  function changeLeaderboardVisibility(isHidden: boolean): void {
    changeSettings({ isHiddenFromLeaderboard: isHidden });
    void refreshUser();
  }

  return (
    <>
      <ListGroup title={t('title')}>
        <ListRow
          title={t('ai')}
          subtitle={t('aiDetail')}
          icon="sparkles"
          trailing={<Switch label={t('ai')} isChecked={hasAiConsent} onChange={changeAiConsent} />}
        />
        <ListRow
          title={t('leaderboard')}
          subtitle={t('leaderboardDetail')}
          icon="eye-off"
          iconColor={colors.pink}
          trailing={
            <Switch
              label={t('leaderboard')}
              isChecked={isHiddenFromLeaderboard}
              onChange={changeLeaderboardVisibility}
            />
          }
        />
        <ExportDataRow />
      </ListGroup>
      <AiConsentSheet
        isOpen={isConsentSheetOpen}
        onClose={closeConsentSheet}
        onAccepted={closeConsentSheet}
      />
    </>
  );
}
