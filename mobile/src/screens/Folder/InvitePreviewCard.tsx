import type { InvitePreview } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Cover } from '../../components/Cover';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { colors, gradients, radii, spacing } from '../../config/theme';
import { useFolderTexts } from './useFolderTexts';

const AVATAR_SIZE = 52;

export function InvitePreviewCard({
  invite,
  isMember,
}: {
  invite: InvitePreview;
  isMember: boolean;
}) {
  const { t } = useTranslation('sync');
  const ownerName = useFolderTexts().formatUserName(invite.owner);
  const planCount = t('folders.planCount', { count: invite.planCount });
  const memberCount = t('folders.memberCount', { count: invite.memberCount });

  return (
    <View style={styles.container}>
      <Card variant="light" isPadded={false} style={styles.card}>
        <Cover
          gradient={gradients.sunset}
          illustrations={['suitcase', 'map', 'camera']}
          height={150}
        />
        <View style={styles.body}>
          <Avatar user={invite.owner} size={AVATAR_SIZE} />
          <View style={styles.texts}>
            <AppText variant="captionStrong" color={colors.cardLink}>
              {isMember ? t('join.alreadyMember') : t('join.intro', { name: ownerName })}
            </AppText>
            <AppText role="heading" variant="heading" color={colors.cardText}>
              {invite.name}
            </AppText>
            <AppText variant="caption" color={colors.cardTextMuted}>
              {`${planCount} · ${memberCount}`}
            </AppText>
          </View>
        </View>
      </Card>
      <ListGroup>
        <ListRow icon="people" title={t('join.editTitle')} subtitle={t('join.editMessage')} />
        <ListRow
          icon="lock-closed"
          iconColor={colors.success}
          title={t('join.privacyTitle')}
          subtitle={t('join.privacyMessage')}
        />
      </ListGroup>
    </View>
  );
}

export function InvitePreviewSkeleton() {
  return (
    <SkeletonGroup style={styles.container}>
      <Skeleton height={244} radius={radii.featureCard} />
      <Skeleton height={150} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, marginTop: spacing.sm },
  card: { borderRadius: radii.featureCard },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1 },
});
