import { Cost } from '@grief/shared/contract/funeral';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { UnsavedNotice } from '../../data/unsaved-notice';
import { useKeptForm } from '../../data/use-kept-form';
import type { ScreenProps } from '../../routes';
import { Checkbox, Choice } from '../../ui/choice';
import { FormField } from '../../ui/form-field';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { createCost, deleteCost, updateCost } from './edits';
import { FormButtons } from './form-buttons';
import { amountText, typedAmount } from './money';
import { Editing, WithLine } from './plan-gate';
import type { Planning } from './planning';

const USUAL_COSTS = [
  'Funeral director',
  'Coffin or casket',
  'Cremation',
  'Burial',
  'Flowers',
  'Catering',
  'Officiant',
  'Venue',
  'Cars',
  'Certificates',
  'Notices',
  'Service sheets',
  'Music',
  'Livestream',
  'Urn',
  'Headstone',
  'Travel',
];
const SUGGESTIONS = 6;

export function CostScreen({ route: { params } }: ScreenProps<'FuneralCost'>): ReactNode {
  return (
    <Editing spaceId={params.spaceId} title="Cost">
      {(planning) => (
        <WithLine key={params.id} id={params.id} among={planning.costs}>
          {(cost) => <CostForm {...planning} cost={cost} />}
        </WithLine>
      )}
    </Editing>
  );
}

function CostForm({ cost, ...planning }: Planning & { cost: Cost | undefined }): ReactNode {
  const { costs, plan, space } = planning;
  const from = cost ?? { title: '', quote: null, actual: null, paidBy: '', repaid: false };
  const amount = typedAmount(plan.currency);
  const form = useKeptForm(`spaces/${space.id}/costs/${cost?.id ?? 'new'}`, {
    joins: cost ? undefined : costs,
    resolver: zodResolver(Cost.omit({ id: true }).extend({ quote: amount, actual: amount })),
    saved: { ...from, quote: amountText(from.quote), actual: amountText(from.actual) },
  });
  const { control } = form;
  const [title, paidBy] = useWatch({ control, name: ['title', 'paidBy'] });
  const fill = (name: 'title' | 'paidBy') => (value: string) =>
    form.setValue(name, value, { shouldValidate: true });

  const id = cost?.id ?? form.newId;
  const exists = costs.some((each) => each.id === id);
  const unused = USUAL_COSTS.filter((usual) => !costs.some((each) => each.title === usual && each.id !== id));
  const payers = new Set([...space.members.map(({ name }) => name), 'The estate']);
  const inCurrency = plan.currency ? `, in ${plan.currency}` : '';

  return (
    <Screen eyebrow="Funeral plan" title={cost ? 'Edit cost' : 'Add a cost'}>
      <UnsavedNotice
        form={form}
        saved={{
          title: ['What it is for', from.title],
          quote: ['Quote', amountText(from.quote)],
          actual: ['Actual cost', amountText(from.actual)],
          paidBy: ['Who paid', from.paidBy],
        }}
      />
      <Stack>
        <FormField control={control} name="title" label="What is it for?" autoComplete="off" />
        {!cost && unused.length > 0 && (
          <Choice
            weighty
            chips
            labelHidden
            label="Usual costs"
            options={unused.slice(0, SUGGESTIONS).map((value) => ({ value, label: value }))}
            value={title}
            onChange={fill('title')}
          />
        )}
      </Stack>
      <FormField
        control={control}
        name="quote"
        label="Quote"
        hint={`The price you were given${inCurrency}.`}
        inputMode="decimal"
      />
      <FormField
        control={control}
        name="actual"
        label="Actual cost"
        hint="Leave this empty until you have the bill."
        inputMode="decimal"
      />
      <Stack>
        <FormField
          control={control}
          name="paidBy"
          serif
          label="Who paid?"
          autoCapitalize="words"
          autoComplete="off"
        />
        <Choice
          weighty
          chips
          labelHidden
          label="Usual payers"
          options={[...payers].map((value) => ({ value, label: value, serif: true }))}
          value={paidBy}
          onChange={fill('paidBy')}
        />
      </Stack>
      {paidBy.trim() !== '' && (
        <Controller
          control={control}
          name="repaid"
          render={({ field: { value, onChange } }) => (
            <Checkbox label="They have been paid back" value={value} onChange={onChange} />
          )}
        />
      )}
      <FormButtons
        {...planning}
        form={form}
        toEdit={(saved) => (exists ? updateCost(id, form.onlyChanged(saved)) : createCost({ ...saved, id }))}
        removal={cost && { noun: 'cost', edit: deleteCost(cost.id) }}
      />
    </Screen>
  );
}
