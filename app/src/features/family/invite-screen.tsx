import { INVITE_DAYS, type GuestRole, type Invite, type Space } from '@grief/shared/contract/spaces';
import { newId } from '@grief/shared/ids';
import { useState, type ReactNode } from 'react';
import { useApi } from '../../data/app-services';
import { useEdits } from '../../data/shared-edits';
import { WithSpace } from '../../data/space-gate';
import { useAction } from '../../data/use-action';
import { useKept } from '../../data/use-kept';
import { useServerData } from '../../data/use-server-data';
import { asInviter } from '../../data/vault/flows/sharing';
import { useVault } from '../../data/vault/hooks';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Choice } from '../../ui/choice';
import { useConfirm } from '../../ui/dialog';
import { Field } from '../../ui/field';
import { Section } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { InviteDialog } from './invite-dialog';
import { InviteRow } from './invite-row';
import { GUEST_ROLES } from './role-words';

const TITLE = 'Invite someone';

export function InviteScreen({ route }: ScreenProps<'Invite'>): ReactNode {
  return (
    <WithSpace spaceId={route.params.spaceId} title={TITLE} needs="manageMembers">
      {(space) => <Invitations space={space} />}
    </WithSpace>
  );
}

function Invitations({ space: { id: spaceId, title } }: { space: Space }): ReactNode {
  const api = useApi();
  const vault = useVault();
  const confirm = useConfirm();
  const invites = useEdits(
    useServerData(`spaces/${spaceId}/invites`, async () =>
      api.spaces.listInvites({ spaceId, ...(await asInviter(vault)) }),
    ),
  );
  // A retry keeps its id, and so makes no second invitation. Any change takes a new one.
  const [draft, setDraft] = useState(() => ({ id: newId(), role: 'editor' as GuestRole }));
  const change = (fields: Partial<typeof draft>): void => setDraft({ ...draft, ...fields, id: newId() });
  const [forName = '', keepName] = useKept<string>(`spaces/${spaceId}/invite`);
  const [shown, show] = useState<Invite>();

  function changeName(typed: string): Promise<void> {
    change({});
    return keepName(typed || undefined);
  }

  const create = useAction(async () => {
    const invite = await api.spaces.createInvite({ spaceId, forName, ...draft, ...(await asInviter(vault)) });
    await invites.mutate((all = []) => [invite, ...all.filter(({ id }) => id !== invite.id)]);
    await changeName('');
    show(invite);
  });

  async function revoke({ id }: Invite): Promise<void> {
    const text = 'Its code, link and QR code will stop working.';
    if (!(await confirm({ title: 'Revoke this invitation?', text, action: 'Revoke it', danger: true })))
      return;
    await invites.edit({
      show: (all) => all.map((each) => (each.id === id ? { ...each, status: 'revoked' } : each)),
      send: (options) => api.spaces.revokeInvite({ spaceId, id }, options),
    });
  }

  return (
    <Screen
      eyebrow={title}
      title={TITLE}
      intro={`Each invitation lets in one person, and lasts ${INVITE_DAYS} days.`}
    >
      <Field
        serif
        label="Who is it for?"
        hint="Optional. It only helps you keep track."
        value={forName}
        onChangeText={changeName}
        autoCapitalize="words"
        autoComplete="off"
      />
      <Choice
        label="Their role"
        options={GUEST_ROLES}
        value={draft.role}
        onChange={(role) => change({ role })}
      />
      <Notice tone="danger" text={create.error} />
      <Button kind="main" label="Create invitation" busy={create.busy} onPress={create.run} />

      <Loaded from={invites}>
        {(all) =>
          all.length > 0 && (
            <Section title="Your invitations">
              <Notice tone="danger" text={invites.refusal} />
              {all.map((invite) => (
                <InviteRow
                  key={invite.id}
                  invite={invite}
                  onShow={() => show(invite)}
                  onRevoke={() => revoke(invite)}
                />
              ))}
            </Section>
          )
        }
      </Loaded>
      {shown && <InviteDialog invite={shown} spaceTitle={title} onClose={() => show(undefined)} />}
    </Screen>
  );
}
