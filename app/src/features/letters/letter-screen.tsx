import type { Letter } from '@grief/shared/records/writing';
import { fromPlainText, toPlainText } from '@grief/shared/rich-text';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { nameOf, usePeople } from '../../data/people';
import type { OpenDraft } from '../../data/records/hooks';
import { Opened } from '../../data/records/opened';
import { PageActions, TitleField } from '../../data/records/page-fields';
import { SaveStatus } from '../../data/records/save-status';
import { useAction } from '../../data/use-action';
import { useDevice } from '../../device/context';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Choice, type Option } from '../../ui/choice';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { LoadingScreen } from '../../ui/screen-boundary';
import { addressOf } from './addressee';
import { letterOnPaper } from './letter-on-paper';
import { OpeningLines } from './opening-lines';

export function LetterScreen({ route }: ScreenProps<'Letter'>): ReactNode {
  const people = usePeople();
  if (!people) return <LoadingScreen />;
  const blank = (): Letter => ({
    personId: (people.length === 1 && people[0]?.id) || null,
    title: '',
    body: fromPlainText(''),
    createdAt: new Date().toISOString(),
  });
  return <Opened kind="letter" id={route.params?.id} blank={blank} Editor={LetterEditor} />;
}

function LetterEditor({ draft }: { draft: OpenDraft<'letter'> }): ReactNode {
  const { RichTextEditor, print } = useDevice();
  const people = usePeople() ?? [];
  const letter = draft.value;
  const person = people.find(({ id }) => id === letter.personId);
  const [beginnings, setBeginnings] = useState(0);
  const printing = useAction(() => print(letterOnPaper(letter, addressOf(letter, people))));

  function begin(opening: string): void {
    const greeting = person?.data.name ? `Dear ${person.data.name},\n` : '';
    draft.change({ body: fromPlainText(`${greeting}${opening} `) });
    setBeginnings(beginnings + 1);
  }

  const addressees: Option<string | null>[] = [
    ...people.map(({ id, data }) => ({ value: id, label: nameOf(data), serif: true })),
    { value: null, label: 'Someone else' },
  ];
  return (
    <Screen title="A letter">
      {people.length > 0 && (
        <Choice
          chips
          label="To"
          options={addressees}
          value={person?.id ?? null}
          onChange={(personId) => draft.change({ personId })}
        />
      )}
      <TitleField value={letter.title} onChange={(title) => draft.change({ title })} />
      <Stack gap={8}>
        <RichTextEditor
          key={beginnings}
          label="Your letter"
          placeholder="Begin however you like."
          initial={letter.body}
          autoFocus={beginnings > 0}
          onChange={(body) => draft.change({ body })}
        />
        <SaveStatus draft={draft} />
      </Stack>
      {toPlainText(letter.body).trim() === '' && <OpeningLines onChoose={begin} />}
      <PageActions draft={draft} noun="letter" list="Letters">
        <Notice tone="danger" text={printing.error} />
        <Button icon={Printer} label="Print or save as PDF" busy={printing.busy} onPress={printing.run} />
      </PageActions>
    </Screen>
  );
}
