import { addDays } from '@grief/shared/dates';
import { derivedId } from '@grief/shared/ids';
import { instantOf } from '@grief/shared/zoned-time';
import ical from 'ical-generator';
import { notAvailable, type Visit } from './visit';

const USUAL_LENGTH_MS = 3_600_000;

export function placeOf({ serviceVenue, serviceAddress }: Visit): string {
  return [serviceVenue, serviceAddress].filter(Boolean).join(', ');
}

/** The service as a calendar file. Its time is given in UTC, so every calendar shows it in its owner's zone. */
export function calendarOf(visit: Visit, origin: string, now: Date): string {
  const { serviceDate, serviceTime, serviceTimeZone, livestreamUrl, name } = visit;
  if (!visit.showService || !serviceDate) notAvailable();
  const start = serviceTime && instantOf(serviceDate, serviceTime, serviceTimeZone);
  const calendar = ical({ prodId: '//Grief Support Companion//Memorial//EN' });
  calendar.createEvent({
    // The same each time, so that adding it again after a change of plan moves the entry.
    id: derivedId(visit.spaceId, 'service'),
    stamp: now,
    ...(start
      ? { start, end: new Date(start.getTime() + USUAL_LENGTH_MS) }
      : { allDay: true, start: new Date(serviceDate), end: new Date(addDays(serviceDate, 1)) }),
    summary: name ? `Service for ${name}` : 'Memorial service',
    location: placeOf(visit) || null,
    description: [visit.serviceNotes, livestreamUrl && `Watch online: ${livestreamUrl}`, origin + visit.path]
      .filter(Boolean)
      .join('\n\n'),
    url: origin + visit.path,
  });
  return calendar.toString();
}
