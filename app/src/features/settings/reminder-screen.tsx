import { REMINDER_WORDS } from '@grief/shared/contract/profile';
import { formatTime, localDay, TimeOfDay } from '@grief/shared/dates';
import Bell from 'lucide-react-native/icons/bell';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import useSWR from 'swr';
import { checked } from '../../data/api';
import { useApi } from '../../data/app-services';
import { useAction } from '../../data/use-action';
import { useProfile } from '../../data/user-data';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Point } from '../../ui/point';
import { Screen } from '../../ui/screen';
import { scheduleDaily } from './daily-reminder';
import { useSaveProfile } from './save-profile';

const USUAL_TIME = '19:00';

function CalendarOffer({ time }: { time: string }): ReactNode {
  const { saveFile } = useDevice();
  const api = useApi();
  const add = useAction(async () => {
    const { calendar } = await api.profile.reminderCalendar({ from: localDay(), time });
    await saveFile('A quiet moment.ics', 'text/calendar', new TextEncoder().encode(calendar));
  });
  return (
    <>
      <Notice text="The reminder comes from the app on your phone. A browser cannot send it, but your calendar can. To stop that one, delete it there.">
        <Button icon={CalendarPlus} label="Add to my calendar" busy={add.busy} onPress={add.run} />
      </Notice>
      <Notice tone="danger" text={add.error} />
    </>
  );
}

export function ReminderScreen(): ReactNode {
  const { reminders, DateField } = useDevice();
  const { reminderTime } = useProfile();
  const saveProfile = useSaveProfile();
  const [time, setTime] = useState<string | null>(reminderTime ?? USUAL_TIME);
  const permission = useSWR(reminders && 'reminders-allowed', () => reminders?.isAllowed());

  async function askToRemindAt(at: string | null): Promise<boolean> {
    if (!reminders || !(await permission.mutate(reminders.allow()))) return false;
    await scheduleDaily(reminders, at);
    return true;
  }

  // A reminder set on another device has never been asked about here, and until then iOS has no switch for it.
  const allow = useAction(async () => (await askToRemindAt(reminderTime)) || Linking.openSettings());
  const save = useAction(async (on: boolean) => {
    await saveProfile({ reminderTime: on ? checked(TimeOfDay, time ?? '') : null });
    if (on) await askToRemindAt(time);
  });

  return (
    <Screen
      title="Daily reminder"
      intro="One quiet note a day. It names nobody, and there is nothing to keep up."
    >
      <Card tone={reminderTime ? 'primary' : undefined} aria-live="polite">
        <Point
          icon={Bell}
          title={reminderTime ? `Every day at ${formatTime(reminderTime)}` : 'The reminder is off'}
          text={`It ${reminderTime ? 'says' : 'would say'}: “${REMINDER_WORDS}”`}
        />
      </Card>
      <DateField
        mode="time"
        label="Reminder time"
        value={time}
        onChange={setTime}
        error={save.error ?? allow.error}
      />
      <Button kind="main" label="Remind me at this time" busy={save.busy} onPress={() => save.run(true)} />
      {reminderTime ? (
        <>
          <Notice text={permission.data === false && 'This phone is not letting the app show reminders yet.'}>
            <Button label="Allow reminders" busy={allow.busy} onPress={allow.run} />
          </Notice>
          {!reminders && <CalendarOffer time={reminderTime} />}
          <Button kind="quiet" label="Turn the reminder off" onPress={() => save.run(false)} />
        </>
      ) : null}
    </Screen>
  );
}
