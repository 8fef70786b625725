import type { NewMemory } from '@grief/shared/contract/memories';
import { useCallback, type ReactNode } from 'react';
import { Picture } from '../../data/photo';
import { useUploads } from '../../data/uploads/hooks';
import type { Upload } from '../../data/uploads/queue';
import { UploadStatus } from '../../data/uploads/upload-status';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/tokens';
import { MEMORY_UPLOADS } from './uploads';

/** A memory that is so far only on this device. */
export function WaitingMemory({ upload }: { upload: Upload<NewMemory> }): ReactNode {
  const { retry, discard, bytesOf } = useUploads(MEMORY_UPLOADS);
  const { id, text, photoId } = upload.details;
  const load = useCallback(() => bytesOf(id), [bytesOf, id]);
  return (
    <Card style={{ padding: 16 }}>
      {photoId && (
        <Picture
          load={load}
          mime="image/jpeg"
          label="Your photo, not sent yet"
          style={{ aspectRatio: 2, borderRadius: RADIUS.control }}
        />
      )}
      {text ? (
        <Text selectable variant="excerpt">
          {text}
        </Text>
      ) : null}
      <UploadStatus upload={upload} retry={retry} discard={discard} />
    </Card>
  );
}
