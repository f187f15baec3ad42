import type { ImportJob } from '@wayfinch/common';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { Button, type ButtonProps } from '../../../components/Button';
import { PlacePickerSheet } from '../../../components/places/PlacePickerSheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useCandidateEdits } from './useCandidateEdits';

interface AddPlaceButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'variant'> {
  job: ImportJob;
}

/** Adds a searched place or a dropped pin to the results of `job`. */
export function AddPlaceButton({ job, ...buttonProps }: AddPlaceButtonProps) {
  const isOnline = useIsOnline();
  const { setCandidatePlace } = useCandidateEdits(job.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Button {...buttonProps} isDisabled={!isOnline} onPress={() => setIsPickerOpen(true)} />
      <PlacePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={buttonProps.label}
        center={job.area}
        onSelect={(place) => setCandidatePlace(createUuid(), place)}
      />
    </>
  );
}
