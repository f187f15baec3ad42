import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import type { ToastOptions } from '../stores/toast.store';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextLink } from './TextLink';

const toastTones = {
  success: { backgroundColor: colors.success, icon: 'checkmark' },
  info: { backgroundColor: colors.link, icon: 'information' },
  error: { backgroundColor: colors.error, icon: 'alert' },
} as const;

/** The confirmation pill. `ToastHost` floats it; a screen can also render it inline. */
export function Toast({ message, detail, tone = 'info', actions = [] }: ToastOptions) {
  const { backgroundColor, icon } = toastTones[tone];

  return (
    <View style={styles.toast}>
      <View style={[styles.iconCircle, { backgroundColor }]}>
        <Icon name={icon} color={colors.cardText} />
      </View>
      <View accessible role="status" style={styles.texts}>
        <AppText variant="label">{message}</AppText>
        {detail ? (
          <AppText variant="caption" color={colors.textMuted} numberOfLines={2}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {actions.map((action, index) => (
        <TextLink
          key={action.label}
          label={action.label}
          color={index === actions.length - 1 ? colors.link : colors.textSecondary}
          onPress={action.onPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    paddingRight: spacing.lg,
    borderRadius: radii.featureCard,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  iconCircle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  texts: { flex: 1, paddingLeft: 6, paddingVertical: spacing.sm },
});
