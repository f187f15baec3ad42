import { useMutation } from '@tanstack/react-query';
import { MAX_COMMENT_LENGTH, type NewComment } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BottomActionBar } from '../../../components/BottomActionBar';
import { FieldError } from '../../../components/FieldError';
import { MessageComposer } from '../../../components/MessageComposer';
import { useConsent } from '../../../hooks/useConsent';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { createComment } from '../../../services/community.api';
import { invalidatePost } from '../../../services/communityQueries';
import { TermsSheet } from '../TermsSheet';

export function CommentComposer({ postId, onSent }: { postId: string; onSent: () => void }) {
  const { t } = useTranslation('community');
  const { apiClient, queryClient, postDraftStore } = useRuntime();
  const { commentDraftsByPostId, setCommentText, removeSentComment } = useStore(postDraftStore);
  const { runWithConsent, consentSheetProps } = useConsent('hasAcceptedTerms');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const draft = commentDraftsByPostId[postId];

  const send = useMutation({
    mutationFn: async (comment: NewComment) => {
      await createComment(apiClient, postId, comment);
      removeSentComment(postId, comment.text);
      onSent();
      await invalidatePost(queryClient, postId);
    },
  });

  return (
    <BottomActionBar direction="column">
      {send.isError && <FieldError message={getErrorMessage(send.error)} />}
      <MessageComposer
        label={t('comments.field')}
        sendLabel={t('comments.send')}
        placeholder={t('comments.placeholder')}
        value={draft?.text ?? ''}
        maxLength={MAX_COMMENT_LENGTH}
        canSend={isOnline}
        isSending={send.isPending}
        onChangeText={(text) => setCommentText(postId, text)}
        onSend={() => draft && runWithConsent(() => send.mutate(draft))}
      />
      <TermsSheet {...consentSheetProps} />
    </BottomActionBar>
  );
}
