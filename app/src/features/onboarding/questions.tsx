import { FOCUS_AREAS, ProfileFields } from '@grief/shared/contract/profile';
import { PersonForm, RELATIONSHIPS } from '@grief/shared/records/person';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { RecentDayField } from '../../data/recent-day-field';
import { Choice, MultiChoice, optionsOf } from '../../ui/choice';
import { Field } from '../../ui/field';
import type { Answers } from './answers';

interface Asking {
  answers: Answers;
  answer(given: Partial<Answers>): void;
  error: string | undefined;
  next(): void;
}

export interface Question {
  field: keyof Answers;
  schema: z.ZodType;
  required?: boolean;
  title(name: string): string;
  intro?: string;
  Control(props: Asking): ReactNode;
}

const AGES = [
  { value: true, label: 'Yes, I am 18 or over' },
  { value: false, label: 'No, I am under 18' },
];

export const QUESTIONS: Question[] = [
  {
    field: 'displayName',
    schema: ProfileFields.shape.displayName,
    required: true,
    title: () => 'What would you like to be called?',
    Control: ({ answers, answer, error, next }) => (
      <Field
        serif
        autoFocus
        label="Your name"
        autoComplete="given-name"
        autoCapitalize="words"
        value={answers.displayName}
        onChangeText={(displayName) => answer({ displayName })}
        onSubmitEditing={next}
        error={error}
      />
    ),
  },
  {
    field: 'adult',
    schema: z.boolean('Please choose one.'),
    required: true,
    title: () => 'Are you 18 or over?',
    intro: 'The AI companion is for adults. Everything else is open to you either way.',
    Control: ({ answers, answer, error }) => (
      <Choice
        labelHidden
        label="Your age"
        options={AGES}
        value={answers.adult}
        onChange={(adult) => answer({ adult })}
        error={error}
      />
    ),
  },
  {
    field: 'name',
    schema: PersonForm.shape.name,
    title: () => 'Who has died?',
    intro: 'We are sorry that you need to be here. Tell us their name only if you would like us to use it.',
    Control: ({ answers, answer, error, next }) => (
      <Field
        serif
        label="Their name"
        autoComplete="off"
        autoCapitalize="words"
        value={answers.name}
        onChangeText={(name) => answer({ name })}
        onSubmitEditing={next}
        error={error}
      />
    ),
  },
  {
    field: 'relationship',
    schema: PersonForm.shape.relationship,
    title: (name) => (name ? `Who was ${name} to you?` : 'Who were they to you?'),
    Control: ({ answers, answer }) => (
      <Choice
        labelHidden
        label="Relationship"
        options={optionsOf(RELATIONSHIPS)}
        value={answers.relationship}
        onChange={(relationship) => answer({ relationship })}
      />
    ),
  },
  {
    field: 'deathDate',
    schema: PersonForm.shape.deathDate,
    title: (name) => `When did ${name || 'they'} die?`,
    intro: 'This helps us suggest what may be useful now.',
    Control: ({ answers, answer, error }) => (
      <RecentDayField
        label="The day they died"
        value={answers.deathDate}
        onChange={(deathDate) => answer({ deathDate })}
        error={error}
      />
    ),
  },
  {
    field: 'focus',
    schema: ProfileFields.shape.focus,
    title: () => 'What would you like help with?',
    intro: 'Choose one or both. Every tool stays open to you.',
    Control: ({ answers, answer }) => (
      <MultiChoice
        labelHidden
        label="Help with"
        options={optionsOf(FOCUS_AREAS)}
        value={answers.focus}
        onChange={(focus) => answer({ focus })}
      />
    ),
  },
];
