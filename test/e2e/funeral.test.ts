import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { createFamily } from '../support/family';
import { publishMemorial } from '../support/memories';
import { checkScreen, expect, test } from './fixtures';
import { reloadForm, storedIn } from './kept';

const tasks = (page) => page.getByRole('list', { name: 'Tasks' }).getByRole('listitem');
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const save = (page) => page.getByRole('button', { name: 'Save' }).click();

async function addTask({ owner, spaceId }, title, fields = {}) {
  const task = { spaceId, id: randomUUID(), title, ...fields };
  await owner.api.funeral.createTask(task);
  return task;
}

test("acceptance 8: a viewer has no edit controls, is refused a direct write, and sees an editor's changes live", async ({
  server,
  open,
}) => {
  const family = await createFamily(server);
  const [editor, viewer] = await Promise.all([
    open(family.editor, '/funeral'),
    open(family.viewer, '/funeral', { timezoneId: 'Pacific/Auckland' }),
  ]);
  await expect(viewer.getByText('Share out what needs doing')).toBeVisible();
  await expect(viewer.getByRole('main').getByRole('link')).toHaveCount(0);
  await expect(editor.getByRole('link', { name: 'Add a task' })).toBeVisible();
  await checkScreen(editor, 'funeral-empty');

  await editor.getByRole('link', { name: 'Add details' }).click();
  await editor.getByLabel('Date', { exact: true }).fill('2027-01-22');
  await editor.getByLabel('Time', { exact: true }).fill('11:30');
  await editor.getByRole('radio', { name: 'Somewhere else' }).click();
  await field(editor, 'Find a time zone').fill('new york');
  await editor.getByRole('radio', { name: 'New York' }).click();
  await field(editor, 'Venue').fill('St Mark’s, Brooklyn');
  await reloadForm(editor, family.editor, 'Brooklyn');
  await checkScreen(editor, 'funeral-details');
  await save(editor);
  await expect(viewer.getByText('11:30 New York time')).toBeVisible();
  await expect(viewer.getByText(/5:30 on Saturday,? 23 January( 2027)? where you are/)).toBeVisible();

  const { id } = await addTask(family, 'Choose the music');
  await editor.getByRole('link', { name: 'Add a task' }).click();
  await field(editor, 'What needs doing?').fill('Order the flowers');
  await editor.getByRole('radio', { name: 'David' }).click();
  await editor.getByLabel('Due date').fill('2027-01-18');
  await checkScreen(editor, 'funeral-task');
  await save(editor);
  await expect(tasks(viewer)).toHaveText([/Choose the music/, /Order the flowers.*To do.*David.*18 Jan/]);

  await editor.getByRole('checkbox', { name: 'Done: Choose the music' }).click();
  await editor.getByRole('button', { name: 'Change the order' }).click();
  await editor.getByRole('button', { name: 'Move up: Order the flowers' }).click();
  await expect(tasks(viewer)).toHaveText([/Order the flowers/, /Choose the music.*Done/]);

  const page = viewer.getByRole('main');
  await expect(page.getByRole('link').or(page.getByRole('checkbox'))).toHaveCount(0);
  await expect(page.getByRole('button')).toHaveText(['Print the plan']);
  const write = await family.viewer.fetch(`/api/spaces/${family.spaceId}/tasks/${id}`, { method: 'DELETE' });
  expect(write.status).toBe(403);
});

