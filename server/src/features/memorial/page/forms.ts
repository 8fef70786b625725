import type { VisitorMemory } from '@grief/shared/contract/memorial';
import { html, type Html } from '@grief/shared/html';
import { titleOf, type Visit } from '../visit';
import { page } from './document';

/** A form as it was sent, and why it has come back. */
export interface Filled {
  values: Record<string, string>;
  errors?: Record<string, string>;
  refusal?: string;
}

function field(
  { values, errors }: Filled,
  name: string,
  label: string,
  kind: 'name' | 'email' | 'lines',
): Html {
  const error = errors?.[name];
  const attributes = html`id="${name}" name="${name}" dir="auto" ${kind !== 'email' && 'required'}
  ${error && html`aria-invalid="true" aria-describedby="${name}-error"`}`;
  return html`<label for="${name}">${label}</label> ${
      kind === 'lines'
        ? html`<textarea ${attributes} rows="6">${values[name]}</textarea>`
        : html`<input
            ${attributes}
            type="${kind === 'email' ? kind : 'text'}"
            autocomplete="${kind}"
            value="${values[name]}"
          />`
    }
    ${error && html`<p id="${name}-error" class="error" role="alert">${error}</p>`}`;
}

function refusal({ refusal: reason }: Filled): Html | undefined {
  return reason ? html`<p class="error" role="alert">${reason} Your words are still here.</p>` : undefined;
}

function note(title: string, body: Html, visit?: Visit): Html {
  return page(
    visit ? `${title} · ${titleOf(visit)}` : title,
    html`<main class="note">
      ${visit && html`<p class="lead-in" dir="auto">${titleOf(visit)}</p>`}
      <h1>${title}</h1>
      <hr />
      ${body} ${visit && html`<p><a class="back" href="${visit.path}">Back to the page</a></p>`}
    </main>`,
  );
}

export function memoryForm({ path, edition }: Visit, filled: Filled = { values: {} }): Html {
  return html`<form method="post" action="${path}/memories">
    ${refusal(filled)} ${field(filled, 'name', 'Your name', 'name')}
    ${field(filled, 'text', 'Your memory or message', 'lines')}
    <p class="soft">
      The family reads it first. If they approve it, anyone with this page's link will see it with your name.
    </p>
    <button ${edition === 'draft' && 'disabled'}>Send to the family</button>
  </form>`;
}

export function memoryFormPage(visit: Visit, filled: Filled): Html {
  const open = visit.acceptsMemories || filled.values.text;
  return note(
    'Share a memory',
    open ? memoryForm(visit, filled) : html`<p>This page is not taking new memories just now.</p>`,
    visit,
  );
}

/** Chosen here, because the word "Report" under each friend's condolence would read as an accusation. */
function subject(memories: VisitorMemory[], { values }: Filled): Html {
  const options = memories.map(
    ({ id, name, text }) =>
      html`<option value="${id}" ${id === values.memory && 'selected'}>
        ${name}: ${[...text].slice(0, 40).join('')}…
      </option>`,
  );
  return html`<label for="memory">What is it about?</label>
    <select id="memory" name="memory">
      <option value="">The page itself</option>
      <optgroup label="A friend's memory">${options}</optgroup>
    </select>`;
}

export function reportPage(visit: Visit, filled: Filled, memories: VisitorMemory[]): Html {
  const form = html`<form method="post" action="${visit.path}/report">
    ${refusal(filled)} ${memories.length > 0 && subject(memories, filled)}
    ${field(filled, 'reason', 'What is wrong?', 'lines')}
    ${field(filled, 'email', 'Your email, if you would like a reply', 'email')}
    <p class="soft">This goes to the people who run this service, not to the family.</p>
    <button>Send the report</button>
  </form>`;
  return note('Report a problem', form, visit);
}

export function thanksPage(visit: Visit, words: string): Html {
  return note('Thank you', html`<p>${words}</p>`, visit);
}

export const NOT_AVAILABLE_PAGE = note(
  'This page is not available',
  html`<p>
    The family may have taken it down for now, or the link may be incomplete. Please ask the person who sent
    it to you.
  </p>`,
);

export const FAILED_PAGE = note(
  "That didn't work just now",
  html`<p>Please go back, and try again in a moment.</p>`,
);
