import { DAILY_MESSAGES } from '@grief/shared/contract/chat';
import type { PremiumStatus } from '@grief/shared/contract/premium';
import { formatDayOf } from '@grief/shared/dates';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useSession } from '../../data/app-services';
import { STORES, usePremiumStatus } from '../../data/premium';
import { useAction } from '../../data/use-action';
import { useProfile } from '../../data/user-data';
import { useDevice } from '../../device/context';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Benefits } from './benefits';
import { reloadProfile, restore } from './claim';
import { Offer } from './offer';

const REASONS = new Map<unknown, string>([
  [
    'messages',
    `You've used today's ${DAILY_MESSAGES.free} free messages. We've kept this one. You can send it tomorrow, or now with Premium.`,
  ],
  ['audio', 'That recording is part of Premium. The free ones are always here.'],
  ['session', 'That guided session is part of Premium. The free ones are always here.'],
]);

function WayToBuy({ stores, productIds }: PremiumStatus): ReactNode {
  const { store } = useDevice();
  if (store && stores.includes(store.name)) return <Offer store={store} productIds={productIds} />;
  if (store || stores.length === 0) return <Notice text="Premium is not on sale here at the moment." />;
  return (
    <Notice
      icon={Smartphone}
      text="Premium is bought in the app on your phone. Sign in there with the same email, and it will work here too."
    />
  );
}

function Subscription({ store, until, renews }: NonNullable<PremiumStatus['subscription']>): ReactNode {
  const { name, subscriptionsUrl } = STORES[store];
  const state = until
    ? `Your subscription ${renews ? 'renews' : 'ends'} on ${formatDayOf(until)}.`
    : 'Your subscription is paused, or its last payment did not go through.';
  return (
    <Notice text={`${state} You can change or cancel it in ${name}.`}>
      <Button kind="quiet" label="Manage subscription" onPress={() => Linking.openURL(subscriptionsUrl)} />
    </Notice>
  );
}

export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>): ReactNode {
  const { store } = useDevice();
  const session = useSession();
  const { premium } = useProfile();
  const status = usePremiumStatus();
  const [checked, setChecked] = useState(false);
  const { data, mutate } = status;

  // Either may be the older of the two, so both are fetched again.
  const disagree = data !== undefined && data.premium !== premium;
  useEffect(() => {
    if (disagree) void Promise.allSettled([mutate(), reloadProfile(session)]);
  }, [disagree, mutate, session]);

  const check = useAction(async () => {
    setChecked(false);
    await restore(session, store);
    await mutate();
    setChecked(true);
  });

  const reason =
    REASONS.get(route.params?.reason) ?? 'A little more, if you would like it. There is no hurry.';
  return (
    <Screen
      title={premium ? 'Premium is on' : 'Premium'}
      intro={premium ? 'Thank you. It works wherever you sign in.' : reason}
    >
      <Benefits />
      {premium ? (
        <Button kind="main" label="Carry on" onPress={navigation.goBack} />
      ) : (
        <Loaded from={status}>{(loaded) => <WayToBuy {...loaded} />}</Loaded>
      )}
      {data?.subscription && <Subscription {...data.subscription} />}
      <Stack>
        {!premium && <Button label="Not now" onPress={navigation.goBack} />}
        <Button label="Restore purchase" busy={check.busy} onPress={check.run} />
        <Notice tone="danger" text={check.error} />
        <Notice
          tone={premium ? 'primary' : undefined}
          text={
            checked &&
            (premium ? 'Your purchase is restored.' : 'We found no current subscription for this account.')
          }
        />
      </Stack>
      <Stack gap={4}>
        <Text variant="label">Always free</Text>
        <Text variant="small" color="textSoft">
          Crisis help, your own writing and a copy of it, the checklist, family spaces and memorial pages.
        </Text>
        <Inline gap={24} style={{ rowGap: 0 }}>
          <Button kind="quiet" label="Privacy" to={{ screen: 'Privacy' }} />
          {store && (
            <Button
              kind="quiet"
              label="Terms of use"
              onPress={() => Linking.openURL(STORES[store.name].termsUrl)}
            />
          )}
        </Inline>
      </Stack>
    </Screen>
  );
}
