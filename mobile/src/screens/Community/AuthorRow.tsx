import type { Author } from '@wayfinch/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { ScalePressable } from '../../components/ScalePressable';
import { Tag } from '../../components/Tag';
import { colors, sizes, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useRootNavigation } from '../../navigation/routes';

interface AuthorRowProps {
  author: Author;
  caption: string;
  menu: ReactNode;
}

export const AUTHOR_AVATAR_SIZE = 40;

/** The heading of a post or a comment. It opens the author's profile. */
export function AuthorRow({ author, caption, menu }: AuthorRowProps) {
  const { t } = useTranslation('community');
  const { formatUserName } = useFormatters();
  const navigation = useRootNavigation();

  return (
    <View style={styles.row}>
      <ScalePressable
        role="link"
        onPress={() => navigation.navigate('Profile', { userId: author.id })}
        style={styles.link}
      >
        <Avatar user={author} size={AUTHOR_AVATAR_SIZE} />
        <View style={styles.texts}>
          <View style={styles.nameRow}>
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {formatUserName(author)}
            </AppText>
            {author.isHost && (
              <Tag
                label={t('hostBadge')}
                tone="accent"
                icon="shield-checkmark"
                style={styles.badge}
              />
            )}
          </View>
          <AppText variant="caption" color={colors.textMuted} numberOfLines={1}>
            {caption}
          </AppText>
        </View>
      </ScalePressable>
      {menu}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  link: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', gap: 6 },
  name: { flexShrink: 1 },
  badge: { alignSelf: 'center' },
});
