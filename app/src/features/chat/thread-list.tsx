import type { ChatThread } from '@grief/shared/contract/chat';
import { formatDayOf } from '@grief/shared/dates';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, type ReactNode } from 'react';
import { useSWRConfig } from 'swr';
import { useApi } from '../../data/app-services';
import { useAction } from '../../data/use-action';
import { useServerData, type ServerData } from '../../data/use-server-data';
import { useUserData } from '../../data/user-data';
import type { Destination } from '../../routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useConfirm } from '../../ui/dialog';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/tokens';

const PAGE = 50;
const STATUS_WORDS = { active: 'In progress', completed: 'Finished', abandoned: 'Set aside' };

interface Threads extends ServerData<{ threads: ChatThread[]; more: boolean }> {
  showMore(): void;
}

export function useThreads(kind: ChatThread['kind']): Threads {
  const limit = useRef(PAGE);
  const list = useServerData(`ai/${kind}-threads`, (api) => api.chat.list({ kind, limit: limit.current }));
  function showMore(): void {
    limit.current += PAGE;
    void list.mutate();
  }
  return { ...list, showMore };
}

export function placeOf({ id, sessionTemplateId: templateId }: ChatThread): Destination {
  return templateId
    ? { screen: 'GuidedSession', params: { templateId, id } }
    : { screen: 'Chats', params: { id } };
}

function ThreadCard({
  thread,
  onDeleted,
}: {
  thread: ChatThread;
  onDeleted: () => Promise<unknown>;
}): ReactNode {
  const api = useApi();
  const confirm = useConfirm();
  const { database } = useUserData();
  const { mutate } = useSWRConfig();
  const guided = thread.kind === 'guided';
  const day = formatDayOf(thread.updatedAt);

  const remove = useAction(async () => {
    const title = `Delete this ${guided ? 'session' : 'conversation'}?`;
    if (
      !(await confirm({
        title,
        text: 'It cannot be brought back.',
        action: 'Delete it',
        cancel: 'Keep it',
        danger: true,
      }))
    )
      return;
    await api.chat.remove({ threadId: thread.id });
    const key = `ai/threads/${thread.id}`;
    await mutate(key, undefined);
    await database.write(async (writer) => {
      await writer.delete('cache', key);
      await writer.delete('forms', `chat/${thread.id}`);
    });
    await onDeleted();
  });

  return (
    <Card style={{ padding: 8, gap: 0 }}>
      <Tappable
        to={placeOf(thread)}
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          gap: 12,
          padding: 12,
          borderRadius: RADIUS.control,
        }}
      >
        <Stack gap={4} style={{ flex: 1 }}>
          <Text variant={guided ? 'label' : 'excerpt'}>{thread.title}</Text>
          {thread.summary ? (
            <Text variant="small" color="textSoft" numberOfLines={3}>
              {thread.summary.split('\n')[0]}
            </Text>
          ) : null}
        </Stack>
        <Icon glyph={ChevronRight} color="textSoft" />
      </Tappable>
      <Inline gap={4} style={{ justifyContent: 'space-between', paddingHorizontal: 12 }}>
        <Text variant="small" color="textSoft">
          {guided ? `${STATUS_WORDS[thread.status]} · ${day}` : day}
        </Text>
        <Button
          kind="quietDanger"
          label="Delete"
          spokenLabel={`Delete ${thread.title}`}
          onPress={remove.run}
        />
      </Inline>
      <Notice tone="danger" text={remove.error} />
    </Card>
  );
}

export function ThreadList({ list }: { list: Threads }): ReactNode {
  return (
    <Stack>
      {list.data?.threads.map((thread) => (
        <ThreadCard key={thread.id} thread={thread} onDeleted={list.mutate} />
      ))}
      {list.data?.more && <Button label="Show older ones" onPress={list.showMore} />}
    </Stack>
  );
}
