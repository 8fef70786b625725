import type { VisitorMemory } from '@grief/shared/contract/memorial';
import { formatDayOf } from '@grief/shared/dates';
import Check from 'lucide-react-native/icons/check';
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import type { ReactNode } from 'react';
import { useApi } from '../../data/app-services';
import { useMemorial } from '../../data/memorial';
import { useEdits } from '../../data/shared-edits';
import { WithSpace } from '../../data/space-gate';
import { useServerData } from '../../data/use-server-data';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Checkbox } from '../../ui/choice';
import { useConfirm } from '../../ui/dialog';
import { EmptyState } from '../../ui/empty-state';
import { Inline, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Notice, Tag } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

const TITLE = 'Memories from visitors';

export function VisitorsScreen({ route: { params } }: ScreenProps<'VisitorMemories'>): ReactNode {
  return (
    <WithSpace spaceId={params.spaceId} title={TITLE} needs="publishMemorial">
      {({ id }) => <Visitors spaceId={id} />}
    </WithSpace>
  );
}

function Visitors({ spaceId }: { spaceId: string }): ReactNode {
  const api = useApi();
  const memorial = useEdits(useMemorial(spaceId));
  const memories = useEdits(
    useServerData(`spaces/${spaceId}/memorial/memories`, (api) => api.memorial.visitorMemories({ spaceId })),
  );

  function accept(acceptsMemories: boolean): void {
    void memorial.edit({
      show: (shown) => ({ ...shown, acceptsMemories }),
      send: (options) => api.memorial.acceptMemories({ spaceId, acceptsMemories }, options),
    });
  }

  return (
    <Screen eyebrow="Memorial page" title={TITLE}>
      {memorial.data && (
        <Checkbox
          label="Let visitors leave a memory"
          hint="They need no account. Turning this off keeps the ones that you have approved."
          value={memorial.data.acceptsMemories}
          onChange={accept}
        />
      )}
      <Notice tone="danger" text={memorial.refusal ?? memories.refusal} />
      <Loaded from={memories}>
        {(all) =>
          all.length === 0 ? (
            <EmptyState
              icon={MessageSquareHeart}
              tone="memory"
              title="You read each one first"
              text="When a friend leaves a memory on the page, it waits here and we email you. Nobody else sees it unless you approve it."
            />
          ) : (
            <Stack>
              {all.map((memory) => (
                <VisitorCard key={memory.id} spaceId={spaceId} memory={memory} edit={memories.edit} />
              ))}
            </Stack>
          )
        }
      </Loaded>
    </Screen>
  );
}

interface CardProps {
  spaceId: string;
  memory: VisitorMemory;
  edit: ReturnType<typeof useEdits<VisitorMemory[]>>['edit'];
}

function VisitorCard({ spaceId, memory, edit }: CardProps): ReactNode {
  const { id, name, text, approved } = memory;
  const api = useApi();
  const confirm = useConfirm();
  const verb = approved ? 'Hide' : 'Approve';

  function toggle(): Promise<boolean> {
    return edit({
      show: (all) => all.map((each) => (each.id === id ? { ...each, approved: !approved } : each)),
      send: (options) => api.memorial.approveMemory({ spaceId, id, approved: !approved }, options),
    });
  }

  async function remove(): Promise<void> {
    const question = {
      title: 'Delete this memory?',
      text: 'Its writer will not be told. This cannot be undone.',
    };
    if (!(await confirm({ ...question, action: 'Delete it', cancel: 'Keep it', danger: true }))) return;
    await edit({
      show: (all) => all.filter((each) => each.id !== id),
      send: (options) => api.memorial.deleteMemory({ spaceId, id }, options),
    });
  }

  return (
    <Card>
      <Tag
        {...(approved
          ? { tone: 'primary', icon: Check, text: 'On the page' }
          : { tone: 'memory', text: 'Waiting for you' })}
      />
      <Text selectable variant="excerpt">
        {text}
      </Text>
      <Stack gap={0}>
        <Text variant="name">{name}</Text>
        <Text variant="small" color="textSoft">
          {formatDayOf(memory.createdAt)}
        </Text>
      </Stack>
      <Inline gap={20}>
        <Button label={verb} spokenLabel={`${verb} the memory from ${name}`} onPress={toggle} />
        <Button
          kind="quietDanger"
          label="Delete"
          spokenLabel={`Delete the memory from ${name}`}
          onPress={remove}
        />
      </Inline>
    </Card>
  );
}
