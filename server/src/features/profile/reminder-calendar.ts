import { REMINDER_WORDS } from '@grief/shared/contract/profile';
import { derivedId } from '@grief/shared/ids';
import ical, { ICalAlarmType, ICalEventRepeatingFreq, ICalEventTransparency } from 'ical-generator';
import { signedIn } from '../../core/procedures';

export const reminderCalendar = signedIn.profile.reminderCalendar.handler(
  ({ context, input: { from, time } }) => {
    // A floating time is written from UTC's figures, and means that time on whatever clock the user is by.
    const start = new Date(`${from}T${time}Z`);
    const event = {
      // The same each time, so that a calendar moves the entry instead of adding another.
      id: derivedId(context.user.id, 'daily-reminder'),
      summary: REMINDER_WORDS,
      url: context.appUrl,
      start,
      end: new Date(start.getTime() + 5 * 60_000),
      floating: true,
      repeating: { freq: ICalEventRepeatingFreq.DAILY },
      transparency: ICalEventTransparency.TRANSPARENT,
      alarms: [{ type: ICalAlarmType.display, trigger: 0 }],
    };
    return { calendar: ical({ events: [event] }).toString() };
  },
);
