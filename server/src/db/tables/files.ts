import type { FileOffer } from '@grief/shared/contract/files';
import type { Timestamp } from '../columns';

export interface FileTables {
  files: {
    id: string;
    purpose: FileOffer['purpose'];
    userId: string | null;
    spaceId: string | null;
    uploadedBy: string | null;
    /** Its name on the volume. Devices choose ids, so an id must never decide which bytes are overwritten. */
    storedAs: string;
    size: number;
    width: number | null;
    height: number | null;
    createdAt: Timestamp;
  };
}
