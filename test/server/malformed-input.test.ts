import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import {
  ABYSSES,
  fieldAt,
  fieldsOf,
  isId,
  lookalikesOf,
  MARK,
  MISFITS,
  ODD_HEADERS,
  withField,
} from '../support/every-route/hostile';
import { send, succeeded, toRequest, Verbatim } from '../support/every-route/requests';
import { startWithEveryRoute } from '../support/every-route/start';

/** For each route. */
const numRuns = Number(process.env.MALFORMED_RUNS ?? 6);
const seed = Number(process.env.MALFORMED_SEED ?? 20251108);

// Each test sends up to a few thousand requests.
vi.setConfig({ testTimeout: 300_000 });

let server, routes, rewind;

beforeAll(async () => ({ server, routes, rewind } = await startWithEveryRoute()));
afterAll(() => server?.close());

afterEach(() => {
  const lines = server.logs().trim().split('\n');
  expect(lines.filter((line) => new RegExp(`${MARK}|beans|Margaret|@example|eyJ`, 'i').test(line))).toEqual(
    [],
  );
  expect(lines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});

/** Sends requests at the same moment, and undoes whatever those that got past validation did. */
async function expectNoFailure(...requests) {
  const answers = await Promise.all(requests.map((request) => send(server, request)));
  if (!answers.every(({ body }) => body.includes('"issues":'))) await rewind();
  const [{ method, path, body = '' }] = requests;
  // A stream has sent its status by the time that it fails.
  const failures = answers.filter(
    ({ status, body }) => status >= 500 || body.includes('INTERNAL_SERVER_ERROR'),
  );
  expect
    .soft(
      failures.map(({ status }) => status),
      `${method} ${path} ${body}`.slice(0, 900),
    )
    .toEqual([]);
  return answers;
}

async function forEachRoute(propertyOf) {
  for (const [index, route] of routes.entries())
    await fc.assert(propertyOf(route, await route.call()), { numRuns, seed: seed + index });
}

const signedInOrOut = ({ headers: { authorization, ...others }, headers }) =>
  fc.constantFrom(headers, others);

test('every route takes its valid call, so that the spoiled ones start from something that works', async () => {
  for (const route of routes) {
    const call = await route.call();
    const [answer] = await expectNoFailure(toRequest(route, call));
    expect.soft(succeeded(call, answer), `${route.name}: ${answer.body}`.slice(0, 500)).toBe(true);
  }
});

test('the same call three times at once', async () => {
  for (const route of routes) await expectNoFailure(...Array(3).fill(toRequest(route, await route.call())));
});

test('each field in turn holds something hostile of its own type', async () => {
  let accepted = 0;
  for (const route of routes) {
    const call = await route.call();
    for (const path of fieldsOf(call.input)) {
      for (const value of lookalikesOf(fieldAt(call.input, path))) {
        const [{ status }] = await expectNoFailure(toRequest(route, withField(call, path, value)));
        if (status < 400) accepted++;
      }
    }
  }
  expect(accepted, 'calls that got past validation').toBeGreaterThan(400);
});

test("each id in turn is another family's, or repeats another id of the same call", async () => {
  for (const route of routes) {
    const [call, foreign] = [await route.call(), await route.foreignCall()];
    const paths = fieldsOf(call.input).filter((path) => isId(fieldAt(call.input, path)));
    for (const path of paths) {
      // An id that their call gives to something new is taken only once that call has been made.
      if (route.method === 'POST') await send(server, toRequest(route, foreign));
      const others = paths.filter((other) => other !== path).map((other) => fieldAt(call.input, other));
      for (const id of new Set([fieldAt(foreign.input, path), ...others]))
        await expectNoFailure(toRequest(route, withField(call, path, id)));
    }
  }
});

test('any field holds anything at all, signed in or out', () =>
  forEachRoute((route, call) => {
    const fitting = ([key]) => {
      const inBody = !['GET', 'OPTIONS'].includes(route.method) && !route.path.includes(`:${key}`);
      return fc.oneof(
        fc.constantFrom(...MISFITS, ...(inBody ? ABYSSES : [])),
        fc.jsonValue({ stringUnit: 'binary' }),
      );
    };
    const changes = fc
      .constantFrom(...fieldsOf(call.input), [`${MARK}[0][__proto__]`])
      .chain((path) => fc.tuple(fc.constant(path), fitting(path)));
    return fc.asyncProperty(changes, signedInOrOut(call), async ([path, value], headers) => {
      await expectNoFailure(toRequest(route, withField({ ...call, headers }, path, value)));
    });
  }));

test('bodies that are broken or of the wrong kind, under odd headers, signed in or out', () =>
  forEachRoute((route, call) => {
    const request = toRequest(route, call);
    const whole = Buffer.from(request.body ?? '');
    const place = fc.nat(whole.length);
    const bodies = fc.oneof(
      fc.constantFrom(whole, ...ABYSSES.map(({ text }) => text), `{"__proto__":{"${MARK}":1}}`),
      fc.json(),
      fc.uint8Array(),
      place.map((end) => whole.subarray(0, end)),
      fc
        .tuple(place, fc.nat(255))
        .map(([at, byte]) => whole.map((old, index) => (index === at ? byte : old))),
    );
    const odd = fc.subarray(ODD_HEADERS, { maxLength: 2 });
    return fc.asyncProperty(bodies, signedInOrOut(request), odd, async (body, headers, more) => {
      await expectNoFailure({ ...request, body, headers: Object.assign({}, headers, ...more) });
    });
  }));

test('an oversized body is refused by every route that takes one', async () => {
  const body = Buffer.alloc(9 * 1024 * 1024, MARK);
  for (const route of routes.filter(({ method }) => !['GET', 'OPTIONS'].includes(method))) {
    // On a socket, the refusal would race with the rest of the body.
    const { statusCode } = await server.http.inject({ ...toRequest(route, await route.call()), body });
    expect.soft(statusCode, route.name).toBe(413);
  }
});

test('a long list of wrong things gets a short refusal, and a huge one is not validated at all', async () => {
  for (const route of routes) {
    const call = await route.call();
    for (const path of fieldsOf(call.input).filter((path) => Array.isArray(fieldAt(call.input, path)))) {
      const listOf = (count) =>
        toRequest(route, withField(call, path, new Verbatim(`[${'0,'.repeat(count)}0]`)));
      const [long, huge] = await expectNoFailure(listOf(5000), listOf(200_000));
      expect.soft(long.body.length, `${route.name} ${path}`).toBeLessThan(5000);
      expect.soft(huge.status, `${route.name} ${path}`).toBe(413);
    }
  }
});
