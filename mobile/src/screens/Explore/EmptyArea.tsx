import type { Coordinates } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Mascot } from '../../components/Mascot';
import { SectionHeader } from '../../components/SectionHeader';
import { colors, spacing } from '../../config/theme';
import { useRootNavigation } from '../../navigation/routes';
import { DestinationGrid } from './DestinationGrid';

interface EmptyAreaProps {
  center: Coordinates;
  areaName?: string;
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function EmptyArea({ center, areaName, isFiltered, onClearFilter }: EmptyAreaProps) {
  const { t } = useTranslation('explore');
  const navigation = useRootNavigation();

  function askAssistant() {
    navigation.navigate('Assistant', { draftText: areaName && t('tripDraft', { name: areaName }) });
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.notice}>
        <Mascot size={44} />
        <View style={styles.texts}>
          <AppText variant="rowTitle">
            {t(isFiltered ? 'empty.categoryTitle' : 'empty.title')}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {t(isFiltered ? 'empty.categoryMessage' : 'empty.message')}
          </AppText>
        </View>
      </View>
      <Button
        label={t(isFiltered ? 'empty.showAll' : 'empty.planWithAssistant')}
        variant="secondary"
        size="medium"
        onPress={isFiltered ? onClearFilter : askAssistant}
      />
      <SectionHeader title={t('drawer.nearestDestinations')} />
    </View>
  );

  return <DestinationGrid variant="nearest" center={center} header={header} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, marginBottom: -spacing.sm },
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
