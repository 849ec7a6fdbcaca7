import { TextInput } from 'react-native';
import { showToast } from '../../src/components';
import { createTokenStorage } from '../../src/services/tokenStorage';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserExports } from './browserExports';
import { browserFiles } from './browserFiles';
import { browserReminders } from './browserReminders';

const browserStore = {
  getItemAsync: async (key) => localStorage.getItem(key),
  setItemAsync: async (key, value) => localStorage.setItem(key, value),
  deleteItemAsync: async (key) => localStorage.removeItem(key),
};

/** Stand-ins for the device services that a browser lacks. */
export function createBrowserServices() {
  // BottomSheetTextInput calls this function on blur, and react-native-web has only its older name.
  TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;
  // Text fields draw their own focus border.
  document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');

  return {
    tokenStorage: createTokenStorage(browserStore),
    files: browserFiles,
    exports: browserExports,
    reminders: browserReminders,
    DateTimePicker: BrowserDateTimePicker,
    // react-native-web always reports true.
    isScreenReaderEnabled: async () => false,
    openSettings: async () => showToast('On a phone this opens Settings.'),
    shareText: async (message) => showToast(`On a phone this shares: ${message}`),
  };
}
