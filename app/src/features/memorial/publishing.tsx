import type { Memorial } from '@grief/shared/contract/memorial';
import type { ReactNode } from 'react';
import { useApi } from '../../data/app-services';
import { useAction } from '../../data/use-action';
import type { ServerData } from '../../data/use-server-data';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/dialog';
import { Notice } from '../../ui/notice';

interface Props extends Pick<ServerData<Memorial>, 'mutate'> {
  spaceId: string;
  memorial: Memorial;
}

export function Publish({ spaceId, memorial: { url, version }, mutate }: Props): ReactNode {
  const api = useApi();
  const confirm = useConfirm();
  const label = url ? 'Publish the changes' : 'Publish the page';
  const publish = useAction(async () => mutate(await api.memorial.publish({ spaceId, version })));

  async function ask(): Promise<void> {
    const text = url
      ? 'Visitors will see the page as it is in the preview. Its link stays the same.'
      : 'Anyone who has the link will be able to read it. Search engines are asked not to list it, and you can unpublish it at any time.';
    if (await confirm({ title: `${label}?`, text, action: 'Publish', cancel: 'Not yet' }))
      await publish.run();
  }

  return (
    <>
      <Notice tone="danger" text={publish.error} />
      <Button kind="main" label={label} busy={publish.busy} onPress={ask} />
    </>
  );
}

export function Unpublish({ spaceId, mutate }: Props): ReactNode {
  const api = useApi();
  const confirm = useConfirm();
  const unpublish = useAction(async () => mutate(await api.memorial.unpublish({ spaceId })));

  async function ask(): Promise<void> {
    const text =
      'The link will say that the page is not available. Nothing is deleted, and the same link works again if you publish later.';
    if (
      await confirm({
        title: 'Unpublish the page?',
        text,
        action: 'Unpublish',
        cancel: 'Keep it published',
        danger: true,
      })
    )
      await unpublish.run();
  }

  return (
    <>
      <Notice tone="danger" text={unpublish.error} />
      <Button kind="quietDanger" label="Unpublish the page" busy={unpublish.busy} onPress={ask} />
    </>
  );
}
