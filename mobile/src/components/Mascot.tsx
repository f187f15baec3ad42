import { Image } from 'expo-image';
import { View } from 'react-native';
import mascot from '../../assets/mascot.webp';
import { Glow } from './Glow';

export function Mascot({ size, hasGlow = false }: { size: number; hasGlow?: boolean }) {
  const dimensions = { width: size, height: size };

  return (
    <View aria-hidden style={dimensions}>
      {hasGlow && <Glow size={size * 1.5} />}
      <Image source={mascot} style={dimensions} />
    </View>
  );
}
