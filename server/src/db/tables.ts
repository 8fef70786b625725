import type { AccountTables } from './tables/accounts';
import type { ChatTables } from './tables/chat';
import type { CrisisTables } from './tables/crisis';
import type { FileTables } from './tables/files';
import type { FinderTables } from './tables/finder';
import type { MemoryTables } from './tables/memories';
import type { RecordTables } from './tables/records';
import type { SpaceTables } from './tables/spaces';
import type { UserTables } from './tables/users';
import type { VaultTables } from './tables/vault';

/** Names are camelCase here and snake_case in the migrations. */
export interface Tables
  extends
    AccountTables,
    ChatTables,
    CrisisTables,
    FileTables,
    FinderTables,
    MemoryTables,
    RecordTables,
    SpaceTables,
    UserTables,
    VaultTables {}
