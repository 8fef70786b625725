import { Platform } from 'react-native';
import { standInStore } from '../../dev/app/store';

export function accountAbilities() {
  return {
    passkeys: null,
    appleSignIn: null,
    store: { ...standInStore, name: Platform.OS === 'ios' ? 'apple' : 'google' },
    lock: {
      isAvailable: jest.fn(async () => true),
      unlock: jest.fn(async () => true),
      Cover: ({ children }) => children,
    },
    reminders: {
      allow: jest.fn(async () => true),
      isAllowed: jest.fn(async () => true),
      schedule: jest.fn(async () => {}),
      cancelAll: jest.fn(async () => {}),
    },
    startFile: jest.fn(() => ({ write: jest.fn(), save: jest.fn(async () => {}), discard: jest.fn() })),
  };
}
