import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';

const TOKENS_KEY = 'rotaloom.tokens';
const UNREVOKED_TOKEN_KEY = 'rotaloom.unrevokedToken';

// Keeps the tokens out of backups, and writable when a refresh finishes after the phone has been locked.
const STORE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** @param {object} secureStore expo-secure-store, or an object with its three item functions. */
export function createTokenStorage(secureStore) {
  const loadValue = async (key) => JSON.parse(await secureStore.getItemAsync(key, STORE_OPTIONS));
  const saveValue = (key, value) => secureStore.setItemAsync(key, JSON.stringify(value), STORE_OPTIONS);
  const deleteValue = (key) => secureStore.deleteItemAsync(key, STORE_OPTIONS);

  return {
    loadTokens: () => loadValue(TOKENS_KEY),
    saveTokens: (tokens) => saveValue(TOKENS_KEY, tokens),
    deleteTokens: () => deleteValue(TOKENS_KEY),
    // The refresh token of a sign-out that the server has not acknowledged yet.
    loadUnrevokedToken: () => loadValue(UNREVOKED_TOKEN_KEY),
    saveUnrevokedToken: (refreshToken) => saveValue(UNREVOKED_TOKEN_KEY, refreshToken),
    deleteUnrevokedToken: () => deleteValue(UNREVOKED_TOKEN_KEY),
  };
}
