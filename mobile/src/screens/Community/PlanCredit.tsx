import type { Plan } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextLink } from '../../components/TextLink';
import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useRootNavigation } from '../../navigation/routes';

/** Names the author of a copied route. It opens the post, or the profile once the post is gone. */
export function PlanCredit({ credit }: { credit: NonNullable<Plan['credit']> }) {
  const { t } = useTranslation('community');
  const { formatUserName } = useFormatters();
  const navigation = useRootNavigation();
  const { postId, authorId, authorName } = credit;

  function openSource() {
    if (postId) navigation.navigate('PostDetail', { postId });
    else navigation.navigate('Profile', { userId: authorId });
  }

  return (
    <TextLink
      role="link"
      label={t('route.credit', { name: formatUserName({ displayName: authorName }) })}
      trailingIcon="chevron-forward"
      onPress={openSource}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginHorizontal: spacing.xl, marginBottom: -spacing.sm },
});
