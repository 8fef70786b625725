import { BOX_OVERHEAD } from '@grief/shared/vault/limits';
import type { StoredDocument } from '@grief/shared/vault/stored';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';

/** The user's own documents and those shared into their spaces, newest first. With an id, at most that one. */
export async function readableDocuments(db: Db, userId: string, id?: string): Promise<StoredDocument[]> {
  const { rows } = await sql<StoredDocument>`
    with shared as (
      select document_id, json_agg(
        json_build_object('spaceId', space_id, 'epoch', epoch, 'boxedKey', boxed_key, 'lapsed', lapsed)
        order by joined_at
      ) as shares
      from memberships join vault_shares using (space_id)
      where user_id = ${userId} and (owner_id = user_id or not lapsed) ${id ? sql`and document_id = ${id}` : sql``}
      group by document_id
    )
    select
      document.id, owner_id, display_name as owner_name, details,
      size - ${BOX_OVERHEAD} as size_bytes, files.created_at as uploaded_at,
      case when owner_id = ${userId} then json_build_object('keyId', key_id, 'sealedKey', sealed_key) end as own,
      coalesce(shares, '[]') as shares
    from (
      select id from vault_documents where owner_id = ${userId} ${id ? sql`and id = ${id}` : sql``}
      union select document_id from shared
    ) as readable
    join vault_documents as document using (id)
    join files using (id)
    join users on users.id = owner_id
    left join shared on document_id = document.id
    order by files.created_at desc, document.id
  `.execute(db);
  return rows;
}
