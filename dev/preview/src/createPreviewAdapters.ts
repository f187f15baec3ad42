import type { AppAdapters } from '@wayfinch/mobile/src/adapters/appAdapters';
import { createPortableAdapters } from '@wayfinch/mobile/src/native/createPortableAdapters';
import { apiUrl } from './apiUrl';
import { PreviewDateTimePicker } from './dateTimePicker/PreviewDateTimePicker';
import { createFakeBillingService } from './fakeBillingService';
import { createFakePushReceiver } from './fakePushReceiver';
import { PreviewMapView } from './map/PreviewMapView';
import { previewExternalApps } from './previewExternalApps';
import { previewFileSharing } from './previewFileSharing';
import { previewFileStorage } from './previewFileStorage';
import {
  GRANTED_PERMISSIONS,
  previewBackgroundLocation,
  previewGuideNotifier,
  previewLocationSource,
  setSimulatedPermissions,
} from './previewLocationSource';
import { previewImagePicker } from './previewImagePicker';
import { previewShareReceiver } from './previewShareReceiver';
import { previewSpeechSynthesizer } from './previewSpeechSynthesizer';
import { previewTokenStorage } from './previewTokenStorage';

export function createPreviewAdapters(): AppAdapters {
  const portableAdapters = createPortableAdapters(apiUrl);
  return {
    ...portableAdapters,
    pushService: createFakePushReceiver(portableAdapters),
    billingService: createFakeBillingService(portableAdapters.clock),
    tokenStorage: previewTokenStorage,
    fileStorage: previewFileStorage,
    fileSharing: previewFileSharing,
    locationSource: previewLocationSource,
    backgroundLocation: previewBackgroundLocation,
    guideNotifier: previewGuideNotifier,
    speechSynthesizer: previewSpeechSynthesizer,
    MapView: PreviewMapView,
    DateTimePicker: PreviewDateTimePicker,
    externalApps: previewExternalApps,
    imagePicker: previewImagePicker,
    shareReceiver: previewShareReceiver,
    openSystemSettings: () => Promise.resolve(setSimulatedPermissions(GRANTED_PERMISSIONS)),
  };
}
