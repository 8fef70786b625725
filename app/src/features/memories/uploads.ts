import type { NewMemory } from '@grief/shared/contract/memories';
import { boardKey } from '../../data/memories';
import type { UploadKind } from '../../data/uploads/queue';

export const MEMORY_UPLOADS: UploadKind<NewMemory> = {
  name: 'memory',
  finish: (api, memory) => api.memories.add(memory, { signal: AbortSignal.timeout(30_000) }),
  refreshes: ({ spaceId }) => boardKey(spaceId),
};
