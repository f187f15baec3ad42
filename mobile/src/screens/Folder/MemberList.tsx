import type { Folder, FolderMember } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SheetAction } from '../../components/ActionSheet';
import { Avatar } from '../../components/Avatar';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet';
import { ContentMenu } from '../../components/ContentMenu';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Tag } from '../../components/Tag';
import { spacing } from '../../config/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePlanStore } from '../../hooks/usePlanStore';
import { useFolderActions } from './useFolderActions';
import { useFolderTexts } from './useFolderTexts';

export function MemberList({ folder }: { folder: Folder }) {
  const { t } = useTranslation('sync');

  return (
    <View style={styles.section}>
      <SectionHeader title={t('detail.members')} />
      <ListGroup>
        {folder.members.map((member) => (
          <MemberRow key={member.id} folder={folder} member={member} />
        ))}
      </ListGroup>
    </View>
  );
}

function MemberRow({ folder, member }: { folder: Folder; member: FolderMember }) {
  const { t } = useTranslation('sync');
  const { removeMember } = useFolderActions();
  const name = useFolderTexts().formatUserName(member);
  const userId = useCurrentUser().id;
  const isConnected = usePlanStore((state) =>
    state.presence[folder.id]?.some((entry) => entry.userId === member.id),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const isCurrentUser = member.id === userId;

  const removeAction: SheetAction = {
    label: t('remove.action', { name }),
    icon: 'person-remove',
    isDestructive: true,
    onPress: () => setIsConfirming(true),
  };
  const trailing = !isCurrentUser && (
    <View style={styles.trailing}>
      {isConnected && <Tag label={t('detail.online')} tone="success" style={styles.tag} />}
      <ContentMenu
        target={{ targetType: 'profile', targetId: member.id }}
        author={member}
        actions={folder.ownerId === userId ? [removeAction] : []}
      />
    </View>
  );

  return (
    <>
      <ListRow
        title={isCurrentUser ? t('detail.you', { name }) : name}
        subtitle={t(`detail.${member.role}`)}
        leading={<Avatar user={member} />}
        trailing={trailing}
      />
      {isConfirming && (
        <ConfirmRequestSheet
          title={t('remove.title', { name })}
          message={t('remove.message')}
          confirmLabel={t('remove.confirm')}
          sendRequest={() => removeMember(folder.id, member.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  tag: { alignSelf: 'center' },
});
