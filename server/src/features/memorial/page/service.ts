import { formatDay } from '@grief/shared/dates';
import { html, type Html } from '@grief/shared/html';
import { instantOf, placeOfZone, wallClock } from '@grief/shared/zoned-time';
import { placeOf } from '../service';
import type { Visit } from '../visit';

export function hasService(visit: Visit): boolean {
  return (
    visit.showService &&
    Boolean(visit.serviceDate || placeOf(visit) || visit.serviceNotes || visit.livestreamUrl)
  );
}

export function isOver({ serviceDate, serviceTimeZone }: Visit, now: Date): boolean {
  return serviceDate !== null && serviceDate < wallClock(now, serviceTimeZone).day;
}

function when(visit: Visit): Html | undefined {
  const { serviceDate, serviceTime, serviceTimeZone: timeZone, locale } = visit;
  if (!serviceDate) return undefined;
  // Only those who join from afar need it. "New York time" would puzzle someone going to a chapel in Ohio.
  const zone = (visit.livestreamUrl || !placeOf(visit)) && `, ${placeOfZone(timeZone)} time`;
  const time =
    serviceTime &&
    instantOf(serviceDate, serviceTime, timeZone).toLocaleTimeString(locale, {
      timeZone,
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: 'h12',
    });
  return html`<div>
    <dt>When</dt>
    <dd class="fact">${formatDay(serviceDate, { dateStyle: 'full' }, locale)}</dd>
    ${time && html`<dd>${time}${zone}</dd>`}
  </div>`;
}

function where({ serviceVenue, serviceAddress }: Visit): Html | undefined {
  const [first, second] = [serviceVenue, serviceAddress].filter(Boolean);
  if (!first) return undefined;
  return html`<div>
    <dt>Where</dt>
    <dd class="fact" dir="auto">${first}</dd>
    ${second && html`<dd dir="auto">${second}</dd>`}
  </div>`;
}

/** Once it is over there is nowhere to go, but the livestream's address often leads to a recording. */
export function service(visit: Visit, over: boolean): Html {
  const { serviceNotes, livestreamUrl, serviceDate, path } = visit;
  const destination = placeOf(visit);
  const directions = `https://www.google.com/maps/dir/?${new URLSearchParams({ api: '1', destination })}`;
  const actions = [
    !over && destination && html`<a class="button" href="${directions}">Get directions</a>`,
    !over && serviceDate && html`<a class="button" href="${path}/service.ics">Add to your calendar</a>`,
    livestreamUrl &&
      html`<a class="button printed" href="${livestreamUrl}" rel="nofollow ugc">Watch online</a>`,
  ].filter(Boolean);
  return html`<div class="notice">
    ${(serviceDate || destination) && html`<dl>${when(visit)} ${where(visit)}</dl>`}
    ${serviceNotes && html`<p class="typed" dir="auto">${serviceNotes.trim()}</p>`}
    ${actions.length > 0 && html`<p class="actions">${actions}</p>`}
  </div>`;
}

export function donations({ donationCause, donationUrl }: Visit): Html {
  return html`<div class="giving">
    <p>
      ${donationCause ? 'If you would like to give in their memory, the family has chosen' : 'You are welcome to give in their memory.'}
    </p>
    ${donationCause && html`<p class="fact" dir="auto">${donationCause}</p>`}
    ${
      donationUrl &&
      html`<p class="actions">
          <a class="button printed" href="${donationUrl}" rel="nofollow ugc">Make a donation</a>
        </p>
        <p class="soft on-screen">This opens ${new URL(donationUrl).hostname}</p>`
    }
  </div>`;
}
