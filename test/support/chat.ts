import { randomUUID } from 'node:crypto';

/** Sends a message. `until(type)` reads the stream as far as the next event of that type, and gives it. */
export async function startSaying(user, text, fields = {}) {
  const input = { threadId: randomUUID(), messageId: randomUUID(), text, ...fields };
  const connection = new AbortController();
  const stream = await user.api.chat.send(input, { signal: connection.signal });
  const events = [];
  async function until(type) {
    for (let next = await stream.next(); !next.done; next = await stream.next()) {
      events.push(next.value);
      if (next.value.type === type) return next.value;
    }
    throw new Error(`The stream ended with no "${type}"`);
  }
  return { input, events, until, stop: () => connection.abort() };
}

/** Sends a message and waits for the whole reply. */
export async function say(user, text, fields = {}) {
  const { until, events } = await startSaying(user, text, fields);
  const { thread, messages } = await until('done');
  return { thread, message: messages[0], reply: messages[1], events };
}

export async function spendMessages(user, count = 10) {
  const threadId = randomUUID();
  for (let sent = 0; sent < count; sent++) await say(user, `Thought ${sent}`, { threadId });
  return threadId;
}
