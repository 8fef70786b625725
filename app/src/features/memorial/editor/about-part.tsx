import type { ReactNode } from 'react';
import { useToday } from '../../../data/locale';
import { PortraitField } from '../../../data/portrait-field';
import { useDevice } from '../../../device/context';
import { Field } from '../../../ui/field';
import { asDate, asText, type Form } from './form';

export function AboutPart(form: Form): ReactNode {
  const { DateField } = useDevice();
  const today = useToday();
  return (
    <>
      <Field
        serif
        {...asText(form, 'name')}
        hint="As you would like it on the page."
        autoCapitalize="words"
        autoComplete="off"
      />
      <PortraitField
        spaceId={form.spaceId}
        name={form.draft.name}
        value={form.draft.portraitId}
        onChange={(portraitId) => form.change({ portraitId })}
        onOpening={form.onOpeningPhotos}
      />
      <Field
        serif
        {...asText(form, 'headline')}
        hint="One line under their name: who they were, or something they used to say."
      />
      <DateField {...asDate(form, 'birthDate')} max={today} />
      <DateField {...asDate(form, 'deathDate')} max={today} />
      <Field
        serif
        multiline
        {...asText(form, 'bio')}
        hint="Leave an empty line between paragraphs. If you like, start a line with # for a heading, or put *stars* round words for italics."
        style={{ minHeight: 320 }}
      />
    </>
  );
}
