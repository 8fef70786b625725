import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useSession } from '../../data/app-services';
import { STORES, usePremiumStatus } from '../../data/premium';
import { useSpaces } from '../../data/spaces';
import { useServerData } from '../../data/use-server-data';
import { useProfile } from '../../data/user-data';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Row } from '../../ui/card';
import { useConfirm } from '../../ui/dialog';
import { IconBadge } from '../../ui/icon';
import { Section, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SpaceFate } from './space-fate';
import { useGuardedAction } from './use-guarded-action';

function StillPaying(): ReactNode {
  const subscription = usePremiumStatus().data?.subscription;
  if (!subscription) return null;
  if (!subscription.renews)
    return <Notice text="Premium is already cancelled, so you will not be charged again." />;
  const { name, subscriptionsUrl } = STORES[subscription.store];
  return (
    <Notice
      text={`Deleting your account does not cancel Premium. Please cancel it in ${name}, so that you are not charged again.`}
    >
      <Button label="Manage subscription" onPress={() => Linking.openURL(subscriptionsUrl)} />
    </Notice>
  );
}

const QUESTION = {
  title: 'Delete your account for good?',
  text: 'Nobody can bring it back afterwards, not even us.',
  action: 'Yes, delete everything',
  cancel: 'No, keep it',
  danger: true,
};

function DeleteButton(): ReactNode {
  const session = useSession();
  const { id } = useProfile();
  const confirm = useConfirm();

  const remove = useGuardedAction(async () => {
    await session.api.account.delete();
    await session.eraseAccount(id);
  }, 'As soon as we have checked, your account will be deleted for good.');

  return (
    <>
      <Notice tone="danger" text={remove.error} />
      <Button
        kind="danger"
        label="Delete my account"
        busy={remove.busy}
        onPress={async () => (await confirm(QUESTION)) && remove.run()}
      />
      {remove.dialog}
    </>
  );
}

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const spaces = useSpaces();
  const contributions = useServerData('contributions', (api) => api.account.contributions());
  return (
    <Screen
      title="Delete your account"
      intro="Your journal, check-ins, letters, chats, memories and documents will be erased. This cannot be undone."
    >
      <Row
        title="Download your data first"
        hint="You may want your words one day"
        leading={<IconBadge glyph={Download} />}
        to={{ screen: 'Export' }}
      />
      <StillPaying />
      {/* The button waits until the user can see what their family would lose. */}
      <Loaded from={spaces}>
        {(joined) => (
          <Loaded from={contributions}>
            {(given) => (
              <>
                {joined.length > 0 && (
                  <Section title="What it means for your family">
                    {joined.map((space) => (
                      <SpaceFate
                        key={space.id}
                        space={space}
                        given={given.find(({ spaceId }) => spaceId === space.id)}
                      />
                    ))}
                  </Section>
                )}
                <Stack>
                  <Notice text="Your other signed-in devices will erase their copies when you next open the app on them." />
                  <Button kind="main" label="Keep my account" onPress={navigation.goBack} />
                  <DeleteButton />
                </Stack>
              </>
            )}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
