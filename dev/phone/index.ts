import '@wayfinch/mobile/src/native/polyfills';
import { createFakeBillingService } from '@wayfinch/dev-preview/src/fakeBillingService';
import { createFakePushReceiver } from '@wayfinch/dev-preview/src/fakePushReceiver';
import { createNativeAdapters } from '@wayfinch/mobile/src/native/createNativeAdapters';
import { startPhoneApp } from '@wayfinch/mobile/src/native/startPhoneApp';
import Constants from 'expo-constants';

const DEV_API_PORT = 3000;

// The dev API runs on the machine that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

const nativeAdapters = createNativeAdapters(`http://${hostname}:${DEV_API_PORT}`);

startPhoneApp({
  ...nativeAdapters,
  pushService: createFakePushReceiver(nativeAdapters),
  billingService: createFakeBillingService(nativeAdapters.clock),
});
