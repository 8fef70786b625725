import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { useOnline } from '../../data/app-services';
import { useToday } from '../../data/locale';
import { SpaceGate } from '../../data/space-gate';
import { useAction } from '../../data/use-action';
import { useDevice } from '../../device/context';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { optionsOf } from '../../ui/choice';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Tabs } from '../../ui/tabs';
import { Text } from '../../ui/text';
import { useIsWide } from '../../ui/theme';
import { CostList } from './cost-list';
import { MemorialNotice } from './memorial-notice';
import { WithPlan } from './plan-gate';
import type { Planning } from './planning';
import { printedPlan } from './printed-plan';
import { ServiceCard } from './service-card';
import { TaskList } from './task-list';
import { Timeline } from './timeline';

const TABS = { tasks: 'Tasks', timeline: 'Timeline', costs: 'Costs' };
const PANELS = { tasks: TaskList, timeline: Timeline, costs: CostList };

export function FuneralScreen({ route }: ScreenProps<'Funeral'>): ReactNode {
  const title = 'Funeral plan';
  const about =
    'Keep the date, the tasks and the costs in one place, where the whole family can see who is doing what.';
  return (
    <SpaceGate spaceId={route.params?.spaceId} title={title} icon={CalendarDays} about={about}>
      {(space) => (
        <WithPlan space={space} title={title}>
          {(planning) => <Overview {...planning} />}
        </WithPlan>
      )}
    </SpaceGate>
  );
}

function Overview(planning: Planning): ReactNode {
  const { space, mayEdit, refusal } = planning;
  const wide = useIsWide();
  const online = useOnline();
  const [tab, setTab] = useState<keyof typeof TABS>('tasks');
  const Panel = PANELS[tab];

  return (
    <Screen
      wide={wide}
      eyebrow={space.title}
      title="Funeral plan"
      intro={mayEdit ? undefined : 'You can read the plan. The owner and editors can change it.'}
    >
      <Notice icon={CloudOff} text={!online && "You're offline. This is the plan as you last saw it."} />
      <Stack gap={wide ? 32 : 24} style={wide && { flexDirection: 'row' }}>
        <Stack gap={16} style={wide && { flex: 2 }}>
          <ServiceCard {...planning} />
          {mayEdit && <MemorialNotice {...planning} />}
          {wide && <NotesAndPaper {...planning} />}
        </Stack>
        <Stack gap={16} style={wide && { flex: 3 }}>
          <Tabs options={optionsOf(TABS)} value={tab} onChange={setTab} />
          <Notice tone="danger" text={refusal} />
          <Panel {...planning} />
        </Stack>
      </Stack>
      {!wide && <NotesAndPaper {...planning} />}
    </Screen>
  );
}

function NotesAndPaper(planning: Planning): ReactNode {
  const { space, plan, mayEdit } = planning;
  const device = useDevice();
  const today = useToday();
  const print = useAction(() => device.print(printedPlan(space, planning, today)));
  return (
    <>
      {(mayEdit || plan.notes !== '') && (
        <Card>
          <Text variant="heading" level={2}>
            Notes
          </Text>
          {plan.notes ? (
            <Text selectable variant="excerpt">
              {plan.notes}
            </Text>
          ) : (
            <Text color="textSoft">
              Their wishes, music, readings, and anything else the family should know.
            </Text>
          )}
          {mayEdit && (
            <Button
              kind="quiet"
              icon={Pencil}
              label={plan.notes ? 'Edit notes' : 'Add notes'}
              to={{ screen: 'FuneralNotes', params: { spaceId: space.id } }}
            />
          )}
        </Card>
      )}
      <Notice tone="danger" text={print.error} />
      <Button icon={Printer} label="Print the plan" busy={print.busy} onPress={print.run} />
    </>
  );
}
