import type { VaultState } from '@grief/shared/vault/stored';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/context';
import { Screen } from '../../ui/screen';
import { ContactChoice, relativesOf } from './contact-choice';
import { NewSheet } from './new-sheet';

interface Props {
  state: VaultState;
  onPrint(): void;
  onDone(): void;
}

export function FirstTime({ state, onPrint, onDone }: Props): ReactNode {
  const { noun } = useDevice();
  return (
    <Screen
      title="First, a way back in"
      intro={`Not even we can open your vault. If you ever lose this ${noun}, this code gets your documents back.`}
    >
      <NewSheet replaces={state.keys.some(({ sheet }) => sheet)} onPrint={onPrint} onDone={onDone}>
        {relativesOf(state).length > 0 && <ContactChoice state={state} />}
      </NewSheet>
    </Screen>
  );
}
