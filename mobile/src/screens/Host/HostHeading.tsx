import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Cover } from '../../components/Cover';
import type { IllustrationName } from '../../config/illustrations';
import { colors, radii, spacing, type Gradient } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

export interface HostCover {
  gradient: Gradient;
  illustrations: IllustrationName[];
}

interface HostHeadingProps {
  cover: HostCover;
  title: string;
  message: string;
  tag?: ReactNode;
}

export function HostHeading({ cover, title, message, tag }: HostHeadingProps) {
  const isShortScreen = useIsShortScreen();

  return (
    <>
      <Cover {...cover} height={isShortScreen ? 120 : 168} style={styles.cover} />
      <View style={styles.texts}>
        {tag}
        <AppText role="heading" variant="titleSmall">
          {title}
        </AppText>
        <AppText color={colors.textSecondary}>{message}</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: radii.featureCard },
  texts: { alignItems: 'flex-start', gap: 6, paddingHorizontal: spacing.xs },
});
