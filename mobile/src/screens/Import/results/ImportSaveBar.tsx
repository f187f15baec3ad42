import type { Place } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveBar } from '../../../components/plans/SaveBar';
import { SaveResultBar } from '../../../components/plans/SaveResultBar';
import { usePlanList } from '../../../hooks/usePlanList';
import { useSaveToPlan, type SaveResult } from '../../../hooks/useSaveToPlan';

interface ImportSaveBarProps {
  selectedPlaces: Place[];
  cityName: string | undefined;
}

export function ImportSaveBar({ selectedPlaces, cityName }: ImportSaveBarProps) {
  const { t } = useTranslation('import');
  const { plans } = usePlanList();
  const saveToPlan = useSaveToPlan();
  const [targetPlanId, setTargetPlanId] = useState<string | null>(null);
  const [lastSave, setLastSave] = useState<{ result: SaveResult; selectionKey: string } | null>(
    null,
  );
  const targetPlan = plans.find(({ id }) => id === targetPlanId) ?? null;
  const title = cityName ? t('results.cityPlanTitle', { city: cityName }) : t('results.planTitle');
  const selectionKey = selectedPlaces.map(({ id }) => id).join();

  async function savePlaces(): Promise<void> {
    // In an existing plan the places go to Ideas, so its days keep their schedule.
    const dayNumber = targetPlan ? null : 1;
    const stops = selectedPlaces.map((place) => ({ place, dayNumber }));
    const result = await saveToPlan({ planId: targetPlan?.id ?? null, title, stops });
    if (!result) return;
    setTargetPlanId(result.planId);
    setLastSave({ result, selectionKey });
  }

  if (lastSave?.selectionKey === selectionKey) {
    return <SaveResultBar result={lastSave.result} onDismiss={() => setLastSave(null)} />;
  }

  return (
    <SaveBar
      targetPlan={targetPlan}
      newPlanTitle={title}
      onTargetChange={setTargetPlanId}
      action={{
        label: t('results.addToPlan', { placeCount: selectedPlaces.length }),
        isDisabled: selectedPlaces.length === 0,
        onPress: () => void savePlaces(),
      }}
    />
  );
}
