import { PlanDetails } from '@grief/shared/contract/funeral';
import { formatDay, formatTime } from '@grief/shared/dates';
import { placeOfZone } from '@grief/shared/zoned-time';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useWatch, type Resolver } from 'react-hook-form';
import { FormDateField } from '../../data/form-date-field';
import { UnsavedNotice } from '../../data/unsaved-notice';
import { useKeptForm } from '../../data/use-kept-form';
import type { ScreenProps } from '../../routes';
import { Choice, optionsOf } from '../../ui/choice';
import { Field } from '../../ui/field';
import { FormField } from '../../ui/form-field';
import { Screen } from '../../ui/screen';
import { updatePlan } from './edits';
import { FormButtons } from './form-buttons';
import { amountText, typedAmount } from './money';
import { Editing } from './plan-gate';
import type { Planning } from './planning';
import { TimeZoneField } from './time-zone-field';

const CURRENCIES: Record<string, string> = {
  GBP: '£ GBP',
  EUR: '€ EUR',
  USD: '$ USD',
  CAD: '$ CAD',
  AUD: '$ AUD',
  NZD: '$ NZD',
};

type Typed = Omit<PlanDetails, 'budget'> & { budget: string };

/** The budget is read in the currency that is chosen beside it. */
const resolver: Resolver<Typed, unknown, PlanDetails> = (typed, ...rest) => {
  const currency = PlanDetails.shape.currency.safeParse(typed.currency).data ?? null;
  return zodResolver(PlanDetails.extend({ budget: typedAmount(currency) }))(typed, ...rest);
};

export function DetailsScreen({ route }: ScreenProps<'FuneralDetails'>): ReactNode {
  return (
    <Editing spaceId={route.params.spaceId} title="Funeral details">
      {(planning) => <DetailsForm {...planning} />}
    </Editing>
  );
}

function DetailsForm(planning: Planning): ReactNode {
  const { space, plan } = planning;
  const saved: Typed = { ...plan, budget: amountText(plan.budget) };
  const form = useKeptForm(`spaces/${space.id}/service`, { saved, resolver });
  const { control } = form;
  const time = useWatch({ control, name: 'time' });

  return (
    <Screen eyebrow="Funeral plan" title="Funeral details" intro="Fill in what you know. The rest can wait.">
      <UnsavedNotice
        form={form}
        saved={{
          date: ['Date', saved.date && formatDay(saved.date)],
          time: ['Time', saved.time && formatTime(saved.time)],
          timeZone: ['Time zone', placeOfZone(saved.timeZone)],
          venue: ['Venue', saved.venue],
          officiant: ['Officiant', saved.officiant],
          budget: ['Budget', saved.budget],
          currency: ['Currency', saved.currency],
        }}
      />
      <FormDateField control={control} name="date" label="Date" />
      <FormDateField control={control} name="time" mode="time" label="Time" />
      {time !== null && (
        <Controller
          control={control}
          name="timeZone"
          render={({ field: { value, onChange } }) => <TimeZoneField value={value} onChange={onChange} />}
        />
      )}
      <FormField
        control={control}
        name="venue"
        serif
        label="Venue"
        hint="Its name and address."
        autoComplete="off"
      />
      <FormField
        control={control}
        name="officiant"
        serif
        label="Officiant"
        hint="Whoever will lead the service."
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="budget"
        label="Budget"
        hint="The most that the family wants to spend."
        inputMode="decimal"
      />
      <Controller
        control={control}
        name="currency"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <CurrencyField value={value} onChange={onChange} error={error?.message} />
        )}
      />
      <FormButtons {...planning} form={form} toEdit={(details) => updatePlan(form.onlyChanged(details))} />
    </Screen>
  );
}

interface CurrencyProps {
  value: string | null;
  onChange(code: string | null): void;
  error: string | undefined;
}

function CurrencyField({ value, onChange, error }: CurrencyProps): ReactNode {
  // A code that is being typed keeps its field, even if it turns out to be one of ours.
  const [typed, setTyped] = useState<string>();
  const other = value === typed || !CURRENCIES[value ?? ''];
  return (
    <>
      <Choice
        weighty
        chips
        label="Currency"
        hint="Changing it does not convert any amounts."
        options={[...optionsOf(CURRENCIES), { value: '', label: 'Another' }]}
        value={other ? '' : value}
        onChange={(code) => {
          setTyped(undefined);
          onChange(code || null);
        }}
      />
      {other && (
        <Field
          label="Currency code"
          hint="Three letters, such as INR."
          value={value ?? ''}
          onChangeText={(code) => {
            setTyped(code);
            onChange(code || null);
          }}
          error={error}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </>
  );
}
