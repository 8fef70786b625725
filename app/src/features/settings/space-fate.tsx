import type { Contribution } from '@grief/shared/contract/account';
import type { Space } from '@grief/shared/contract/spaces';
import { heirOf } from '@grief/shared/roles';
import type { ReactNode } from 'react';
import { useApi } from '../../data/app-services';
import { counted } from '../../data/counted';
import { useSpaces } from '../../data/spaces';
import { useAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

function lossOf({ memories, documents }: Contribution): string {
  const losses = [
    memories > 0 && `${counted(memories, 'memory', 'memories')} that you added`,
    documents > 0 && `${counted(documents, 'document')} that you shared`,
  ].filter(Boolean);
  return losses.length > 0 ? `Your family will lose ${losses.join(' and ')}.` : '';
}

/** What deleting the account would do to one space, and the way to save one that would go with it. */
export function SpaceFate({ space, given }: { space: Space; given: Contribution | undefined }): ReactNode {
  const api = useApi();
  const { mutate } = useSpaces();
  const heir = space.role === 'owner' ? heirOf(space.members) : null;
  const viewers = space.members.filter(({ role }) => role === 'viewer');

  const promote = useAction(async (userId: string) => {
    await api.spaces.changeRole({ spaceId: space.id, userId, role: 'editor' });
    await mutate();
  });

  return (
    <Card tone="memory" aria-live="polite">
      <Text variant="name" level={3}>
        {space.title}
      </Text>
      {heir === undefined ? (
        <>
          <Text>
            This space will be deleted, with everyone's memories, the funeral plan and the memorial page. If
            it has an editor, it passes to them instead.
          </Text>
          {viewers.map(({ userId, name }) => (
            <Button key={userId} label={`Make ${name} an editor`} onPress={() => promote.run(userId)} />
          ))}
          {viewers.length === 0 && (
            <Button label="Invite someone first" to={{ screen: 'Invite', params: { spaceId: space.id } }} />
          )}
          <Notice tone="danger" text={promote.error} />
        </>
      ) : (
        <Text>
          {heir ? `This space will pass to ${heir.name}.` : 'This space will carry on.'}{' '}
          {given && lossOf(given)}
        </Text>
      )}
    </Card>
  );
}
