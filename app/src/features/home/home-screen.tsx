import { formatDay } from '@grief/shared/dates';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { HardDateCard } from '../../data/hard-date-card';
import { useToday } from '../../data/locale';
import { usePeople } from '../../data/people';
import { SyncNotice } from '../../data/records/sync-notice';
import { useProfile } from '../../data/user-data';
import { Button } from '../../ui/button';
import { Grid, Section, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { useIsWide, useTheme } from '../../ui/theme';
import { CarePlanStep } from './care-plan-step';
import { CheckInCard } from './check-in-card';
import { ChecklistRow, FirstSteps } from './first-steps';
import { PasskeyOffer } from './passkey-offer';
import { SpaceRows } from './space-rows';
import { Tile } from './tile';
import { PRACTICAL, toolGroups } from './tools';

export function HomeScreen(): ReactNode {
  const { displayName, focus } = useProfile();
  const people = usePeople();
  const today = useToday();
  const wide = useIsWide();
  const headerHasRoom = useWindowDimensions().width / useTheme().textScale >= 330;
  const settings = <Button kind="quiet" icon={Settings} label="Settings" to={{ screen: 'Settings' }} />;
  const half = wide && { flex: 1 };

  return (
    <Screen
      wide
      headerStart={headerHasRoom ? settings : undefined}
      eyebrow={formatDay(today, { weekday: 'long', day: 'numeric', month: 'long' })}
      title={`Hello, ${displayName}`}
    >
      <Stack>
        <SyncNotice />
        <FirstSteps />
        <HardDateCard />
        <Stack style={wide && { flexDirection: 'row' }}>
          <Stack style={half}>
            <CheckInCard />
          </Stack>
          <Stack style={half}>
            <CarePlanStep />
            <SpaceRows />
          </Stack>
        </Stack>
      </Stack>
      {toolGroups(focus, people?.length === 1 ? people[0]?.data.name : undefined).map((group) => (
        <Section key={group.title} title={group.title}>
          {group === PRACTICAL && <ChecklistRow />}
          <Grid least={154} columns={[4, 2]}>
            {group.tools.map((tool) => (
              <Tile key={tool.name} tool={tool} tone={group.tone} />
            ))}
          </Grid>
        </Section>
      ))}
      <PasskeyOffer />
      {!headerHasRoom && settings}
    </Screen>
  );
}
