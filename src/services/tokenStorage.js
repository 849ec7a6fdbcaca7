import * as SecureStore from 'expo-secure-store';

const TOKENS_KEY = 'rotaloom.tokens';

// Keeps the tokens out of backups, and readable when a refresh finishes after the phone has been locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  loadTokens: async () => JSON.parse(await SecureStore.getItemAsync(TOKENS_KEY, STORE_OPTIONS)),
  saveTokens: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), STORE_OPTIONS),
  deleteTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, STORE_OPTIONS),
};
