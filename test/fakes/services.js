import { TextInput } from 'react-native';
import { createFakeExportService } from './exportService';
import { createFakeFileService } from './fileService';
import { createFakePushService } from './pushService';
import { createFakeReminderService } from './reminderService';

function FakeDateTimePicker({ value, onConfirm }) {
  return <TextInput aria-label="Picker value" value={value} onChangeText={onConfirm} />;
}

function createFakeTokenStorage(initialTokens) {
  let storedTokens = initialTokens;
  return {
    loadTokens: async () => storedTokens,
    async saveTokens(tokens) {
      storedTokens = tokens;
    },
    async deleteTokens() {
      storedTokens = null;
    },
  };
}

export function createFakeServices(tokens) {
  return {
    apiUrl: 'http://127.0.0.1:4000',
    tokenStorage: createFakeTokenStorage(tokens),
    location: {
      getCurrentPosition: jest.fn(async () => ({ status: 'located', lat: 53.9591, lng: -1.0815 })),
    },
    push: createFakePushService(),
    reminders: createFakeReminderService(),
    files: createFakeFileService(),
    exports: createFakeExportService(),
    DateTimePicker: FakeDateTimePicker,
    openSettings: jest.fn(),
    shareText: jest.fn(),
  };
}
