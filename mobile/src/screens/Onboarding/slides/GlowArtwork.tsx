import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glow } from '../../../components/Glow';
import { spacing } from '../../../config/theme';
import type { ArtworkProps } from './MapArtwork';

/** Centers `children` over a glow, below the header. */
export function GlowArtwork({ topInset, children }: PropsWithChildren<ArtworkProps>) {
  return (
    <View style={[styles.artwork, { marginTop: topInset }]}>
      <Glow size={440} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxxl,
    paddingBottom: spacing.md,
  },
});
