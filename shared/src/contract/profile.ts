import { oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';
import { Day, Instant, TimeOfDay, TimeZone } from '../dates';
import { Id, line } from '../text';

export const FOCUS_AREAS = { emotional: 'How I am feeling', practical: 'Things that need doing' } as const;
export type Focus = keyof typeof FOCUS_AREAS;

export const REMINDER_WORDS = "A quiet moment, if you'd like one.";

export const ProfileFields = z.object({
  displayName: line(80, 'Please tell us what to call you.'),
  /** A two-letter country code, or null where the device does not say. */
  region: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  timeZone: TimeZone,
  reminderTime: TimeOfDay.nullable(),
  focus: z.array(z.enum(['emotional', 'practical'])).max(2),
  aiEnabled: z.boolean(),
});
export type ProfileFields = z.infer<typeof ProfileFields>;

export const Profile = ProfileFields.extend({
  id: Id,
  email: z.string().nullable(),
  displayName: z.string(),
  timeZone: z.string(),
  adult: z.boolean(),
  consented: z.boolean(),
  premium: z.boolean(),
  createdAt: Instant,
});
export type Profile = z.infer<typeof Profile>;

export const profile = {
  get: oc.meta(openapi({ method: 'GET', path: '/profile' })).output(Profile),
  onboard: oc
    .meta(openapi({ method: 'POST', path: '/profile' }))
    .input(
      ProfileFields.pick({ displayName: true, region: true, timeZone: true, focus: true }).extend({
        adult: z.boolean(),
        consent: z.literal(true),
      }),
    )
    .output(Profile),
  update: oc
    .meta(openapi({ method: 'PATCH', path: '/profile' }))
    .input(ProfileFields.partial())
    .output(Profile),
  /** The daily reminder as an iCalendar file, for a device that cannot show notifications. */
  reminderCalendar: oc
    .meta(openapi({ method: 'GET', path: '/profile/reminder-calendar' }))
    .input(z.object({ from: Day, time: TimeOfDay }))
    .output(z.object({ calendar: z.string() })),
};
