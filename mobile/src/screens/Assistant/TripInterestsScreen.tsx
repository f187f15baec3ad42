import { useMutation, useQuery } from '@tanstack/react-query';
import {
  interestsMessageSchema,
  type InterestsMessage,
  type TripPreferences,
} from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { AppText } from '../../components/AppText';
import { BottomActionBar } from '../../components/BottomActionBar';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { FieldError } from '../../components/FieldError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { colors } from '../../config/theme';
import { useDestinations } from '../../hooks/useDestinations';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { createInterestsMessage, fetchTripPreferences } from '../../services/assistant.api';
import {
  ensureThreadExists,
  invalidateMessages,
  invalidateThreadMetadata,
} from '../../services/assistantQueries';
import { PreferenceFields } from './interests/PreferenceFields';

export function TripInterestsScreen({ navigation, route }: RootScreenProps<'TripInterests'>) {
  const { t } = useTranslation('assistant');
  const { thread } = route.params;
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const destinationsQuery = useDestinations();
  const preferencesQuery = useQuery({
    queryKey: ['tripPreferences'],
    queryFn: () => fetchTripPreferences(runtime.apiClient),
    gcTime: 0,
  });
  // Each change gets a new `id`, so only a retry with equal values returns a stored reply.
  const [changes, setChanges] = useState<Partial<TripPreferences> & { id: string }>(() => ({
    id: createUuid(),
  }));
  const values = preferencesQuery.data && { ...preferencesQuery.data, ...changes };
  const message = interestsMessageSchema.safeParse(values).data;

  const submission = useMutation({
    mutationFn: async (validMessage: InterestsMessage) => {
      await ensureThreadExists(runtime, thread);
      await createInterestsMessage(runtime.apiClient, thread.id, validMessage);
      // A failed message would otherwise stay listed after the new itinerary.
      runtime.chatStore.getState().updateChat(thread.id, () => ({ outgoing: null }));
      void runtime.sessionStore.getState().syncUser();
      invalidateThreadMetadata(runtime, thread.id);
      await invalidateMessages(runtime, thread.id);
    },
  });

  function renderFields() {
    if (values && destinationsQuery.data) {
      return (
        <PreferenceFields
          destinations={destinationsQuery.data}
          values={values}
          onChange={(newChanges) => setChanges({ ...changes, ...newChanges, id: createUuid() })}
        />
      );
    }
    const error = preferencesQuery.error ?? destinationsQuery.error;
    const refetchForm = () =>
      Promise.all([preferencesQuery.refetch(), destinationsQuery.refetch()]);
    return error ? <ErrorState error={error} onRetry={refetchForm} /> : <SkeletonRows />;
  }

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('interestsForm.title')} />}
      footer={
        <BottomActionBar direction="column">
          <OfflineBanner message={t('offline')} style={null} />
          {submission.isError && <FieldError message={getErrorMessage(submission.error)} />}
          <AppText variant="footnote" color={colors.textMuted} align="center">
            {values && !message
              ? t('interestsForm.destinationRequired')
              : t('interestsForm.footnote')}
          </AppText>
          <Button
            label={t('interestsForm.submit')}
            icon="sparkles"
            isDisabled={!message || !isOnline}
            isLoading={submission.isPending}
            onPress={() =>
              message && submission.mutate(message, { onSuccess: () => navigation.goBack() })
            }
          />
        </BottomActionBar>
      }
    >
      {renderFields()}
    </Screen>
  );
}
