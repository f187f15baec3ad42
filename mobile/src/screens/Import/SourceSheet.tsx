import type { ImportJob } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { colors, radii, spacing } from '../../config/theme';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';

interface SourceSheetProps extends SheetControlProps {
  job: ImportJob;
  onDelete: () => void;
}

export function SourceSheet({ job, onDelete, ...sheetProps }: SourceSheetProps) {
  const { t } = useTranslation('import');
  const { openUrl } = useOpenWebPage();
  const { sourceType, sourceUrl, texts } = job;

  return (
    <Sheet
      title={t('source.sheetTitle')}
      subtitle={texts.length > 0 ? t(`source.note.${sourceType}`) : t('source.noText')}
      {...sheetProps}
    >
      {texts.map(({ source, text }) => (
        <View key={source} style={styles.text}>
          <AppText variant="captionStrong" color={colors.link}>
            {t(`source.heading.${source}`)}
          </AppText>
          <AppText selectable color={colors.textSecondary}>
            {text || t('source.noText')}
          </AppText>
        </View>
      ))}
      <View>
        {sourceUrl !== null && (
          <ListRow
            icon="open-outline"
            title={t('source.openPost')}
            hasChevron={false}
            onPress={() => openUrl(sourceUrl)}
          />
        )}
        <ListRow
          icon="trash"
          title={t('source.delete')}
          isDestructive
          hasChevron={false}
          onPress={onDelete}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
});
