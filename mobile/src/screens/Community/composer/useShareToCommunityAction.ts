import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../../components/ActionSheet';
import { useRootNavigation } from '../../../navigation/routes';
import { useRuntime } from '../../../runtime/RuntimeContext';

/** Returns the menu action that opens the composer with `planId` selected. */
export function useShareToCommunityAction(planId: string): SheetAction {
  const { t } = useTranslation('community');
  const { postDraftStore } = useRuntime();
  const navigation = useRootNavigation();

  function openComposer() {
    postDraftStore.getState().selectPlan(planId);
    navigation.navigate('PostComposer');
  }

  return { label: t('composer.sharePlan'), icon: 'people', onPress: openComposer };
}
