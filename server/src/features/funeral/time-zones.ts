import { signedIn } from '../../core/procedures';

let zones: { id: string; name: string }[] | undefined;

function nameOf(timeZone: string): string {
  const parts = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
  return parts.find(({ type }) => type === 'timeZoneName')?.value ?? '';
}

export const timeZones = signedIn.funeral.timeZones.handler(
  () => (zones ??= Intl.supportedValuesOf('timeZone').map((id) => ({ id, name: nameOf(id) }))),
);
