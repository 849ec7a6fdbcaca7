import { TextInput } from 'react-native';
import { showToast } from '../../src/components';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserExports } from './browserExports';
import { browserFiles } from './browserFiles';
import { browserReminders } from './browserReminders';

const TOKENS_KEY = 'rotaloom.tokens';

const tokenStorage = {
  loadTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY)),
  saveTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  deleteTokens: async () => localStorage.removeItem(TOKENS_KEY),
};

/** Stand-ins for the device services that a browser lacks. */
export function createBrowserServices() {
  // BottomSheetTextInput calls this function on blur, and react-native-web has only its older name.
  TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;
  // Text fields draw their own focus border.
  document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');

  return {
    tokenStorage,
    files: browserFiles,
    exports: browserExports,
    reminders: browserReminders,
    DateTimePicker: BrowserDateTimePicker,
    openSettings: async () => showToast('On a phone this opens Settings.'),
    shareText: async (message) => showToast(`On a phone this shares: ${message}`),
  };
}
