import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Tag } from '../../components/Tag';
import { colors, spacing } from '../../config/theme';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { useTileSource } from '../../hooks/useTileSource';
import { CREDIT_GROUPS } from './credits';

export function CreditsScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'credits' });
  const { openUrl } = useOpenWebPage();
  const tileSource = useTileSource();

  return (
    <Screen isScrollable header={<ScreenHeader title={t('title')} />} contentStyle={styles.content}>
      <ListGroup>
        <ListRow
          title={t('catalog.title')}
          subtitle={t('catalog.message')}
          icon="sparkles"
          style={styles.catalogRow}
        />
      </ListGroup>
      {CREDIT_GROUPS.map((group) => (
        <ListGroup key={group.key} title={t(`groups.${group.key}`)}>
          {group.credits.map(({ key, name, licence, url }) => (
            <ListRow
              key={key}
              role="link"
              title={name}
              subtitle={t(`uses.${key}`)}
              trailing={
                <Tag label={licence ?? t('publicDomain')} tone="primary" icon="open-outline" />
              }
              onPress={() => openUrl(url)}
            />
          ))}
        </ListGroup>
      ))}
      {tileSource?.attribution ? (
        <ListGroup>
          <ListRow title={t('offlineMaps')} subtitle={tileSource.attribution} />
        </ListGroup>
      ) : null}
      <AppText variant="caption" color={colors.textMuted} align="center">
        {t('photos')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl },
  catalogRow: { paddingVertical: spacing.md },
});
