import type { Suggestion } from '@wayfinch/common';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveBar, type SaveBarAction } from '../../../components/plans/SaveBar';
import { SaveResultBar } from '../../../components/plans/SaveResultBar';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { usePlanList } from '../../../hooks/usePlanList';
import { useViewPlan } from '../../../hooks/useViewPlan';
import { omitDuplicateStops } from '../../../utils/createSaveEdit';
import type { ItineraryReply } from '../itinerary/scheduleItinerary';
import { createPlanUpdate, type PlanUpdate } from './createPlanUpdate';
import { findBaseline } from './findBaseline';
import { useItinerarySaving, type ItinerarySavingOptions } from './useItinerarySaving';

interface ItinerarySaveBarProps extends ItinerarySavingOptions {
  loadedReplies: ItineraryReply[];
}

function usePlanUpdate({ reply, loadedReplies, link, target }: ItinerarySaveBarProps) {
  const userId = useCurrentUser().id;
  const { planId, savedMessageId } = link;
  const { plan } = target;

  return useMemo(() => {
    if (plan?.id !== planId) return null;
    const baseline = findBaseline(reply, loadedReplies, savedMessageId);
    return baseline && createPlanUpdate({ plan, baseline, revision: reply, userId });
  }, [loadedReplies, plan, planId, reply, savedMessageId, userId]);
}

export function ItinerarySaveBar(props: ItinerarySaveBarProps) {
  const { t } = useTranslation('assistant');
  const { reply, link, target } = props;
  const { plans } = usePlanList();
  const viewPlan = useViewPlan();
  const update = usePlanUpdate(props);
  const saving = useItinerarySaving(props);
  if (saving.result)
    return <SaveResultBar result={saving.result} onDismiss={saving.dismissResult} />;

  const countUnsaved = (suggestions: Suggestion[]) =>
    omitDuplicateStops(target.plan, suggestions).length;

  function formatUpdateLabel({ addedPlaces, removedCount }: PlanUpdate): string {
    const counts = [
      addedPlaces.length > 0 && `+${addedPlaces.length}`,
      removedCount > 0 && `−${removedCount}`,
    ]
      .filter(Boolean)
      .join(', ');
    return counts ? t('save.updateWithCounts', { counts }) : t('save.update');
  }

  function getAction(): SaveBarAction {
    const selected = reply.suggestions.filter(({ placeId }) =>
      saving.selectedPlaceIds.includes(placeId),
    );
    if (countUnsaved(selected) > 0) {
      // Keeping the earlier reply as the baseline leaves the rest of the update on offer.
      const savedMessageId = update ? link.savedMessageId : reply.id;
      return {
        label: t('save.selected', { placeCount: countUnsaved(selected) }),
        onPress: () => void saving.saveSuggestions(selected, savedMessageId),
      };
    }
    if (update) {
      return {
        label: formatUpdateLabel(update),
        icon: 'sync',
        onPress: () => saving.applyUpdate(update),
      };
    }

    const { planId } = target;
    const placeCount = countUnsaved(reply.suggestions);
    if (planId && placeCount === 0) {
      return {
        label: t('save.viewPlan'),
        icon: 'checkmark-circle',
        onPress: () => viewPlan(planId),
      };
    }
    return {
      label: t('save.all', { placeCount }),
      isDisabled: placeCount === 0,
      onPress: () => void saving.saveSuggestions(reply.suggestions, reply.id),
    };
  }

  return (
    <SaveBar
      targetPlan={target.plan ?? plans.find(({ id }) => id === target.planId) ?? null}
      newPlanTitle={reply.itinerary.title}
      onTargetChange={target.selectPlan}
      action={{ ...getAction(), isLoading: target.isLoading }}
    />
  );
}
