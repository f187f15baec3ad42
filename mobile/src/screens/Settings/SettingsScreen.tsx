import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../config/theme';
import { CommunitySettingsSection } from '../Moderation/CommunitySettingsSection';
import { OfflineStorageSection } from '../Offline/OfflineStorageSection';
import { ProximitySettingsSection } from '../Trip/ProximitySettingsSection';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { PreferencesSection } from './PreferencesSection';
import { PrivacySection } from './PrivacySection';
import { ProfileSummary } from './ProfileSummary';

export function SettingsScreen() {
  const { t } = useTranslation('settings');

  const header = (
    <>
      <ScreenHeader title={t('title')} />
      <OfflineBanner message={t('offline')} />
    </>
  );

  return (
    <Screen isScrollable header={header} contentStyle={styles.content}>
      <ProfileSummary />
      <PreferencesSection />
      <ProximitySettingsSection />
      <OfflineStorageSection />
      <CommunitySettingsSection />
      <PrivacySection />
      <AboutSection />
      <AccountSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl },
});
