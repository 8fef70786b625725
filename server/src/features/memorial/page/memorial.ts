import type { VisitorMemory } from '@grief/shared/contract/memorial';
import { html, type Html } from '@grief/shared/html';
import { datesOf } from '@grief/shared/life-dates';
import { titleOf, type Visit } from '../visit';
import { page } from './document';
import { memoryForm } from './forms';
import { album, photoPath, type Print } from './photos';
import { donations, hasService, isOver, service } from './service';

interface Extras {
  biography: Html;
  prints: Print[];
  memories: VisitorMemory[];
  origin: string;
  appUrl: string;
  now: Date;
}

type Section = [id: string, title: string, body: Html | false];

function linkPreview(visit: Visit, { prints, origin }: Extras): Html {
  const pictureId = visit.portraitId ?? prints[0]?.id;
  const description = [datesOf(visit, visit.locale), visit.headline].filter(Boolean).join(' · ');
  return html`<meta property="og:type" content="website" />
    <meta property="og:title" content="${titleOf(visit)}" />
    <meta property="og:url" content="${origin + visit.path}" />
    <meta property="og:description" content="${description || 'A page to remember them by.'}" />
    ${pictureId && html`<meta property="og:image" content="${origin + photoPath(visit, pictureId, 'small')}" />`}
    <meta name="twitter:card" content="summary" />`;
}

/** Their portrait in a round-headed window, or their initial in a locket. An empty arch would look like a headstone. */
function likeness(visit: Visit): Html {
  const { name, portraitId } = visit;
  if (portraitId) {
    const source = photoPath(visit, portraitId, 'thumbnail');
    return html`<div class="window">
      <img src="${source}" alt="${name || 'Their photo'}" fetchpriority="high" />
    </div>`;
  }
  const initial = /\p{L}\p{M}*/u.exec(name)?.[0].toUpperCase();
  return initial ? html`<div class="locket" aria-hidden="true">${initial}</div>` : html`<hr />`;
}

function opening(visit: Visit): Html {
  const { name, headline } = visit;
  const dates = datesOf(visit, visit.locale)?.split(/ (?=to )/);
  return html`<header class="opening">
    ${likeness(visit)} ${name && html`<p class="lead-in">In memory of</p>`}
    <h1 dir="auto" class="${name.length > 28 && 'long'}">${name || 'In memory'}</h1>
    ${dates && html`<p class="dates">${dates.map((part) => html`<span>${part}</span> `)}</p>`}
    ${
      headline &&
      html`<hr />
        <p class="headline" dir="auto">${headline}</p>`
    }
  </header>`;
}

function quotations(kind: 'family' | 'visitors', told: { text: string; author: string }[]): Html {
  const quotation = ({ text, author }: (typeof told)[number]): Html =>
    html`<figure>
      <blockquote class="typed" dir="auto">${text}</blockquote>
      ${author && html`<figcaption><bdi>${author}</bdi></figcaption>`}
    </figure>`;
  return html`<div class="quotations ${kind}">${told.map(quotation)}</div>`;
}

function sectionsOf(visit: Visit, { biography, prints, memories, now }: Extras): Section[] {
  const over = isOver(visit, now);
  const theService: Section = ['service', 'The service', hasService(visit) && service(visit, over)];
  const theirLife: Section[] = [
    ['life', 'Their life', visit.bio.trim() !== '' && html`<div class="life">${biography}</div>`],
    ['photos', 'Photos', prints.length > 0 && album(visit, prints)],
    ['stories', 'Stories', visit.stories.length > 0 && quotations('family', visit.stories)],
  ];
  const fromFriends = memories.map(({ text, name }) => ({ text, author: name }));
  const sections: Section[] = [
    // Until the service has been held, it is what most visitors have come to find out.
    ...(over ? [...theirLife, theService] : [theService, ...theirLife]),
    ['donations', 'Donations', Boolean(visit.donationCause || visit.donationUrl) && donations(visit)],
    ['memories', 'From friends', memories.length > 0 && quotations('visitors', fromFriends)],
    ['share', 'Share a memory', visit.acceptsMemories && memoryForm(visit)],
  ];
  return sections.filter(([, , body]) => body);
}

export function memorialPage(visit: Visit, extras: Extras): Html {
  const sections = sectionsOf(visit, extras);
  const published = visit.edition === 'published';
  const body = html`${
      !published &&
      html`<aside class="preview">
        This is a preview of the draft. Its link stops working within two hours, so please don't send it on.
      </aside>`
    }
    ${opening(visit)}
    ${
      sections.length > 2 &&
      html`<nav class="contents on-screen" aria-label="On this page">
        ${sections.map(([id, title]) => html`<a href="#${id}">${title}</a>`)}
      </nav>`
    }
    <main>
      ${sections.map(
        ([id, title, inside]) =>
          html`<section id="${id}">
            <h2>${title}</h2>
            ${inside}
          </section>`,
      )}
    </main>
    <footer class="soft on-screen">
      <span>Made by the family with Grief Support Companion</span>
      <p>
        <a href="${extras.appUrl}/help">Need to talk to someone?</a>
        ${published && html`<a href="${visit.path}/report">Report ${extras.memories.length > 0 ? 'this page or a memory' : 'this page'}</a>`}
      </p>
    </footer>`;
  return published
    ? page(titleOf(visit), body, linkPreview(visit, extras))
    : page('Preview of the memorial page', body);
}
