import type { PostSummary } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { ScalePressable, type ScalePressableProps } from '../../../components/ScalePressable';
import { colors, sizes, spacing } from '../../../config/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePostReactions } from './usePostReactions';

interface PostActionsProps {
  post: PostSummary;
  onCommentsPress: () => void;
}

export function PostActions({ post, onCommentsPress }: PostActionsProps) {
  const { t } = useTranslation('community');
  const { toggleLike, toggleSave } = usePostReactions(post);
  const toggleProps = { role: 'checkbox', hasHaptics: true, isDisabled: !useIsOnline() } as const;

  return (
    <View style={styles.row}>
      <PostAction
        {...toggleProps}
        aria-label={t('post.like', { count: post.likes })}
        aria-checked={post.isLiked}
        icon={post.isLiked ? 'heart' : 'heart-outline'}
        iconColor={post.isLiked ? colors.like : colors.text}
        count={post.likes}
        onPress={toggleLike}
      />
      <PostAction
        aria-label={t('post.comments', { count: post.commentCount })}
        icon="chatbubble-outline"
        count={post.commentCount}
        onPress={onCommentsPress}
      />
      <PostAction
        {...toggleProps}
        aria-label={t('post.save')}
        aria-checked={post.isSaved}
        icon={post.isSaved ? 'bookmark' : 'bookmark-outline'}
        iconColor={post.isSaved ? colors.link : colors.text}
        onPress={toggleSave}
        style={styles.trailingAction}
      />
    </View>
  );
}

interface PostActionProps extends ScalePressableProps {
  icon: IconName;
  iconColor?: string;
  count?: number;
}

function PostAction({ icon, iconColor, count = 0, style, ...pressableProps }: PostActionProps) {
  const { formatNumber } = useFormatters();

  return (
    <ScalePressable style={[styles.action, style]} {...pressableProps}>
      <Icon name={icon} size={22} color={iconColor} />
      {count > 0 && <AppText variant="label">{formatNumber(count)}</AppText>}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, marginTop: -6, marginHorizontal: -spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 11,
  },
  trailingAction: { marginLeft: 'auto' },
});
