import { localDay } from '@grief/shared/dates';
import { checkInId } from '@grief/shared/records/writing';
import { fromPlainText, toPlainText } from '@grief/shared/rich-text';

export const SCRIPTS = [
  'أفتقدك كثيرًا',
  'אני מתגעגעת אליך',
  'तुम्हारी याद आती है',
  'Nhớ anh Nguyễn Đức',
  '👨‍👩‍👧 💔',
];

export function entry(text, fields = {}) {
  const now = new Date().toISOString();
  const blank = {
    title: '',
    mood: null,
    tags: [],
    promptId: null,
    date: localDay(),
    createdAt: now,
    updatedAt: now,
  };
  return { ...blank, body: fromPlainText(text), ...fields };
}

export function checkIn(user, date, fields = {}) {
  return {
    id: checkInId(user.id, date),
    date,
    mood: 3,
    emotions: [],
    note: '',
    promptId: 'last-night',
    ...fields,
  };
}

export const wordsIn = (data) => data.note ?? toPlainText(data.body);

/** The user's records of one kind as the server holds them, less what is deleted. */
export async function onServer(user, kind) {
  const { rows } = await user.api.sync({ userId: user.id, cursor: 0, seen: null, mutations: [] });
  return rows.filter((row) => row.kind === kind && row.data).map(({ data }) => data);
}

export const wordsOnServer = async (user, kind) => (await onServer(user, kind)).map(wordsIn).sort();

export const TABLE = '<table><tr><th>Flowers</th><td>£40</td></tr><tr><th>Hall</th><td>£90</td></tr></table>';

export function paste(box, markup) {
  return box.evaluate((element, pasted) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', pasted);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
  }, markup);
}

/** Control+End straight after a click is a race: the editor puts its own caret back a moment after it gets focus. */
export async function caretToEnd(box) {
  await box.evaluate(({ editor }) => {
    editor.commands.focus('end');
    editor.view.focus();
  });
}

/** Whether the tab could be closed without a question. */
export const closesFreely = (page) =>
  page.evaluate(() => dispatchEvent(new Event('beforeunload', { cancelable: true })));
