import type { Kind } from '@grief/shared/records/kinds';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json } from '../columns';

export interface RecordTables {
  records: {
    userId: string;
    id: string;
    kind: Kind;
    revs: string[];
    seq: number;
    twin: boolean;
    /** Null once deleted. */
    data: Json<unknown> | null;
    size: GeneratedAlways<number>;
  };
  syncHeads: { userId: string; seq: number; usedBytes: Generated<number> };
  syncLog: { userId: string; tag: string; seq: number; seen: string | null };
  syncReceipts: { userId: string; mid: string; recordId: string; seq: number; seen: string | null };
}
