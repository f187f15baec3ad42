import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { avatarColors, colors, radii } from '../config/theme';
import { useRuntime } from '../runtime/RuntimeContext';
import { selectByHash } from '../utils/selectByHash';
import { AppText } from './AppText';

export interface AvatarUser {
  id: string;
  displayName: string;
  /** A path on the API. */
  avatarUrl?: string | null;
}

/** The initial stays visible while the photo loads, or when it fails to. */
export function Avatar({ user, size = 40 }: { user: AvatarUser; size?: number }) {
  const { apiUrl } = useRuntime().adapters;
  const [initial = '?'] = user.displayName.trim();
  const backgroundColor = selectByHash(user.id, avatarColors);

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="heading"
        color={colors.cardText}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
      {user.avatarUrl ? (
        <Image
          source={apiUrl + user.avatarUrl}
          recyclingKey={user.id}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});
