import { localDay } from '@grief/shared/dates';
import type { JournalEntry } from '@grief/shared/records/writing';
import { fromPlainText } from '@grief/shared/rich-text';
import type { ReactNode } from 'react';
import { dayName } from '../../data/day-name';
import { MOOD_OPTIONS } from '../../data/mood';
import { PromptCard } from '../../data/prompt-card';
import { promptById } from '../../data/prompts';
import type { OpenDraft } from '../../data/records/hooks';
import { Opened } from '../../data/records/opened';
import { PageActions, TitleField } from '../../data/records/page-fields';
import { SaveStatus } from '../../data/records/save-status';
import { useDevice } from '../../device/context';
import type { ScreenProps } from '../../routes';
import { Choice } from '../../ui/choice';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { TagsField } from './tags-field';

export function EntryScreen({ route: { params } }: ScreenProps<'JournalEntry'>): ReactNode {
  function blank(): JournalEntry {
    const now = new Date().toISOString();
    const promptId = promptById(params?.promptId)?.id ?? null;
    return {
      title: '',
      body: fromPlainText(''),
      mood: null,
      tags: [],
      promptId,
      date: localDay(),
      createdAt: now,
      updatedAt: now,
    };
  }
  return <Opened kind="journalEntry" id={params?.id} blank={blank} Editor={EntryEditor} />;
}

function EntryEditor({ draft }: { draft: OpenDraft<'journalEntry'> }): ReactNode {
  const { RichTextEditor } = useDevice();
  const entry = draft.value;
  const prompt = promptById(entry.promptId);
  const change = (fields: Partial<JournalEntry>): void =>
    draft.change({ ...fields, updatedAt: new Date().toISOString() });

  return (
    <Screen eyebrow="Journal" title={dayName(entry.date)}>
      {prompt && <PromptCard eyebrow="The question" question={prompt.text} />}
      <TitleField value={entry.title} onChange={(title) => change({ title })} />
      <Stack gap={8}>
        <RichTextEditor
          label="Your entry"
          placeholder="Begin anywhere."
          initial={entry.body}
          onChange={(body) => change({ body })}
        />
        <SaveStatus draft={draft} />
      </Stack>
      <Choice
        chips
        label="How it feels"
        hint="If you'd like to say. Choose it again to take it off."
        options={MOOD_OPTIONS}
        value={entry.mood}
        onChange={(mood) => change({ mood: mood === entry.mood ? null : mood })}
      />
      <TagsField value={entry.tags} onChange={(tags) => change({ tags })} />
      <PageActions draft={draft} noun="entry" list="Journal" />
    </Screen>
  );
}
