import './src/native/polyfills';
import { z } from 'zod';
import { createNativeAdapters } from './src/native/createNativeAdapters';
import { startPhoneApp } from './src/native/startPhoneApp';

const apiUrl = z
  .url('EXPO_PUBLIC_API_URL must be set to the URL of the API at build time')
  .parse(process.env.EXPO_PUBLIC_API_URL);

startPhoneApp(createNativeAdapters(apiUrl.replace(/\/$/, '')));
