import { newNeed } from '@grief/server/features/chat/needs';
import { expect, test } from 'vitest';

const needIn = (message) => newNeed({ names: [], told: [message] });

test.each([
  "I can't believe he stopped eating.",
  "I can't get Dad to eat.",
  "I can't eat at that table without him.",
  "I can't sleep tonight.",
  'I drink too much tea.',
  'Stopped eating, and two days later she was gone.',
  "I haven't eaten fish pie since she died.",
  "I haven't slept upstairs since he died.",
  'Drinking too much is what killed him.',
  'I drink tea but he had whisky every night.',
  'I drink a glass of sherry every evening, as we always did.',
])('nobody is sent to a doctor for: %s', (message) => expect(needIn(message)).toBeUndefined());

test.each([
  ["He died in May. Can't eat.", 'doctor'],
  ["I haven't eaten in three days", 'doctor'],
  ["I can't sleep, think or eat.", 'doctor'],
  ["Haven't slept properly for weeks", 'doctor'],
  ["Eight months and I still can't work, eat properly or get out of bed.", 'doctor'],
  ['cant eat, cant sleep', 'doctor'],
  ['I am struggling to look after the children.', 'doctor'],
  ['I am drinking a bottle of wine a night.', 'drinking'],
  ['I need a few glasses of wine to sleep.', 'drinking'],
  ['I drink whisky every night to forget.', 'drinking'],
])('%s shows the need: %s', (message, need) => expect(needIn(message)).toBe(need));
