import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Button, type ButtonProps } from '../../../components/Button';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePlanSync } from '../../../hooks/usePlanStore';
import { useShowErrorToast } from '../../../hooks/useShowErrorToast';
import { useShowToast } from '../../../hooks/useShowToast';
import { useRootNavigation } from '../../../navigation/routes';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { copyPost } from '../../../services/community.api';
import { playSuccessHaptic } from '../../../utils/haptics';

interface CopyRouteButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  postId: string;
}

export function CopyRouteButton({ postId, ...buttonProps }: CopyRouteButtonProps) {
  const { t } = useTranslation('community');
  const { apiClient } = useRuntime();
  const { refetchPlan } = usePlanSync();
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  // Kept until a copy succeeds, so that a retry creates no second plan.
  const [newPlanId, setNewPlanId] = useState(() => createUuid());

  const copy = useMutation({
    mutationFn: async () => {
      const plan = await copyPost(apiClient, postId, newPlanId);
      await refetchPlan(plan.id);
      return plan;
    },
    onSuccess: ({ id: planId, title }) => {
      const openPlan = () => navigation.navigate('PlanDetail', { planId });
      setNewPlanId(createUuid());
      playSuccessHaptic();
      showToast({
        tone: 'success',
        message: t('route.copied'),
        detail: title,
        actions: [{ label: t('route.viewPlan'), onPress: openPlan }],
      });
    },
    onError: useShowErrorToast(),
  });

  return (
    <Button
      {...buttonProps}
      label={t('route.copy')}
      icon="copy-outline"
      isLoading={copy.isPending}
      isDisabled={!isOnline}
      onPress={() => copy.mutate()}
    />
  );
}
