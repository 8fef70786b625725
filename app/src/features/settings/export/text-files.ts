import { formatDay, localDay } from '@grief/shared/dates';
import { html, type Html } from '@grief/shared/html';
import * as article from './articles';
import type { Gathered } from './gather';
import { jsonList, page } from './page';

type TextFile = [path: string, text: Iterable<string>];

/** No page is made for a tool that was never used. */
function pageOf<Item>(title: string, items: Item[], show: (item: Item) => Html): TextFile[] {
  return items.length > 0 ? [[`${title}.html`, page(title, items, show)]] : [];
}

function oldestFirst<Item extends { date?: string; createdAt?: string }>(items: Item[]): Item[] {
  const when = ({ date = '', createdAt = '' }: Item): string => date + createdAt;
  return [...items].sort((a, b) => (when(a) < when(b) ? -1 : 1));
}

export function readablePages({ records, conversations, memories, spaces }: Gathered): TextFile[] {
  const journal = oldestFirst(records.journalEntry);
  const years = [...new Set(journal.map(({ date }) => date.slice(0, 4)))];
  const weeks = [...new Set(records.carePlanItem.map(({ week }) => week))].sort((a, b) => a - b);
  const nameOf = (personId: string | null): string | undefined =>
    records.person.find(({ id }) => id === personId)?.name;
  return [
    pageOf('People you remember', oldestFirst(records.person), article.person),
    ...years.map((year) =>
      pageOf(
        `Journal ${year}`,
        journal.filter(({ date }) => date.startsWith(year)),
        article.journalEntry,
      ),
    ),
    pageOf('Check-ins', oldestFirst(records.checkIn), article.checkIn),
    pageOf('Letters', oldestFirst(records.letter), (letter) =>
      article.letter(letter, nameOf(letter.personId)),
    ),
    pageOf('Obituaries and eulogies', oldestFirst(records.tributeDraft), article.tribute),
    pageOf('Care plan', weeks, (week) => article.carePlanWeek(week, records.carePlanItem)),
    pageOf('Checklist', records.checklist, (answers) => article.checklist(answers, records)),
    pageOf('Hard dates', oldestFirst(records.hardDate), article.hardDate),
    pageOf('Conversations', conversations, article.conversation),
    pageOf('Memories', memories, article.memory),
    pageOf('Family spaces', spaces, article.space),
  ].flat();
}

export function dataFiles({
  records,
  conversations,
  memories,
  spaces,
  unsent,
  account,
}: Gathered): TextFile[] {
  const lists = Object.entries({ ...records, conversations, memories, spaces, unsent });
  return [
    ['Data/account.json', [JSON.stringify(account, null, 2)]],
    ...lists.map(([name, items]): TextFile => [`Data/${name}.json`, jsonList(items)]),
  ];
}

export function startPage(pages: TextFile[], missing: string[]): TextFile {
  const links = pages.map(
    ([path]) => html`<li><a href="${encodeURIComponent(path)}">${path.replace('.html', '')}</a></li>`,
  );
  const gaps = html`<h2>Not included</h2>
    <ul>
      ${missing.map((gap) => html`<li>${gap}</li>`)}
    </ul>`;
  const folders =
    'Your pictures are in the Photos folder, and your vault is in Documents. The Data folder has your records in a form that other programs can read.';
  const contents = html`<h2>To read or print</h2>
    <ul>
      ${links}
    </ul>
    <p>${folders}</p>`;
  const title = `Your copy, made on ${formatDay(localDay())}`;
  return ['Start here.html', page(title, missing.length > 0 ? [gaps, contents] : [contents], (part) => part)];
}
