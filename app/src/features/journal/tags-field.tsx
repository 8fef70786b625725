import { useState, type ReactNode } from 'react';
import { useUserData } from '../../data/user-data';
import { MultiChoice } from '../../ui/choice';
import { Field } from '../../ui/field';
import { Stack } from '../../ui/layout';
import { countTags, problemWith, readTags, spelling, withoutRepeats } from './tags';

const USUAL = ['Memories', 'Family', 'Sleep', 'Firsts', 'Paperwork', 'Friends'];

/** Tags to tick, and a field for others. What is typed there is saved at once, like the rest of the entry. */
export function TagsField({
  value,
  onChange,
}: {
  value: string[];
  onChange: (tags: string[]) => void;
}): ReactNode {
  const { records } = useUserData();
  const [offered] = useState(() => {
    const used = countTags(records.peek('journalEntry')?.flatMap(({ data }) => data.tags) ?? []);
    const favourites = withoutRepeats([...used.slice(0, USUAL.length).map(({ tag }) => tag), ...USUAL]);
    return withoutRepeats([...value, ...favourites.slice(0, USUAL.length)]);
  });
  const [{ ticked, typed }, setInput] = useState({ ticked: value, typed: '' });
  const tagsOf = (ticked: string[], typed: string): string[] =>
    withoutRepeats([...ticked, ...readTags(typed).map((tag) => spelling(tag, offered))]);

  function change(ticked: string[], typed: string): void {
    setInput({ ticked, typed });
    const tags = tagsOf(ticked, typed);
    if (!problemWith(tags)) onChange(tags);
  }

  return (
    <Stack gap={24}>
      <MultiChoice
        chips
        label="Tags"
        options={offered.map((tag) => ({ value: tag, label: tag }))}
        value={ticked}
        onChange={(ticked) => change(ticked, typed)}
      />
      <Field
        label="Other tags"
        hint="With commas between them."
        value={typed}
        onChangeText={(typed) => change(ticked, typed)}
        error={problemWith(tagsOf(ticked, typed))}
      />
    </Stack>
  );
}
