import { InviteCode } from '@grief/shared/contract/spaces';
import { useState, type ReactNode } from 'react';
import useSWR from 'swr';
import { checked, messageOf, PlainError, refusalOf } from '../../data/api';
import { useApi, useOnline } from '../../data/app-services';
import { Portrait } from '../../data/portrait';
import { useAction, type Attempt } from '../../data/use-action';
import { useProfile } from '../../data/user-data';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Field } from '../../ui/field';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { LoadingScreen } from '../../ui/screen-boundary';
import { Text } from '../../ui/text';
import { useSpaceMoves } from './space-moves';
import { ROLE_WORDS } from './role-words';

export function JoinScreen({ route, navigation }: ScreenProps<'Join'>): ReactNode {
  const api = useApi();
  const { enter } = useSpaceMoves();
  const code = route.params?.code;
  const accept = useAction(async (accepted: string) => enter(await api.spaces.join({ code: accepted })));

  if (!code) return <CodeForm onMember={(typed) => navigation.setParams({ code: typed })} />;
  return <Invitation code={code} accept={accept} onOther={() => navigation.setParams({ code: undefined })} />;
}

function CodeForm({ onMember }: { onMember: (code: string) => void }): ReactNode {
  const api = useApi();
  const { enter } = useSpaceMoves();
  const [typed, setTyped] = useState('');
  const join = useAction(async () => {
    const code = checked(InviteCode, typed);
    const { memberOf } = await api.spaces.previewInvite({ code });
    return memberOf ? onMember(code) : enter(await api.spaces.join({ code }));
  });
  return (
    <Screen
      title="Join a family space"
      intro="The person who looks after the space can send you a code or a link."
    >
      <Field
        label="Invitation code"
        hint="8 letters and numbers. You can paste the whole link too."
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => join.run()}
        error={join.error}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button kind="main" label="Join" busy={join.busy} onPress={join.run} />
    </Screen>
  );
}

interface InvitationProps {
  code: string;
  accept: Attempt<[code: string]>;
  onOther(): void;
}

/** What a link opens. Nothing is spent until the button is pressed. */
function Invitation({ code, accept, onOther }: InvitationProps): ReactNode {
  const api = useApi();
  const online = useOnline();
  const { displayName } = useProfile();
  // Asking again by itself would use up the user's tries on a mistyped link.
  const { data, error, mutate } = useSWR(
    `invitation/${code}`,
    async () => api.spaces.previewInvite({ code: checked(InviteCode, code) }),
    { shouldRetryOnError: false, revalidateOnFocus: false },
  );

  if (error) {
    const answered = refusalOf(error) || error instanceof PlainError;
    return (
      <Screen title="Your invitation">
        <Notice tone="danger" text={messageOf(error, online)} />
        {answered ? (
          <Button label="Use another code" onPress={onOther} />
        ) : (
          <Button label="Try again" onPress={mutate} />
        )}
      </Screen>
    );
  }
  if (!data) return <LoadingScreen />;

  if (data.memberOf) {
    const state = {
      open: 'is still there for someone else',
      used: 'was already used',
      revoked: 'was revoked',
      expired: 'has expired',
    };
    return (
      <Screen title={`You are already in ${data.title}`} intro={`This invitation ${state[data.status]}.`}>
        <Notice tone="danger" text={accept.error} />
        <Button kind="main" label="Open the space" busy={accept.busy} onPress={() => accept.run(code)} />
      </Screen>
    );
  }

  const role = ROLE_WORDS[data.role];
  return (
    <Screen
      title={`${data.invitedBy} has invited you`}
      intro="To a private space for planning and remembering together."
    >
      <Card tone="memory" style={{ paddingVertical: 24, gap: 16 }}>
        <Portrait name={data.name} photoId={null} size={72} />
        <Text variant="heading" level={2}>
          {data.title}
        </Text>
        <Stack gap={4}>
          <Text variant="label">Your role: {role.label}</Text>
          <Text color="textSoft">{role.hint}</Text>
        </Stack>
      </Card>
      <Text color="textSoft">
        They will see your name, {displayName}. Your email address, journal, letters and conversations stay
        private.
      </Text>
      <Notice tone="danger" text={accept.error} />
      <Button kind="main" label="Join this space" busy={accept.busy} onPress={() => accept.run(code)} />
    </Screen>
  );
}
