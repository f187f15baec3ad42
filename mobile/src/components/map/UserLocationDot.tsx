import { StyleSheet, View } from 'react-native';
import { colors, mapColors, radii } from '../../config/theme';
import { PinHalo } from './PinHalo';

export function UserLocationDot() {
  return (
    <PinHalo color={mapColors.userLocation}>
      <View style={styles.dot} />
    </PinHalo>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: mapColors.userLocation,
  },
});
