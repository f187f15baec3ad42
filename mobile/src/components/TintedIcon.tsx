import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors } from '../config/theme';
import { Icon, type IconName } from './Icon';

interface TintedIconProps {
  name: IconName;
  /** A `#RRGGBB` color. */
  color?: string;
}

export function TintedIcon({ name, color = colors.link }: TintedIconProps) {
  return (
    <View style={[styles.tile, { backgroundColor: applyOpacity(color, 0.15) }]}>
      <Icon name={name} size={19} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
});
