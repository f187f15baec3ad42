import type { TokenStorage } from '@wayfinch/mobile/src/adapters/storage';
import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'preview:token';

export const previewTokenStorage: TokenStorage = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
