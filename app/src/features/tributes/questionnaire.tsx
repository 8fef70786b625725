import { ANSWER_LENGTH, type AnswerId } from '@grief/shared/records/tribute-draft';
import { text } from '@grief/shared/text';
import { pagesOf, QUESTIONS } from '@grief/shared/tributes/questions';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useState, type ReactNode } from 'react';
import { useAiAllowed } from '../../data/ai';
import { nameOf, usePeople } from '../../data/people';
import type { OpenDraft } from '../../data/records/hooks';
import { SaveStatus } from '../../data/records/save-status';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { Choice, optionsOf } from '../../ui/choice';
import { Field } from '../../ui/field';
import { Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { aboutPerson, hasWords, LENGTHS, titleOf } from './tribute';
import type { Drafting } from './use-drafting';

const TONES = { formal: 'Formal', warm: 'Warm', light: 'Light' };
const Answer = text(ANSWER_LENGTH);

interface Props {
  draft: OpenDraft<'tributeDraft'>;
  drafting: Drafting;
  onDone: () => void;
}

export function Questionnaire(props: Props): ReactNode {
  const { draft, onDone } = props;
  const people = usePeople() ?? [];
  const [step, setStep] = useState(0);
  const tribute = draft.value;
  const pages = pagesOf(tribute);
  const page = pages[step];
  const { onScreenChange } = useDevice();
  useEffect(() => onScreenChange?.(), [onScreenChange, step]);

  function choosePerson(id: string): void {
    const about = aboutPerson(people.find((person) => person.id === id));
    draft.change({ ...about, answers: { ...tribute.answers, ...about.answers } });
  }

  function field(id: AnswerId): ReactNode {
    const { short, ...labels } = QUESTIONS[id];
    const value = tribute.answers[id] ?? '';
    return (
      <Field
        key={id}
        {...labels}
        serif
        multiline={!short}
        value={value}
        onChangeText={(words) => draft.change({ answers: { ...tribute.answers, [id]: words } })}
        error={Answer.safeParse(value).error?.issues[0]?.message}
      />
    );
  }

  return (
    <Screen
      key={step}
      eyebrow={titleOf(tribute)}
      title={page?.title ?? 'How should it sound?'}
      intro={step === 0 ? 'Leave out anything you like. You can stop and come back.' : undefined}
    >
      <ProgressBar label={`Part ${step + 1} of ${pages.length + 1}`} done={(step + 1) / (pages.length + 1)} />
      {step === 0 && people.length > 1 && (
        <Choice
          weighty
          chips
          label="Who is it for?"
          options={people.map(({ id, data }) => ({ value: id, label: nameOf(data), serif: true }))}
          value={tribute.personId}
          onChange={choosePerson}
        />
      )}
      {page ? page.ids.map(field) : <LastPage {...props} />}
      <Stack gap={8}>
        {page && <Button kind="main" label="Continue" onPress={() => setStep(step + 1)} />}
        <SaveStatus draft={draft} />
        {step > 0 && (
          <Button kind="quiet" icon={ChevronLeft} label="The part before" onPress={() => setStep(step - 1)} />
        )}
        <Button
          kind="quiet"
          label={hasWords(tribute) ? 'Return to my draft' : 'Skip the questions, and write it myself'}
          onPress={onDone}
        />
      </Stack>
    </Screen>
  );
}

function LastPage({ draft: { value: tribute, change }, drafting, onDone }: Props): ReactNode {
  const aiAllowed = useAiAllowed();

  function make(withAi: boolean): void {
    void drafting.make(withAi);
    onDone();
  }

  return (
    <>
      <Choice
        label="Length"
        options={LENGTHS[tribute.type]}
        value={tribute.targetWords}
        onChange={(targetWords) => change({ targetWords })}
      />
      {aiAllowed && (
        <Choice
          chips
          label="Tone"
          options={optionsOf(TONES)}
          value={tribute.tone}
          onChange={(tone) => change({ tone })}
        />
      )}
      <Stack>
        {hasWords(tribute) && (
          <Text color="textSoft">What you have now will be kept as an earlier version.</Text>
        )}
        {aiAllowed && <Button kind="main" label="Make a draft with the AI" onPress={() => make(true)} />}
        <Button
          kind={aiAllowed ? 'outline' : 'main'}
          label="Make a draft from my words alone"
          onPress={() => make(false)}
        />
      </Stack>
    </>
  );
}
