import { useState, type ReactNode } from 'react';
import useSWR from 'swr';
import { PlainError, refusalOf } from '../../data/api';
import { useSession } from '../../data/app-services';
import { STORES } from '../../data/premium';
import { useAction } from '../../data/use-action';
import { useProfile } from '../../data/user-data';
import type { Plan, Store } from '../../device/abilities/accounts';
import { Button } from '../../ui/button';
import { Choice } from '../../ui/choice';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Loading } from '../../ui/progress';
import { Text } from '../../ui/text';
import { claim } from './claim';

const NOT_DELIVERED =
  'Your payment went through, but Premium is not on yet. Please choose "Restore purchase" in a moment. You will not pay twice.';

const priceOf = ({ price, period }: Plan): string => `${price} every ${period}`;

/** The store's own prices, its terms, and the button that buys. */
export function Offer({ store, productIds }: { store: Store; productIds: string[] }): ReactNode {
  const session = useSession();
  const { id } = useProfile();
  const {
    data: plans = [],
    isLoading,
    mutate,
  } = useSWR(['plans', productIds], () => store.plans(productIds));
  const [chosen, setChosen] = useState(0);
  const [pending, setPending] = useState(false);
  const { name } = STORES[store.name];

  const buy = useAction(async (plan: Plan) => {
    const outcome = await store.buy(plan, id);
    setPending(outcome === 'pending');
    if (typeof outcome === 'string') return;
    await claim(session, store, outcome).catch((error: unknown) => {
      throw refusalOf(error) === 'CONFLICT' ? error : new PlainError(NOT_DELIVERED);
    });
  });

  const plan = plans[chosen];
  if (isLoading) return <Loading />;
  if (!plan) {
    return (
      <Notice text={`We could not get the price from ${name} just now.`}>
        <Button label="Try again" onPress={mutate} />
      </Notice>
    );
  }
  return (
    <Stack gap={16}>
      <Choice
        label="How you would pay"
        options={plans.map((each, value) => ({ value, label: priceOf(each) }))}
        value={chosen}
        onChange={setChosen}
      />
      <Notice tone="danger" text={buy.error} />
      <Notice
        text={pending && 'The payment is waiting to be approved. Premium will come on by itself once it is.'}
      />
      <Button kind="main" label="Subscribe" busy={buy.busy} onPress={() => buy.run(plan)} />
      <Text variant="small" color="textSoft">
        You pay {priceOf(plan)} through {name}. It renews by itself until you cancel there, at least a day
        before the next payment. Everything you have written stays yours if you stop.
      </Text>
    </Stack>
  );
}
