import { createRateLimits } from '@grief/server/core/rate-limits';
import { expect, onTestFinished, test } from 'vitest';
import { createDeployment } from '../support/server';

test('IPv6 addresses in one /64 share a limit, and IPv4 addresses do not', async () => {
  const { pool, settings, close } = await createDeployment();
  onTestFinished(close);
  const { spend } = createRateLimits(pool, settings);
  const tryFrom = (address) => spend({ name: 'once', tries: 1, minutes: 60 }, address);

  for (const address of [
    '2001:db8::1',
    '2001:db8:0:1::1',
    '::ffff:192.0.2.1',
    '::ffff:192.0.2.2',
    '192.0.2.3',
  ])
    await tryFrom(address);
  for (const address of ['2001:db8::2', '2001:0DB8:0000:0000:a:b:c:d', '2001:db8::1:a:b:c:d'])
    await expect(tryFrom(address), address).rejects.toMatchObject({ code: 'TOO_MANY_REQUESTS' });
});
