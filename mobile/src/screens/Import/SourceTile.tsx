import type { LinkPlatform } from '@wayfinch/common';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { GradientView } from '../../components/GradientView';
import { Icon } from '../../components/Icon';
import { gradients } from '../../config/theme';

interface SourceTileProps {
  /** Null for a screenshot. */
  platform: LinkPlatform | null;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function SourceTile({ platform, size = 44, style }: SourceTileProps) {
  return (
    <GradientView
      gradient={gradients[platform ?? 'primary']}
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }, style]}
    >
      <Icon name={platform ? `logo-${platform}` : 'image'} size={size / 2} />
    </GradientView>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
