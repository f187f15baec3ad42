import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../config/theme';
import { AppText } from './AppText';
import { IllustrationScene, type IllustrationSceneProps } from './IllustrationScene';

interface EmptyStateProps extends IllustrationSceneProps {
  title: string;
  message?: string;
  /** Smaller, for a sheet or a section. */
  isCompact?: boolean;
  /** The next actions, as buttons. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  isCompact = false,
  children,
  ...sceneProps
}: EmptyStateProps) {
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <IllustrationScene {...sceneProps} size={isCompact ? 64 : 130} />
      <View style={styles.texts}>
        <AppText role="heading" variant={isCompact ? 'subheading' : 'titleSmall'} align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color={colors.textSecondary} align="center">
            {message}
          </AppText>
        ) : null}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 358,
    justifyContent: 'center',
    gap: spacing.xxxl,
    padding: spacing.lg,
  },
  compactContainer: { flexGrow: 0, gap: spacing.sm },
  texts: { gap: 6 },
  actions: { gap: 10, marginTop: spacing.lg },
});
