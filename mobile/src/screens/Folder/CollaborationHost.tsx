import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRootNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { RejectedChangesSheet } from './RejectedChangesSheet';
import { usePushMessages } from './usePushMessages';

/** Mounted once per session: opens invite links, push messages and the rejected changes. */
export function CollaborationHost() {
  const navigation = useRootNavigation();
  const { pendingInviteCode, setPendingInviteCode } = useStore(useRuntime().inviteStore);
  usePushMessages();

  useEffect(() => {
    if (!pendingInviteCode) return;
    navigation.navigate('JoinFolder', { inviteCode: pendingInviteCode });
    setPendingInviteCode(null);
  }, [navigation, pendingInviteCode, setPendingInviteCode]);

  return <RejectedChangesSheet />;
}
