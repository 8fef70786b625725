import { currentKeyOf, type VaultState } from '@grief/shared/vault/stored';
import { useState, type ReactNode } from 'react';
import { isLocked } from '../../data/vault/standing';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ContactChoice } from './contact-choice';
import { LockedCard } from './locked-card';
import { NewSheet } from './new-sheet';
import { WithVault } from './with-vault';

export function RecoveryScreen(): ReactNode {
  const title = `If you lose this ${useDevice().noun}`;
  return (
    <WithVault title={title}>
      {({ state, kept }) => (
        <Screen title={title} intro="Not even we can open your vault, so it is worth having a way back in.">
          {isLocked(state, kept.keys) ? (
            <LockedCard />
          ) : (
            <>
              <Sheet state={state} />
              <ContactChoice state={state} />
            </>
          )}
        </Screen>
      )}
    </WithVault>
  );
}

function Sheet({ state }: { state: VaultState }): ReactNode {
  const hasSheet = Boolean(currentKeyOf(state)?.sheet);
  const [making, setMaking] = useState<{ replaces: boolean }>();
  if (making) return <NewSheet {...making} onDone={() => setMaking(undefined)} />;
  return (
    <Section
      title="Your recovery sheet"
      hint={
        hasSheet
          ? 'You have made one. If you cannot find it, make a new one, and the old one will stop working.'
          : 'A page with a code on it, to keep with your important papers.'
      }
    >
      <Button
        kind={hasSheet ? 'outline' : 'main'}
        label={hasSheet ? 'Make a new sheet' : 'Make my sheet'}
        onPress={() => setMaking({ replaces: hasSheet })}
      />
    </Section>
  );
}
