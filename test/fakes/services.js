import { TextInput } from 'react-native';
import { createTokenStorage } from '../../src/services/tokenStorage';
import { createFakeExportService } from './exportService';
import { createFakeFileService } from './fileService';
import { createFakePushService } from './pushService';
import { createFakeReminderService } from './reminderService';

function FakeDateTimePicker({ value, onConfirm }) {
  return <TextInput aria-label="Picker value" value={value} onChangeText={onConfirm} />;
}

function createFakeTokenStorage(initialTokens) {
  const items = new Map();
  const tokenStorage = createTokenStorage({
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  });
  tokenStorage.saveTokens(initialTokens);
  return tokenStorage;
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
    isScreenReaderEnabled: async () => false,
    openSettings: jest.fn(),
    shareText: jest.fn(),
  };
}
