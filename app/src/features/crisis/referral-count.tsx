import type { ReactNode } from 'react';
import useSWR from 'swr';
import { messageOf } from '../../data/api';
import { useApi, useOnline } from '../../data/app-services';
import { Card } from '../../ui/card';
import { Loaded } from '../../ui/loaded';
import { Text } from '../../ui/text';

export function ReferralCount(): ReactNode {
  const api = useApi();
  const online = useOnline();
  // Not `useServerData`, which keeps its copy with a signed-in user's data.
  const { data, error, mutate } = useSWR('crisis/referrals', () => api.crisis.referrals());
  return (
    <Loaded from={{ data, error: error && messageOf(error, online), gone: false, mutate }}>
      {({ years }) => (
        <Card>
          {years.length === 0 && <Text variant="label">None so far</Text>}
          {years.map(({ year, count }) => (
            <Text key={year} variant="label">
              {count === 1 ? 'Once' : `${count.toLocaleString()} times`} in {year}
            </Text>
          ))}
        </Card>
      )}
    </Loaded>
  );
}
