import { aiStandIns } from '../../stand-ins/ai';
import { createSpace } from '../family';
import { startWithVendors } from '../vendors/start';
import { accountCalls } from './account-calls';
import { familyCalls } from './family-calls';
import { fillAccount, fillDirectory, livedInFamily } from './lived-in';
import { memorialCalls } from './memorial-calls';
import { personalCalls } from './personal-calls';
import { rememberRows } from './rewind';
import { withRoutes } from './routes';
import { vaultCalls } from './vault-calls';

/** Some routes exist only with these. */
const SETTINGS = { WEB_DIR: 'app/public', ANDROID_CERTIFICATES: 'ab'.repeat(32) };

/** Asked to choose, the stand-in model takes the first of each list. */
function answerAnything(request, signal) {
  const { chatModel } = aiStandIns();
  const choices = Object.entries(request.schema?.properties ?? {}).map(([key, list]) => [key, list.enum[0]]);
  if (request.schema) chatModel.script.push(JSON.stringify(Object.fromEntries(choices)));
  return chatModel.reply(request, signal);
}

async function callsOfNewFamily(stage, times) {
  const family = await livedInFamily(stage.server, times);
  await fillAccount(stage.server, family.owner, times);
  for (let spaces = 1; spaces < times; spaces++) await createSpace(family.owner);
  const calls = {};
  for (const part of [accountCalls, personalCalls, familyCalls, memorialCalls, vaultCalls])
    Object.assign(calls, await part(stage, family));
  return calls;
}

const made = async (call) => (typeof call === 'function' ? call() : call);

/**
 * A server with two families, the first of which has `times` the usual data. Each of its routes has `call()`, a
 * valid call by the first family, and `foreignCall()`, the same by the second. All are valid again after `rewind()`.
 */
export async function startWithEveryRoute(times = 1) {
  const stage = await withRoutes(() => startWithVendors(SETTINGS));
  const { server } = stage;
  try {
    server.ports.chatModel.reply = answerAnything;
    await fillDirectory(server, times);
    const [own, foreign] = [await callsOfNewFamily(stage, times), await callsOfNewFamily(stage, 1)];
    const missing = stage.routes.flatMap(({ name }) => (own[name] ? [] : name));
    if (missing.length > 0)
      throw new Error(`Add a valid call in test/support/every-route for: ${missing.join(', ')}`);

    const routes = stage.routes.map((route) => ({
      ...route,
      call: () => made(own[route.name]),
      foreignCall: () => made(foreign[route.name]),
    }));
    return { server, routes, rewind: await rememberRows(server) };
  } catch (error) {
    await server.close();
    throw error;
  }
}
