import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { ReactNode } from 'react';
import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { Lock } from '../abilities/accounts';

function Cover({ children }: { children: ReactNode }): ReactNode {
  // iOS would refuse to show a second modal beside an open dialog.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {children}
    </Modal>
  );
}

export const lock: Lock = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  unlock: async () => (await authenticateAsync({ promptMessage: 'Unlock Grief Support Companion' })).success,
  Cover,
};