test('costs are totalled against the budget, the days are drawn, and the plan prints', async ({
  server,
  open,
}) => {
  const family = await createFamily(server);
  const { spaceId, owner, editor, viewer } = family;
  const details = {
    date: '2027-01-22',
    time: '11:30',
    venue: 'Lawnswood Crematorium, Leeds',
    officiant: 'Ruth Okafor',
  };
  await owner.api.funeral.updatePlan({ spaceId, ...details, budget: 400_000 });
  await owner.api.funeral.saveNotes({
    spaceId,
    notes: 'No black, and no fuss.\nיהי זכרו ברוך',
    notesVersion: 0,
  });
  await owner.api.funeral.createCost({
    spaceId,
    id: randomUUID(),
    title: 'Funeral director',
    quote: 285_000,
  });
  await publishMemorial(owner, spaceId, { showService: true, serviceDate: '2027-01-21' });
  await addTask(family, 'Register the death', { assigneeId: editor.id, due: '2027-01-06', status: 'done' });
  await addTask(family, 'Write the eulogy', { assigneeId: viewer.id, due: '2027-01-19', status: 'doing' });
  await addTask(family, 'Ring <b>Jean</b> & Bill', { due: '2027-01-19' });
  await addTask(family, 'Scatter the ashes', { assigneeId: owner.id, due: '2027-04-17' });

  const page = await open(owner, 'about:blank');
  await page.clock.setSystemTime('2027-01-08T12:00Z');
  await page.goto('/funeral');
  await expect(page.getByText('The service is in 14 days')).toBeVisible();
  await expect(page.getByText('telling visitors a different day')).toBeVisible();
  await checkScreen(page, 'funeral');

  await page.getByRole('tab', { name: 'Timeline' }).click();
  await expect(page.getByRole('radio', { name: '22 January 2027, the service' })).toBeVisible();
  await page.getByRole('radio', { name: '19 January 2027, 2 tasks' }).click();
  await expect(page.getByRole('listitem')).toHaveText([/Write the eulogy/, /Ring/]);
  await checkScreen(page, 'funeral-timeline');

  await page.getByRole('tab', { name: 'Costs' }).click();
  await page.getByRole('link', { name: 'Add a cost' }).click();
  await page.getByRole('radio', { name: 'Cremation' }).click();
  await field(page, 'Quote').fill('£1,250');
  await field(page, 'Actual cost').fill('1.250');
  await page.getByRole('radio', { name: 'Anna' }).click();
  await reloadForm(page, owner, 'Anna');
  await save(page);
  await expect(page.getByRole('alert')).toContainText('could mean 1250 or 1.25');
  await checkScreen(page, 'funeral-cost');
  await field(page, 'Actual cost').fill('1.250,50');
  await save(page);
  await page.getByRole('tab', { name: 'Costs' }).click();
  await expect(page.getByText('£100.50 over the £4,000 budget')).toBeVisible();
  await expect(page.getByText('Anna paid £1,250.50')).toBeVisible();
  await checkScreen(page, 'funeral-costs');

  // The frame is removed as soon as it has printed, so its page is caught on the way in.
  await page.evaluate(() =>
    document.addEventListener('load', ({ target }) => (window.printed ??= target.srcdoc), true),
  );
  await page.getByRole('button', { name: 'Print the plan' }).click();
  const printed = await (await page.waitForFunction(() => window.printed)).jsonValue();
  const paper = await page.context().newPage();
  await paper.setContent(printed);
  await expect(paper.getByRole('heading')).toHaveText([
    'Funeral plan for Tom',
    'The service',
    'Tasks',
    'Notes',
    'Costs',
  ]);
  await expect(paper.getByRole('row', { name: /Write the eulogy David .*19 Jan Doing/ })).toBeVisible();
  await expect(paper.getByText('Ring <b>Jean</b> & Bill')).toBeVisible();
  if (process.env.SCREENSHOTS)
    await paper.pdf({ format: 'A4', path: join(process.env.SCREENSHOTS, 'funeral-plan.pdf') });
});

