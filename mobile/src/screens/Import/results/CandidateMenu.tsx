import {
  customPlaceNameSchema,
  MAX_CUSTOM_PLACE_NAME_LENGTH,
  type ImportCandidate,
} from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { PromptSheet } from '../../../components/PromptSheet';
import { colors } from '../../../config/theme';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { useCandidateEdits } from './useCandidateEdits';

export function CandidateMenu({ jobId, candidate }: { jobId: string; candidate: ImportCandidate }) {
  const { t } = useTranslation('import');
  const openPlace = useOpenPlace();
  const { renameCandidate, removeCandidate } = useCandidateEdits(jobId);
  const [openSheet, setOpenSheet] = useState<'menu' | 'name' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { id, name, place } = candidate;

  const actions: SheetAction[] = [
    { label: t('results.editName'), icon: 'pencil', onPress: () => setOpenSheet('name') },
    {
      label: t('results.remove'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => removeCandidate(candidate),
    },
  ];
  if (place) {
    actions.unshift({
      label: t('results.openPlace'),
      icon: 'location',
      onPress: () => openPlace(place),
    });
  }

  function validateName(value: string): string | null {
    if (customPlaceNameSchema.safeParse(value).success) return null;
    return t('results.nameInvalid', { maxLength: MAX_CUSTOM_PLACE_NAME_LENGTH });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="ghost"
        iconColor={place ? colors.cardTextMuted : colors.textMuted}
        label={t('results.options', { name })}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={name}
        actions={actions}
      />
      <PromptSheet
        isOpen={openSheet === 'name'}
        onClose={closeSheet}
        title={t('results.editName')}
        subtitle={t('results.editNameHint')}
        label={t('results.nameLabel')}
        initialValue={name}
        validateValue={validateName}
        onSubmit={(newName) => renameCandidate(id, newName)}
      />
    </>
  );
}
