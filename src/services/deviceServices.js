import * as SecureStore from 'expo-secure-store';
import { AccessibilityInfo, Linking, Share } from 'react-native';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { exportService } from './exportService';
import { fileService } from './fileService';
import { locationService } from './locationService';
import { pushService } from './pushService';
import { reminderService } from './reminderService';
import { createTokenStorage } from './tokenStorage';

export function createDeviceServices(apiUrl) {
  return {
    apiUrl,
    tokenStorage: createTokenStorage(SecureStore),
    location: locationService,
    push: pushService,
    reminders: reminderService,
    files: fileService,
    exports: exportService,
    DateTimePicker: DeviceDateTimePicker,
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    openSettings: () => Linking.openSettings(),
    shareText: (message) => Share.share({ message }),
  };
}
