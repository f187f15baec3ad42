import { Linking, Platform, Share } from 'react-native';
import type { ExternalApps } from '../adapters/externalApps';
import { createAppleMapsUrl, createGoogleMapsUrl } from '../utils/directionsUrl';

export const nativeExternalApps: ExternalApps = {
  shareText: async ({ title, message }) => {
    await Share.share({ title, message }, { subject: title, dialogTitle: title });
  },
  openDirections: async (request) => {
    const createUrl = Platform.OS === 'ios' ? createAppleMapsUrl : createGoogleMapsUrl;
    await Linking.openURL(createUrl(request));
  },
};
