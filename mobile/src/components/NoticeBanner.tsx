import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, colors, radii, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { TextLink } from './TextLink';

interface NoticeBannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof noticeTones;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

const noticeTones = {
  info: { color: colors.link, defaultIcon: 'information-circle' },
  success: { color: colors.success, defaultIcon: 'checkmark-circle' },
  warning: { color: colors.warning, defaultIcon: 'warning' },
  error: { color: colors.error, defaultIcon: 'alert-circle' },
} as const;

/** Opaque, so it is also readable over a map. */
export function NoticeBanner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  onDismiss,
  style,
}: NoticeBannerProps) {
  const { t } = useTranslation('common');
  const { color, defaultIcon } = noticeTones[tone];
  // Two trailing controls would leave the message too narrow a column.
  const isActionBelow = onDismiss !== undefined;

  return (
    <View style={[styles.banner, { borderColor: applyOpacity(color, 0.35) }, style]}>
      <Icon name={icon ?? defaultIcon} color={color} />
      <View style={[styles.content, !isActionBelow && styles.inlineContent]}>
        <View accessible role="alert" aria-live="polite" style={styles.texts}>
          {title ? <AppText variant="label">{title}</AppText> : null}
          <AppText variant="caption" color={title ? colors.textSecondary : colors.text}>
            {message}
          </AppText>
        </View>
        {action && (
          <TextLink {...action} style={isActionBelow ? styles.actionBelow : styles.inlineAction} />
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('dismiss')}
          variant="ghost"
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  content: { flex: 1 },
  inlineContent: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 10,
  },
  texts: { flexShrink: 1, gap: 2, paddingVertical: spacing.md },
  inlineAction: { maxWidth: '42%' },
  actionBelow: { alignSelf: 'flex-start', marginTop: -spacing.xl },
  dismissButton: { marginHorizontal: -10 },
});
