import { MemorialContent, type Memorial } from '@grief/shared/contract/memorial';
import { PersonForm } from '@grief/shared/records/person';
import { blankPerson } from '../../../data/people';
import type { Labels } from '../../../ui/field';
import type { Fields, SingleField } from './edits';

export const LABELS: Record<SingleField, string> = {
  name: 'Their name',
  headline: 'Headline',
  birthDate: 'The day they were born',
  deathDate: 'The day they died',
  portraitId: 'Their photo',
  bio: 'Biography',
  showService: 'Show the service on the page',
  serviceDate: 'Day',
  serviceTime: 'Time',
  serviceTimeZone: 'Time zone',
  serviceVenue: 'Place',
  serviceAddress: 'Address',
  serviceNotes: 'What people should know',
  livestreamUrl: 'Livestream link',
  donationCause: 'Charity or cause',
  donationUrl: 'Donation link',
};

/** What each part of the editor is given. */
export interface Form {
  spaceId: string;
  /** The family's draft with this user's changes. */
  draft: MemorialContent;
  planned: Memorial['planned'];
  /** By path, such as `bio` or `stories.2.text`. */
  errors: Record<string, string>;
  change(fields: Fields): void;
  onOpeningPhotos(opening: boolean): void;
}

export function errorsIn(changes: Fields, { birthDate, deathDate }: MemorialContent): Form['errors'] {
  const datesChanged = 'birthDate' in changes || 'deathDate' in changes;
  const issues = [
    MemorialContent.partial().safeParse(changes),
    PersonForm.safeParse({ ...blankPerson(), ...(datesChanged && { birthDate, deathDate }) }),
  ].flatMap(({ error }) => error?.issues ?? []);
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}

type FieldOf<Value> = {
  [Field in SingleField]: MemorialContent[Field] extends Value ? Field : never;
}[SingleField];

/** The props that tie a `Field` to the form. */
export function asText(
  form: Form,
  field: FieldOf<string>,
): Labels & { value: string; onChangeText(value: string): void } {
  const { onChange, ...labels } = asDate(form, field);
  return { ...labels, value: form.draft[field], onChangeText: onChange };
}

/** The props that tie a `DateField` to the form. */
export function asDate(
  { draft, errors, change }: Form,
  field: FieldOf<string | null>,
): Labels & { value: string | null; onChange(value: string | null): void } {
  return {
    label: LABELS[field],
    error: errors[field],
    value: draft[field],
    onChange: (value) => change({ [field]: value }),
  };
}
