import { MAX_MESSAGE_LENGTH } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { MessageComposer } from '../../components/MessageComposer';
import { useChatContext } from './ChatContext';
import { useLocalChat, useUpdateLocalChat } from './useLocalChat';

/** `isNewTrip` is false once there is an itinerary or a plan to change. */
export function Composer({ isNewTrip }: { isNewTrip: boolean }) {
  const { t } = useTranslation('assistant');
  const { threadId, canSend, sendText } = useChatContext();
  const draftText = useLocalChat(threadId, (chat) => chat.draftText);
  const updateChat = useUpdateLocalChat(threadId);

  return (
    <MessageComposer
      label={t('composer.label')}
      sendLabel={t('composer.send')}
      placeholder={isNewTrip ? t('composer.firstPlaceholder') : t('composer.nextPlaceholder')}
      value={draftText}
      maxLength={MAX_MESSAGE_LENGTH}
      canSend={canSend}
      isMainAction={isNewTrip}
      onChangeText={(text) => updateChat(() => ({ draftText: text }))}
      onSend={sendText}
    />
  );
}
