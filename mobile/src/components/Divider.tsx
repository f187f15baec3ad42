import { StyleSheet, View } from 'react-native';
import { colors } from '../config/theme';

export function Divider({ color = colors.border }: { color?: string }) {
  return <View style={[styles.divider, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
