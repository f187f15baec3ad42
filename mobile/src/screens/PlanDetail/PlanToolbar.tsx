import { summarizePlan, type Plan } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { FloatingHeader } from '../../components/ScreenHeader';
import { useRootNavigation } from '../../navigation/routes';
import { InviteButton } from '../Folder/InviteButton';
import { ReconnectingMark } from '../Folder/ReconnectingMark';
import { PlanMenuButton } from '../Plans/PlanMenuButton';
import { EditPlanSheet } from './EditPlanSheet';
import { useSharePlan } from './useSharePlan';

interface PlanToolbarProps {
  plan: Plan;
  /** Undefined while the day has no stops. */
  onOpenRoute?: () => void;
  onAddStop: () => void;
}

/** The buttons that float over the map. */
export function PlanToolbar({ plan, onOpenRoute, onAddStop }: PlanToolbarProps) {
  const { t } = useTranslation('plans');
  const navigation = useRootNavigation();
  const sharePlan = useSharePlan();
  const [isEditing, setIsEditing] = useState(false);

  const menuActions: SheetAction[] = [
    { label: t('stop.add'), icon: 'add', onPress: onAddStop },
    {
      label: t('askAssistant'),
      icon: 'sparkles',
      onPress: () => navigation.push('Assistant', { planId: plan.id }),
    },
    { label: t('menu.share'), icon: 'share-outline', onPress: () => sharePlan(plan) },
    { label: t('menu.changeDates'), icon: 'calendar', onPress: () => setIsEditing(true) },
  ];

  return (
    <>
      <FloatingHeader
        backVariant="frosted"
        actions={
          <>
            {onOpenRoute && (
              <IconButton
                icon="map-outline"
                label={t('detail.showRoute')}
                variant="frosted"
                onPress={onOpenRoute}
              />
            )}
            <InviteButton plan={plan} />
            <PlanMenuButton
              plan={summarizePlan(plan)}
              variant="frosted"
              leadingActions={menuActions}
              onDelete={() => navigation.goBack()}
            />
          </>
        }
      >
        <ReconnectingMark />
      </FloatingHeader>
      <EditPlanSheet plan={plan} isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}
