import type { ReactNode } from 'react';
import useSWRImmutable from 'swr/immutable';
import type { Upload, UploadQueue } from '../../data/uploads/queue';
import { UploadStatus } from '../../data/uploads/upload-status';
import { queuedDetails, type QueuedDocument } from '../../data/vault/flows/uploads';
import { useVault } from '../../data/vault/hooks';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

interface Props extends Pick<UploadQueue<QueuedDocument>, 'retry' | 'discard'> {
  upload: Upload<QueuedDocument>;
}

export function QueuedCard(props: Props): ReactNode {
  const vault = useVault();
  const { id, details: queued } = props.upload;
  const { data: details } = useSWRImmutable(`vault/queued/${id}`, () => queuedDetails(vault, queued));
  return (
    <Card>
      <Text variant="name">{details?.name ?? 'A document'}</Text>
      <UploadStatus {...props} />
    </Card>
  );
}
