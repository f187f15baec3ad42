import { StyleSheet, View } from 'react-native';
import { colors } from '../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }) {
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle" size={18} color={colors.error} />
      <AppText variant="bodyStrong" color={colors.error} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1, fontSize: 14 },
});
