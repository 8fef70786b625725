import type { Funeral, Plan, Task } from '@grief/shared/contract/funeral';
import type { Member, Space } from '@grief/shared/contract/spaces';
import { formatDay, formatTime } from '@grief/shared/dates';
import { html, type Html } from '@grief/shared/html';
import { placeOfZone } from '@grief/shared/zoned-time';
import { paper } from '../../ui/paper';
import { PALETTES } from '../../ui/tokens';
import { formatMoney } from './money';
import { againstBudget, totalsOf } from './totals';
import { assigneeOf, fullDay, shortDay, STATUSES } from './words';

const { line, outline, textSoft } = PALETTES.light;

const STYLES = html`<style>
  h2 {
    margin: 20pt 0 4pt;
    font-size: 16pt;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    font-size: 12pt;
    line-height: 1.4;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 6pt 10pt 6pt 0;
    border-bottom: 0.75pt solid ${line};
    text-align: start;
    vertical-align: top;
  }
  th {
    color: ${textSoft};
    font-weight: 400;
  }
  .words {
    overflow-wrap: anywhere;
    min-width: 60pt;
  }
  .figure {
    white-space: nowrap;
  }
  .box {
    display: block;
    width: 12pt;
    height: 12pt;
    margin-top: 2pt;
    border: 1pt solid ${outline};
    border-radius: 3pt;
    line-height: 12pt;
    text-align: center;
  }
</style>`;

function service({ date, time, timeZone, venue, officiant }: Plan): Html {
  const facts = {
    Date: date ? fullDay(date) : 'Not yet decided',
    Time: time && `${formatTime(time)}, ${placeOfZone(timeZone)} time`,
    Venue: venue,
    'Led by': officiant,
  };
  const rows = Object.entries(facts).map(
    ([label, fact]) =>
      fact &&
      html`<tr>
        <th style="width: 60pt">${label}</th>
        <td class="words"><bdi>${fact}</bdi></td>
      </tr>`,
  );
  return html`<h2>The service</h2>
    <table>
      ${rows}
    </table>`;
}

function taskTable(tasks: Task[], members: Member[], today: string): Html {
  const rows = tasks.map(
    (task) =>
      html`<tr>
        <td style="width: 14pt"><span class="box">${task.status === 'done' && '✓'}</span></td>
        <td class="words"><bdi>${task.title}</bdi></td>
        <td class="words"><bdi>${assigneeOf(task, members)}</bdi></td>
        <td class="figure">${task.due && shortDay(task.due, today)}</td>
        <td class="figure">${STATUSES[task.status]}</td>
      </tr>`,
  );
  return html`<h2>Tasks</h2>
    ${table(['', 'Task', 'Who', 'Due', 'Status'], rows)}`;
}

function costTable({ plan, costs }: Funeral): Html {
  const money = (amount: number | null): string =>
    amount === null ? '' : formatMoney(amount, plan.currency);
  const { expected } = totalsOf(costs);
  const total = [`Expected total: ${money(expected)}`, againstBudget(expected, plan)]
    .filter(Boolean)
    .join(' · ');
  const rows = costs.map(
    (cost) =>
      html`<tr>
        <td class="words"><bdi>${cost.title}</bdi></td>
        <td class="figure">${money(cost.quote)}</td>
        <td class="figure">${money(cost.actual)}</td>
        <td class="words"><bdi>${cost.paidBy}</bdi>${cost.paidBy && cost.repaid && ' (paid back)'}</td>
      </tr>`,
  );
  return html`<h2>Costs</h2>
    ${rows.length > 0 && table(['For', 'Quote', 'Actual', 'Paid by'], rows)}
    <p><strong>${total}</strong></p>`;
}

function table(headings: string[], rows: Html[]): Html {
  return html`<table>
    <thead>
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    ${rows}
  </table>`;
}

export function printedPlan({ name, members }: Space, funeral: Funeral, today: string): string {
  const { plan, tasks, costs } = funeral;
  const title = name ? `Funeral plan for ${name}` : 'Funeral plan';
  const parts = [
    service(plan),
    tasks.length > 0 && taskTable(tasks, members, today),
    plan.notes &&
      html`<h2>Notes</h2>
        <p>${plan.notes}</p>`,
    (costs.length > 0 || plan.budget !== null) && costTable(funeral),
  ];
  return paper(
    title,
    html`<h1>${title}</h1>
      <div class="soft">As it stood on ${formatDay(today)}</div>
      ${parts}`,
    STYLES,
  );
}
