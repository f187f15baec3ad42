import type { PublicUser } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes } from '../config/theme';
import { useFollow } from '../hooks/useFollow';
import { useFormatters } from '../hooks/useFormatters';
import { Button } from './Button';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';

interface FollowButtonProps {
  user: PublicUser;
  /** An icon with no text, for a list row. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FollowButton({ user, isCompact = false, style }: FollowButtonProps) {
  const { t } = useTranslation('passport');
  const { isFollowed, toggleFollow } = useFollow(user.id);
  const name = useFormatters().formatUserName(user);
  const pressableProps = {
    'aria-label': t(isFollowed ? 'follow.followingName' : 'follow.followName', { name }),
    hasHaptics: true,
    onPress: toggleFollow,
  };

  if (isCompact) {
    return (
      <ScalePressable style={[styles.touchTarget, style]} {...pressableProps}>
        <View style={[styles.circle, isFollowed && styles.followedCircle]}>
          <Icon
            name={isFollowed ? 'checkmark' : 'person-add'}
            size={isFollowed ? 17 : 14}
            color={isFollowed ? colors.text : colors.textSecondary}
          />
        </View>
      </ScalePressable>
    );
  }

  return (
    <Button
      label={t(isFollowed ? 'follow.following' : 'follow.follow')}
      icon={isFollowed ? 'checkmark' : 'person-add'}
      variant={isFollowed ? 'secondary' : 'solid'}
      size="medium"
      style={style}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  followedCircle: { backgroundColor: colors.primary },
});
