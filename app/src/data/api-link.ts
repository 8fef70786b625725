import { contract } from '@grief/shared/contract';
import type { ClientLink } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi/fetch';
import type { Network } from '../device/types';

export function createLink(origin: string, fetch: Network['fetch']): ClientLink<object> {
  return new OpenAPILink(contract, { origin, url: '/api', fetch: (url, init) => fetch(url, init) });
}

export type CreateLink = typeof createLink;
