import { Title } from '@grief/shared/records/writing';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/dialog';
import { Field } from '../../ui/field';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { PlainError } from '../api';
import { useAction } from '../use-action';
import type { OpenDraft } from './hooks';

/** What journal entries, letters and tributes have in common. */
type PageDraft = OpenDraft<'journalEntry'> | OpenDraft<'letter'> | OpenDraft<'tributeDraft'>;
type PageScreen = ScreenProps<'JournalEntry' | 'Letter'>;

/** It has no `maxLength`, which would cut a pasted title short without a word. */
export function TitleField({
  value,
  onChange,
}: {
  value: string;
  onChange: (title: string) => void;
}): ReactNode {
  const problem = Title.safeParse(value).error?.issues[0]?.message;
  return (
    <Field
      serif
      label="Title"
      placeholder="If you'd like one"
      value={value}
      onChangeText={onChange}
      error={problem && `${problem} Until then, this can't be backed up.`}
    />
  );
}

interface Props {
  draft: PageDraft;
  noun: 'entry' | 'letter' | 'draft';
  /** Where it can be found afterwards. */
  list: 'Journal' | 'Letters' | 'Tributes';
  /** More that can be done with it, once it has been stored. */
  children?: ReactNode;
}

export function PageActions({ draft, noun, list, children }: Props): ReactNode {
  const navigation = useNavigation<PageScreen['navigation']>();
  const stored = useRoute<PageScreen['route']>().params?.id !== undefined;
  const confirm = useConfirm();

  async function finish(): Promise<void> {
    if (draft.status === 'untouched') navigation.goBack();
    else if (await draft.settle()) navigation.popTo(list);
    else throw new PlainError('That could not be saved just then, so this page has stayed open.');
  }

  async function remove(): Promise<void> {
    const title = `Delete this ${noun}?`;
    const text = "It will go from all your devices, and can't be brought back.";
    if (!(await confirm({ title, text, action: 'Delete it', cancel: 'Keep it', danger: true }))) return;
    await draft.remove();
    navigation.goBack();
  }

  const action = useAction((work: () => Promise<void>) => work());
  return (
    <Stack>
      <Notice tone="danger" text={action.error} />
      <Button kind="main" label="Done" onPress={() => action.run(finish)} />
      {stored && children}
      {stored && (
        <Button kind="quietDanger" label={`Delete this ${noun}`} onPress={() => action.run(remove)} />
      )}
    </Stack>
  );
}
