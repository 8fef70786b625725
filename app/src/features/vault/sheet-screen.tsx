import { useState, type ReactNode } from 'react';
import { unlockWithSheet } from '../../data/vault/flows/recovery';
import { useVaultAction } from '../../data/vault/hooks';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Screen } from '../../ui/screen';

export function SheetScreen({ navigation }: ScreenProps<'VaultSheet'>): ReactNode {
  // Unlike other typed words, a recovery code is never put in the device's database.
  const [typed, setTyped] = useState('');
  const unlock = useVaultAction(
    (vault) => unlockWithSheet(vault, typed),
    () => navigation.popTo('Vault'),
  );
  return (
    <Screen title="Type the code from your sheet">
      <Field
        label="Recovery code"
        hint="Seven groups of four letters and numbers. Capitals and spaces do not matter."
        multiline
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        style={{ letterSpacing: 2 }}
        value={typed}
        onChangeText={setTyped}
        error={unlock.error}
      />
      <Button kind="main" label="Unlock" busy={unlock.busy} onPress={unlock.run} />
    </Screen>
  );
}
