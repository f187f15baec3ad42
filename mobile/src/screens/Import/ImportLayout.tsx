import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ImportLayout({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  const { t } = useTranslation('import');

  return (
    <Screen
      isScrollable
      header={
        <>
          <ScreenHeader title={t('title')} />
          <OfflineBanner message={t('offline')} />
        </>
      }
      footer={footer}
      contentStyle={styles.content}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
});
