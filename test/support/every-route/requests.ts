import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Goes into an address or a JSON body exactly as it is, which is how to send what no encoder would write. */
export class Verbatim {
  constructor(readonly text) {}
}

function toJson(value) {
  if (value instanceof Verbatim) return value.text;
  if (Array.isArray(value)) return `[${value.map((item) => toJson(item ?? null))}]`;
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  return `{${given(value).map(([key, field]) => `${JSON.stringify(key)}:${toJson(field)}`)}}`;
}

function encode(value) {
  if (value instanceof Verbatim) return value.text;
  return encodeURIComponent((typeof value === 'string' ? value : (toJson(value) ?? '')).toWellFormed());
}

const given = (fields) => Object.entries(fields).filter(([, value]) => value !== undefined);

const toQuery = (fields) =>
  given(fields)
    .flatMap(([key, values]) => [values].flat().map((value) => `${encode(key)}=${encode(value)}`))
    .join('&');

/** A call as HTTP. Its input fills the path's parameters, and the rest becomes the query, a form or JSON. */
export function toRequest({ method, path: pattern }, { input = {}, headers, isForm, bytes }) {
  const inPath = new Set();
  const path = pattern.replace(/:(\w+)|\*/g, (_match, name = '*') => (inPath.add(name), encode(input[name])));
  const rest = Object.fromEntries(Object.entries(input).filter(([key]) => !inPath.has(key)));
  if (['GET', 'OPTIONS'].includes(method))
    return { method, headers, path: [path.replace(/^\/?/, '/'), toQuery(rest)].filter(Boolean).join('?') };

  const [type, body] = isForm
    ? ['application/x-www-form-urlencoded', toQuery(rest)]
    : ['application/json', toJson(rest)];
  return { method, path, headers: { 'content-type': type, ...headers }, body: bytes ?? body };
}

/** Unlike `fetch`, this mends nothing in an address. A stream that never ends is read as far as its first event. */
export async function send(server, { body = '', headers, ...target }) {
  const request = httpRequest({
    ...target,
    host: '127.0.0.1',
    port: server.settings.PORT,
    headers: { 'content-length': Buffer.byteLength(body), ...headers },
  });
  const [response] = await once(request.end(body), 'response');
  const endless = response.statusCode === 200 && target.path.startsWith('/api/events');
  return { status: response.statusCode, body: await buffer(endless ? response.take(1) : response) };
}

/** A call that names a `status` expects that one. */
export const succeeded = (call, { status, body }) =>
  call.status ? status === call.status : status < 400 && !body.includes('event: error');
