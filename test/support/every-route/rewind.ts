/**
 * Remembers every row, and gives a function that puts them all back, so that a call which spends a code or
 * deletes an account can be made again. It needs a superuser, since it turns triggers and cascades off.
 */
export async function rememberRows({ pool, services }) {
  // A job would delete a file's bytes, which cannot be put back.
  await services.jobs.stop();
  const { rows: tables } = await pool.query(`
    select table_name as name, string_agg(quote_ident(column_name), ',') as columns
    from information_schema.columns natural join information_schema.tables
    where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER' group by 1`);

  const copy = ({ name, columns }) => `create table kept.${name} as select ${columns} from ${name};`;
  const putBack = ({ name, columns }) => `
    delete from ${name} where age(xmin) < last_time;
    if (select count(*) from ${name}) < (select count(*) from kept.${name}) then
      insert into ${name} (${columns}) overriding system value table kept.${name} on conflict do nothing;
    end if;`;
  await pool.query(`
    create schema kept;
    create table kept.marker as select true as touched;
    ${tables.map(copy).join('')}
    create function kept.rewind() returns void language plpgsql set session_replication_role = replica as $$
    declare last_time int := (select age(xmin) from kept.marker);
    begin
      set local synchronous_commit = off;
      ${tables.map(putBack).join('')}
      update kept.marker set touched = true;
    end $$;
    analyze`);
  return () => pool.query('select kept.rewind()');
}