test('nobody loses words: notes that clash, two edits of a task, and an edit that is refused', async ({
  server,
  open,
}) => {
  const family = await createFamily(server);
  const { spaceId, owner, editor } = family;
  const task = await addTask(family, 'Flowers');
  const page = await open(editor, 'about:blank');
  // Without its stream, this device learns of the others' changes only when it writes.
  await page.route('**/api/events', (route) => route.fulfill({ status: 502 }));
  await page.goto('/funeral');

  await page.getByRole('link', { name: 'Add notes' }).click();
  const notes = field(page, 'Notes for the family');
  await notes.fill('Brass band');
  await owner.api.funeral.saveNotes({ spaceId, notes: 'No black', notesVersion: 0 });
  await save(page);
  await expect(page.getByText('Someone else changed the notes')).toBeVisible();
  await expect(notes).toHaveValue('Brass band');
  await page.reload();
  await expect(notes).toHaveValue('Brass band');
  await checkScreen(page, 'funeral-notes');
  await page.getByRole('button', { name: 'Keep both' }).click();
  await save(page);
  await expect(page.getByText('No black Brass band')).toBeVisible();

  await page.getByRole('link', { name: 'Flowers' }).click();
  const title = field(page, 'What needs doing?');
  await title.clear();
  await title.pressSequentially('Roses');
  await reloadForm(page, editor, 'Roses');
  await owner.api.funeral.updateTask({ spaceId, id: task.id, title: 'Lilies', status: 'doing' });
  await page.reload();
  await expect(page.getByText('What needs doing: Lilies Saving will replace it with yours.')).toBeVisible();
  await expect(title).toHaveValue('Roses');
  await expect(page.getByRole('radio', { name: 'Doing' })).toBeChecked();
  await checkScreen(page, 'funeral-task-overtaken');
  await page.getByRole('button', { name: 'Discard my changes' }).click();
  await page.getByRole('button', { name: 'Discard them' }).click();
  await expect(title).toHaveValue('Lilies');

  await title.fill('White flowers');
  await page.route('**/tasks/*', (route) => route.fulfill({ status: 502 }), { times: 1 });
  await save(page);
  await expect(page.getByRole('alert')).toBeVisible();
  await reloadForm(page, editor, 'White flowers');
  await owner.api.funeral.updateTask({ spaceId, id: task.id, assigneeId: owner.id });
  await save(page);
  await expect(tasks(page)).toHaveText([/White flowers.*Margaret/]);
  expect(await storedIn(page, editor, 'forms')).toBe('');

  const held = new Promise((hold) => page.route('**/tasks/*', hold));
  const done = page.getByRole('checkbox', { name: 'Done: White flowers' });
  await done.click();
  await expect(done).toBeChecked();
  await owner.api.spaces.changeRole({ spaceId, userId: editor.id, role: 'viewer' });
  await (await held).continue();
  await expect(page.locator('[data-sonner-toast]')).toContainText('Only the owner and editors');
  await expect(page.getByRole('alert')).toContainText('Only the owner and editors');
  await expect(done).not.toBeChecked();
});

test('tabs share one stream, pass it on, and stay readable without a connection', async ({
  server,
  open,
}) => {
  const family = await createFamily(server);
  await addTask(family, 'Flowers');
  const first = await open(family.viewer, '/funeral');
  const isStream = (request) => request.url().endsWith('/api/events');
  await first.waitForFunction(async () =>
    (await navigator.locks.query()).held.some(({ name }) => name.startsWith('live:')),
  );
  await expect(tasks(first)).toHaveCount(1);

  const second = await first.context().newPage();
  const streams = [];
  second.on('request', (request) => isStream(request) && streams.push(request));
  await second.goto('/funeral');
  await expect(tasks(second)).toHaveCount(1);
  await addTask(family, 'Music');
  for (const tab of [first, second]) await expect(tasks(tab)).toHaveCount(2);
  expect(streams).toHaveLength(0);

  await first.close();
  await addTask(family, 'Cars');
  await expect(tasks(second)).toHaveCount(3);

  await second.context().setOffline(true);
  await expect(second.getByText("You're offline. This is the plan as you last saw it.")).toBeVisible();
  await addTask(family, 'Tea');
  await second.context().setOffline(false);
  await expect(tasks(second)).toHaveCount(4);

  await second.route('**/api/**', (route) => route.abort());
  await second.reload();
  await expect(tasks(second).first()).toContainText('Flowers');
});
