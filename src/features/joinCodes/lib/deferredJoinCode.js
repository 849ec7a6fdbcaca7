// The code of a link that was opened while signed out. It is stored, so it also survives a restart during sign-up.
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'rotaloom.deferredJoinCode';

export const deferJoinCode = (code) => AsyncStorage.setItem(STORAGE_KEY, code);

/** Returns the stored code, or null, and deletes it. */
export async function takeDeferredJoinCode() {
  const code = await AsyncStorage.getItem(STORAGE_KEY);
  if (code !== null) await AsyncStorage.removeItem(STORAGE_KEY);
  return code;
}
