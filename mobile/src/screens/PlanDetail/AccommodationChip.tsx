import type { Coordinates, Place, Plan } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { Chip } from '../../components/Chip';
import { PlacePickerSheet } from '../../components/places/PlacePickerSheet';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';

export function AccommodationChip({ plan, center }: { plan: Plan; center: Coordinates | null }) {
  const { t } = useTranslation('plans');
  const editWithUndo = useUndoableEdit(plan.id);
  const { openDirections } = useExternalApps();
  const [openSheet, setOpenSheet] = useState<'menu' | 'picker' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { accommodation, travelMode } = plan;

  function setAccommodation(place: Place) {
    const message = t('accommodation.saved', { name: place.name });
    editWithUndo({ type: 'updatePlan', changes: { accommodationId: place.id } }, message, [place]);
  }

  function removeAccommodation() {
    editWithUndo(
      { type: 'updatePlan', changes: { accommodationId: null } },
      t('accommodation.removed'),
    );
  }

  return (
    <>
      <Chip
        icon="bed-outline"
        label={t(accommodation ? 'accommodation.label' : 'accommodation.add')}
        onPress={() => setOpenSheet(accommodation ? 'menu' : 'picker')}
      />
      {accommodation && (
        <ActionSheet
          isOpen={openSheet === 'menu'}
          onClose={closeSheet}
          title={accommodation.name}
          subtitle={t('accommodation.subtitle')}
          actions={[
            {
              label: t('directions'),
              icon: 'navigate',
              onPress: () => openDirections({ destination: accommodation, travelMode }),
            },
            {
              label: t('accommodation.change'),
              icon: 'bed',
              onPress: () => setOpenSheet('picker'),
            },
            {
              label: t('accommodation.remove'),
              icon: 'trash',
              isDestructive: true,
              onPress: removeAccommodation,
            },
          ]}
        />
      )}
      <PlacePickerSheet
        isOpen={openSheet === 'picker'}
        onClose={closeSheet}
        title={t('accommodation.pickerTitle')}
        center={accommodation ?? center}
        pinType="hotel"
        onSelect={setAccommodation}
      />
    </>
  );
}
