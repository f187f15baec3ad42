import {
  createPrivatePlace,
  customPlaceNameSchema,
  MAX_CUSTOM_PLACE_NAME_LENGTH,
  type Coordinates,
  type Place,
} from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { v4 as createUuid } from 'uuid';
import type { MapCamera, MapViewport } from '../../adapters/mapView';
import { spacing } from '../../config/theme';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { BottomActionBar } from '../BottomActionBar';
import { Button } from '../Button';
import { AppMap } from '../map/AppMap';
import { PlacePin } from '../map/PlacePin';
import type { PlaceAppearance } from '../PlaceTile';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { Tag } from '../Tag';
import { TextField } from '../TextField';

export type PinType = 'pin' | 'hotel';

interface PinPickerProps {
  initialName: string;
  initialCenter: Coordinates | null;
  pinType: PinType;
  onSelect: (place: Place) => void;
  onBack: () => void;
}

const INITIAL_ZOOM = 15;
/** Below this zoom, the pin covers more than about 20 km. */
const MIN_PIN_ZOOM = 8;

/** A full-screen map that moves under a fixed pin, with a field for the pin's name. */
export function PinPicker({
  initialName,
  initialCenter,
  pinType,
  onSelect,
  onBack,
}: PinPickerProps) {
  const { t } = useTranslation('explore', { keyPrefix: 'pin' });
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [camera, setCamera] = useState<MapCamera>(
    initialCenter
      ? { type: 'center', center: initialCenter, zoom: INITIAL_ZOOM }
      : { type: 'fit', points: [] },
  );
  const validName = customPlaceNameSchema.safeParse(name).data;
  const nameError =
    name.trim() === ''
      ? t('nameRequired')
      : t('nameTooLong', { limit: MAX_CUSTOM_PLACE_NAME_LENGTH });
  const appearance: PlaceAppearance = { category: 'viewpoint', type: pinType };
  const isZoomedOut = viewport !== null && viewport.zoom < MIN_PIN_ZOOM;
  useHardwareBack(onBack);

  function movePin(center: Coordinates) {
    setCamera({ type: 'center', center, zoom: Math.max(viewport?.zoom ?? 0, MIN_PIN_ZOOM + 1) });
  }

  function submitPin() {
    setIsSubmitted(true);
    if (validName === undefined || !viewport || isZoomedOut) return;
    onSelect(
      createPrivatePlace({
        id: createUuid(),
        origin: 'custom',
        name: validName,
        ...appearance,
        ...viewport.center,
      }),
    );
  }

  const form = (
    <BottomActionBar direction="column" style={styles.form}>
      <TextField
        label={t('nameLabel')}
        placeholder={t(`namePlaceholder.${pinType}`)}
        value={name}
        characterLimit={MAX_CUSTOM_PLACE_NAME_LENGTH}
        error={isSubmitted && validName === undefined ? nameError : null}
        enterKeyHint="done"
        onChangeText={setName}
      />
      <Button label={t('submit')} isDisabled={!viewport || isZoomedOut} onPress={submitPin} />
    </BottomActionBar>
  );

  return (
    <Animated.View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      onAccessibilityEscape={onBack}
      aria-label={t('title')}
      entering={FadeIn}
      style={StyleSheet.absoluteFill}
    >
      <Screen header={<ScreenHeader title={t('title')} onBack={onBack} />} footer={form}>
        <AppMap
          label={t('mapLabel')}
          camera={camera}
          onViewportChange={setViewport}
          onPress={movePin}
        />
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <PlacePin place={appearance} isSelected />
          <View style={styles.hint}>
            <Tag label={isZoomedOut ? t('zoomHint') : t('moveHint')} tone="scrim" size="large" />
          </View>
        </View>
      </Screen>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingTop: spacing.lg },
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  hint: { position: 'absolute', top: spacing.md },
});
