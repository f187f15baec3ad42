import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../config/theme';
import { AppText } from '../AppText';
import { PinHalo } from './PinHalo';

const MAX_DISPLAYED_COUNT = 99;

export function ClusterPin({ count }: { count: number }) {
  return (
    <PinHalo color={colors.primary}>
      <View style={styles.circle}>
        <AppText variant="captionStrong" allowFontScaling={false}>
          {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
        </AppText>
      </View>
    </PinHalo>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 36,
    height: 36,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
