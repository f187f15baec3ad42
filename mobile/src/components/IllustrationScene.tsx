import { StyleSheet, View } from 'react-native';
import type { IllustrationName } from '../config/illustrations';
import { Glow } from './Glow';
import { Illustration } from './Illustration';

export interface IllustrationSceneProps {
  illustration: IllustrationName;
  /** Smaller illustrations at the lower left and the upper right. */
  accents?: readonly [IllustrationName, IllustrationName];
}

/** `size` is that of the main illustration. */
export function IllustrationScene({
  illustration,
  accents,
  size,
}: IllustrationSceneProps & { size: number }) {
  const accentSize = size * 0.46;

  return (
    <View style={[styles.scene, { width: size * 1.75, height: size * 1.25 }]}>
      <Glow size={size * 1.8} />
      <Illustration name={illustration} size={size} />
      {accents && (
        <>
          <Illustration name={accents[0]} size={accentSize} style={styles.lowerAccent} />
          <Illustration name={accents[1]} size={accentSize} style={styles.upperAccent} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  lowerAccent: { position: 'absolute', left: 0, bottom: 0, transform: [{ rotate: '-14deg' }] },
  upperAccent: { position: 'absolute', right: 0, top: 0, transform: [{ rotate: '12deg' }] },
});
