import { withClient, withName } from '../../dev/database';

/** Works on a deployment's own database from outside it. */
function fromOutside({ settings: { DATABASE_URL } }, work) {
  const name = new URL(DATABASE_URL).pathname.slice(1);
  return withClient(withName(DATABASE_URL, 'postgres'), (client) => work(client, name));
}

/** Ends every connection to the deployment's database, and gives their number. */
export async function cutConnections(deployment) {
  const cut = `select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user`;
  return (await fromOutside(deployment, (client, name) => client.query(cut, [name]))).rowCount;
}

/** Keeps the deployment's database out of reach for as long as `meanwhile` runs. */
export async function withoutDatabase(deployment, meanwhile) {
  const allow = (allowed) =>
    fromOutside(deployment, (client, name) =>
      client.query(`alter database ${name} allow_connections ${allowed}`),
    );
  await allow(false);
  await cutConnections(deployment);
  await meanwhile().finally(() => allow(true));
}
