import type { MemberKey, VaultState } from '@grief/shared/vault/stored';
import type { ReactNode } from 'react';
import { nameContact } from '../../data/vault/flows/recovery';
import { useVaultAction } from '../../data/vault/hooks';
import { Choice } from '../../ui/choice';
import { Section } from '../../ui/layout';
import { Notice } from '../../ui/notice';

/** Everyone else in the user's spaces, once each. */
export function relativesOf({ spaces, keys }: VaultState): MemberKey[] {
  const others = spaces
    .flatMap(({ members }) => members)
    .filter(({ keyId }) => !keys.some(({ id }) => id === keyId));
  return [...new Map(others.map((member) => [member.userId, member])).values()];
}

export function ContactChoice({ state }: { state: VaultState }): ReactNode {
  const relatives = relativesOf(state);
  const choose = useVaultAction((vault, userId: string | null) =>
    nameContact(vault, relatives.find((relative) => relative.userId === userId) ?? null),
  );
  const options = relatives.map(({ userId, name }) => ({ value: userId, label: name, serif: true }));
  return (
    <Section
      title="A relative who can help"
      hint="If you lose the sheet too, a recovery contact can unlock your vault for you. They are not shown your documents."
    >
      <Notice
        text={
          relatives.length === 0 && 'You can choose someone once they have joined a family space with you.'
        }
      />
      {(relatives.length > 0 || state.contactLost) && (
        <Choice
          weighty
          labelHidden
          label="Recovery contact"
          options={[...options, { value: null, label: 'Nobody for now' }]}
          value={state.contactLost ? undefined : (state.contact?.userId ?? null)}
          onChange={choose.run}
          error={choose.error}
        />
      )}
    </Section>
  );
}
