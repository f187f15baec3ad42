import { useDeferredValue, useEffect } from 'react';
import { useStore } from 'zustand';
import { useRootNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { RejectedChangesSheet } from './RejectedChangesSheet';
import { usePushMessages } from './usePushMessages';

/** Mounted once per session: opens invite links, push messages and the rejected changes. */
export function CollaborationHost() {
  const navigation = useRootNavigation();
  const { pendingInviteCode, setPendingInviteCode } = useStore(useRuntime().inviteStore);
  // Null in the first commit, in which the mounting navigator would overwrite a navigation.
  const inviteCode = useDeferredValue(pendingInviteCode, null);
  usePushMessages();

  useEffect(() => {
    if (!inviteCode) return;
    navigation.navigate('JoinFolder', { inviteCode });
    setPendingInviteCode(null);
  }, [navigation, inviteCode, setPendingInviteCode]);

  return <RejectedChangesSheet />;
}
