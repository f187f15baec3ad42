import { openSettings } from 'expo-linking';
import type { AppAdapters } from '../adapters/appAdapters';
import { createNativeGuideNotifier } from './createNativeGuideNotifier';
import { createPortableAdapters } from './createPortableAdapters';
import { nativeBackgroundLocation } from './nativeBackgroundLocation';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeExternalApps } from './nativeExternalApps';
import { nativeFileSharing } from './nativeFileSharing';
import { nativeFileStorage } from './nativeFileStorage';
import { nativeImagePicker } from './nativeImagePicker';
import { nativeLocationSource } from './nativeLocationSource';
import { NativeMapView } from './NativeMapView';
import { nativeShareReceiver } from './nativeShareReceiver';
import { nativeSpeechSynthesizer } from './nativeSpeechSynthesizer';
import { secureTokenStorage } from './secureTokenStorage';

export function createNativeAdapters(apiUrl: string): AppAdapters {
  return {
    ...createPortableAdapters(apiUrl),
    tokenStorage: secureTokenStorage,
    fileStorage: nativeFileStorage,
    fileSharing: nativeFileSharing,
    locationSource: nativeLocationSource,
    backgroundLocation: nativeBackgroundLocation,
    guideNotifier: createNativeGuideNotifier(),
    speechSynthesizer: nativeSpeechSynthesizer,
    MapView: NativeMapView,
    DateTimePicker: NativeDateTimePicker,
    externalApps: nativeExternalApps,
    imagePicker: nativeImagePicker,
    shareReceiver: nativeShareReceiver,
    openSystemSettings: openSettings,
  };
}
