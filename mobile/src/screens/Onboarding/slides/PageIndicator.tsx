import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../config/theme';

export function PageIndicator({ pageIndex, pageCount }: { pageIndex: number; pageCount: number }) {
  const { t } = useTranslation('onboarding');

  return (
    <View
      accessible
      role="img"
      aria-label={t('slidePosition', { number: pageIndex + 1, total: pageCount })}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.track },
  currentDot: { width: 28, backgroundColor: colors.text },
});
