import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { contract } from '@grief/shared/contract';
import { getOpenAPIMeta } from '@orpc/openapi';
import { walkProcedureContractsSync } from '@orpc/server';

/** Fastify routes that need no call of their own. */
const LEFT_OUT = [
  { name: /^HEAD /, because: 'Fastify answers it with the GET route' },
  { name: / \/api\/\*$/, because: "it is how the contract's routes are reached" },
  { name: /^GET \/m\/fonts\/(?!literata-regular\.)/, because: 'one font stands for all of them' },
];

function contractRoutes() {
  const routes = [];
  walkProcedureContractsSync(contract, (procedure, keys) => {
    const { method, path } = getOpenAPIMeta(procedure);
    routes.push({ name: keys.join('.'), method, path: `/api${path.replace(/\{(\w+)\}/g, ':$1')}` });
  });
  return routes;
}

/** Starts a server, and gives every route that it has: `spaces.get` from the contract, `GET /m/:slug` beside it. */
export async function withRoutes(start) {
  const routes = contractRoutes();
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method: methods, url: path }) => {
      for (const method of [methods].flat())
        routes.push({ name: `${method} ${path}`, method, path, fastify });
    });
  subscribe('fastify.initialization', watch);
  const started = await start().finally(() => unsubscribe('fastify.initialization', watch));
  const isWanted = ({ name, fastify = started.server.http }) =>
    fastify === started.server.http && !LEFT_OUT.some((each) => each.name.test(name));
  return { ...started, routes: routes.filter(isWanted).map(({ fastify, ...route }) => route) };
}
