import { addDays } from '@grief/shared/dates';
import { checkInId, type Mood } from '@grief/shared/records/writing';
import { fromPlainText } from '@grief/shared/rich-text';
import type { SampleFamily } from './family';
import { ENTRIES, LETTERS } from './writing-pages';

/** Days since Tom died, mood, emotions, and the prompt and note where she wrote one. She does not come every day. */
const CHECK_INS: [day: number, mood: Mood, emotions: string, promptId?: string, note?: string][] = [
  [3, 2, 'Numb Tired', 'last-night', 'Slept in the chair.'],
  [4, 1, 'Numb Overwhelmed'],
  [5, 1, 'Overwhelmed', 'took-effort', 'Spelling his name out for the registrar.'],
  [8, 2, 'Tired'],
  [9, 2, 'Sad Tired', 'eaten', 'Toast. Half of the soup that Pauline brought.'],
  [10, 3, 'Numb'],
  [11, 1, 'Sad Longing'],
  [17, 2, 'Lonely Sad', 'company-or-quiet', 'Anna went back today. I told her to.'],
  [18, 1, 'Lonely'],
  [19, 2, 'Angry Tired'],
  [20, 3, 'Tired'],
  [21, 2, 'Guilty', 'going-round', 'That he said it was indigestion, and I believed him.'],
  [25, 3, 'Grateful Sad', 'small-kindness', 'Somebody has been putting my bins out.'],
  [26, 3, 'Calm'],
  [27, 2, 'Longing'],
  [28, 2, 'Anxious Tired'],
  [33, 2, 'Sad Tired'],
  [34, 3, 'Tired'],
  [35, 4, 'Grateful Guilty', 'easier-moment', 'Laughed out loud at Pauline. Felt odd afterwards.'],
  [36, 2, 'Sad Longing'],
  [37, 1, 'Longing', 'caught-off-guard', 'His writing on a freezer label.'],
  [38, 2, 'Tired'],
  [42, 3, 'Anxious'],
  [43, 3, 'Lonely', 'hardest-hour', 'About five, when I would have started the tea.'],
  [44, 4, 'Calm'],
  [45, 3, 'Sad'],
  [46, 2, 'Lonely Sad'],
  [49, 3, 'Tired', 'last-night', 'Five hours together, and in the bed.'],
  [52, 2, 'Longing'],
  [53, 3, 'Sad Grateful'],
  [54, 4, 'Calm Hopeful', 'been-outside', 'All the way round the lake at Roundhay.'],
  [55, 4, 'Grateful'],
  [56, 2, 'Sad Longing'],
  [59, 3, 'Tired'],
  [60, 2, 'Longing Lonely'],
  [61, 3, 'Sad Calm', 'two-at-once', 'Sad, and also quite looking forward to my dinner.'],
];

export async function seedWriting({ margaret, tom }: SampleFamily): Promise<void> {
  const dateOf = (day: number): string => addDays(tom.deathDate, day);
  const noonOf = (day: number): string => new Date(`${dateOf(day)}T12:00`).toISOString();

  await margaret.save(
    'checkIn',
    CHECK_INS.map(([day, mood, emotions, promptId = 'so-far', note = '']) => ({
      id: checkInId(margaret.id, dateOf(day)),
      data: { date: dateOf(day), mood, emotions: emotions.split(' '), note, promptId },
    })),
  );
  await margaret.save(
    'journalEntry',
    ENTRIES.map(({ day, text, title = '', mood = null, tags, promptId = null }) => ({
      data: {
        title,
        body: fromPlainText(text),
        mood,
        tags,
        promptId,
        date: dateOf(day),
        createdAt: noonOf(day),
        updatedAt: noonOf(day),
      },
    })),
  );
  await margaret.save(
    'letter',
    LETTERS.map(({ day, title, text }) => ({
      data: { personId: tom.id, title, body: fromPlainText(text), createdAt: noonOf(day) },
    })),
  );
}
