import { showsCard } from '@grief/shared/crisis/risk';
import { screenText } from '@grief/shared/crisis/rules';
import { EMOTIONS } from '@grief/shared/prompts';
import { CheckIn } from '@grief/shared/records/writing';
import { useState, type ReactNode } from 'react';
import { CrisisCard } from '../../data/crisis-card';
import { dayName } from '../../data/day-name';
import { useToday } from '../../data/locale';
import { MOOD_OPTIONS } from '../../data/mood';
import { PromptCard } from '../../data/prompt-card';
import { CHECK_IN_PROMPTS, promptById, promptFor } from '../../data/prompts';
import { useAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { Choice, MultiChoice } from '../../ui/choice';
import { Field } from '../../ui/field';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { LoadingScreen } from '../../ui/screen-boundary';
import { CheckedIn } from './checked-in';
import { useCheckIn } from './use-check-in';

export function CheckInScreen(): ReactNode {
  const today = useToday();
  const form = useCheckIn(today);
  const [saved, setSaved] = useState<CheckIn>();
  const save = useAction(async () => setSaved(await form?.save()));
  if (saved) return <CheckedIn checkIn={saved} />;
  if (!form) return <LoadingScreen />;

  const { date, mood, emotions, note, promptId } = form.answers;
  const prompt = promptById(promptId) ?? promptFor(date, CHECK_IN_PROMPTS);
  const named = [...new Set([...EMOTIONS, ...emotions])];
  // The helplines do not wait for a form that will save.
  const risk = save.error ? screenText(note) : 'none';
  return (
    <Screen eyebrow={dayName(date)} title={date === today ? 'How is today, so far?' : 'How was that day?'}>
      <Notice
        text={date !== today && `You began this on ${dayName(date)}, so it will be saved for that day.`}
      >
        <Button
          kind="quiet"
          label="Use it for today instead"
          onPress={() => form.change({ date: today, revs: [] })}
        />
      </Notice>
      <Choice
        label="The day feels"
        options={MOOD_OPTIONS}
        value={mood}
        onChange={(mood) => form.change({ mood })}
      />
      <MultiChoice
        chips
        label="What are you feeling?"
        hint="Choose any that fit, or none."
        options={named.map((emotion) => ({ value: emotion, label: emotion }))}
        value={emotions}
        onChange={(emotions) => form.change({ emotions })}
      />
      <PromptCard eyebrow="A question, if you'd like one" question={prompt.text}>
        <Field
          serif
          multiline
          label="Your note"
          value={note}
          onChangeText={(note) => form.change({ note })}
          error={CheckIn.shape.note.safeParse(note).error?.issues[0]?.message}
        />
      </PromptCard>
      {showsCard(risk) && <CrisisCard risk={risk} />}
      <Notice tone="danger" text={save.error} />
      <Button kind="main" label="Save check-in" busy={save.busy} onPress={save.run} />
    </Screen>
  );
}
