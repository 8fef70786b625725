import { can } from '@grief/shared/roles';
import { isSharedWith, type VaultSpace } from '@grief/shared/vault/stored';
import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useApi } from '../../data/app-services';
import { useSpaces } from '../../data/spaces';
import type { VaultDocument } from '../../data/vault/flows/documents';
import { share } from '../../data/vault/flows/sharing';
import { useVaultAction } from '../../data/vault/hooks';
import type { HeldKey } from '../../data/vault/keyring';
import { unconfirmed } from '../../data/vault/standing';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Notice, Tag } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ConfirmCard } from './confirm-card';
import { WithDocument } from './with-vault';

export function ShareScreen({ route: { params } }: ScreenProps<'VaultShare'>): ReactNode {
  return (
    <WithDocument id={params.id}>
      {(document, { state: { spaces }, kept }) => (
        <Screen
          eyebrow={document.name}
          title="Who can see it"
          intro="Everyone in a family space can read and download what you share there, including people who join later."
        >
          {spaces.map((space) => (
            <SpaceSharing
              key={space.id}
              document={document}
              space={space}
              held={kept.keys}
              only={spaces.length === 1}
            />
          ))}
          {spaces.length === 0 && (
            <EmptyState
              icon={Users}
              title="Only you, for now"
              text="To share a document, first make or join a family space."
            >
              <Button kind="main" label="Go to Family" to={{ screen: 'Family' }} />
            </EmptyState>
          )}
        </Screen>
      )}
    </WithDocument>
  );
}

function SpaceSharing({
  document,
  space,
  held,
  only,
}: {
  document: VaultDocument;
  space: VaultSpace;
  held: HeldKey[];
  only: boolean;
}): ReactNode {
  const api = useApi();
  const members = useSpaces().data?.find(({ id }) => id === space.id)?.members;
  const others = members?.filter(({ userId }) => userId !== document.ownerId).map(({ name }) => name);
  const shared = isSharedWith(document, space.id);
  const mayChange = document.own && (shared || can(space.role, 'shareDocument'));
  const change = useVaultAction(async (vault) =>
    shared
      ? api.vault.spaces.unshare({ spaceId: space.id, id: document.id })
      : share(vault, document, space.id),
  );

  return (
    <>
      <Card>
        <Text variant="heading" level={2}>
          {space.title}
        </Text>
        {others && (
          <Text variant="excerpt" color="textSoft">
            {others.join(', ') || 'Nobody else has joined yet.'}
          </Text>
        )}
        <Tag
          icon={shared ? Check : undefined}
          tone={shared ? 'primary' : undefined}
          text={shared ? 'Shared here' : 'Not shared'}
        />
        <Notice tone="danger" text={change.error} />
        {mayChange ? (
          <Button
            kind={only && !shared ? 'main' : 'outline'}
            label={shared ? 'Stop sharing' : 'Share with them'}
            spokenLabel={`${shared ? 'Stop sharing' : 'Share with them'}: ${space.title}`}
            busy={change.busy}
            onPress={change.run}
          />
        ) : (
          <Text variant="small" color="textSoft">
            Owners and editors can share their own documents here.
          </Text>
        )}
      </Card>
      {mayChange &&
        unconfirmed(space, held)
          .filter(({ granted, userId }) => granted && userId !== document.ownerId)
          .map((member) => <ConfirmCard key={member.keyId} spaceId={space.id} member={member} />)}
    </>
  );
}
