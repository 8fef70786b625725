import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

export function LockedCard(): ReactNode {
  const { noun } = useDevice();
  return (
    <EmptyState
      icon={LockKeyhole}
      title={`Your vault is locked on this ${noun}`}
      text="Your documents are safe. Signing in is not enough to read them, so there is one more step. You only need to do it once."
    >
      <Button kind="main" label="Unlock my vault" to={{ screen: 'VaultUnlock' }} />
    </EmptyState>
  );
}
