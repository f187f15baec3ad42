import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../config/theme';
import { AppText } from './AppText';
import { Avatar, type AvatarUser } from './Avatar';

interface AvatarStackProps {
  users: AvatarUser[];
  /** Read by screen readers. Defaults to the users' names. */
  label?: string;
  /** These users get a ring. */
  onlineUserIds?: string[];
  /** The color behind the stack, which separates the avatars. */
  backgroundColor?: string;
}

const MAX_VISIBLE_AVATARS = 3;
const AVATAR_SIZE = 30;
const AVATAR_OVERLAP = 14;

export function AvatarStack({
  users,
  label,
  onlineUserIds = [],
  backgroundColor = colors.background,
}: AvatarStackProps) {
  const overflowCount = users.length - MAX_VISIBLE_AVATARS;

  return (
    <View
      accessible
      role="img"
      aria-label={label ?? users.map((user) => user.displayName).join(', ')}
      style={styles.stack}
    >
      {users.slice(0, MAX_VISIBLE_AVATARS).map((user) => (
        <View
          key={user.id}
          style={[styles.ring, onlineUserIds.includes(user.id) && styles.onlineRing]}
        >
          <View style={[styles.separator, { backgroundColor }]}>
            <Avatar user={user} size={AVATAR_SIZE} />
          </View>
        </View>
      ))}
      {overflowCount > 0 && (
        <View style={styles.ring}>
          <View style={[styles.overflow, { minWidth: AVATAR_SIZE, height: AVATAR_SIZE }]}>
            <AppText variant="tag" allowFontScaling={false}>{`+${overflowCount}`}</AppText>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', alignItems: 'center', paddingLeft: AVATAR_OVERLAP },
  ring: {
    marginLeft: -AVATAR_OVERLAP,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  onlineRing: { borderColor: colors.success },
  separator: { padding: 2, borderRadius: radii.round },
  overflow: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
});
