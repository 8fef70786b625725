import type { GuestRole } from '@grief/shared/contract/spaces';
import { formatDayOf } from '@grief/shared/dates';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useApi } from '../../data/app-services';
import { useEdits } from '../../data/shared-edits';
import { WithSpace } from '../../data/space-gate';
import { useSpace } from '../../data/spaces';
import { DepartingDocuments } from '../../data/vault/departing-documents';
import type { ScreenProps } from '../../routes';
import { Choice } from '../../ui/choice';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { GUEST_ROLES } from './role-words';
import { WeightyStep } from './weighty-step';

export function MemberScreen({ route: { params } }: ScreenProps<'Member'>): ReactNode {
  return (
    <WithSpace spaceId={params.spaceId} title="Member" needs="manageMembers">
      {() => <Manage {...params} />}
    </WithSpace>
  );
}

function Manage(who: { spaceId: string; userId: string }): ReactNode {
  const api = useApi();
  const { dispatch } = useNavigation();
  const { data: space, edit, refusal, mutate } = useEdits(useSpace(who.spaceId));
  const member = space?.members.find(({ userId }) => userId === who.userId);
  if (!member)
    return (
      <Screen title="Member" intro="They are no longer in this space.">
        {null}
      </Screen>
    );

  function changeRole(role: GuestRole): void {
    void edit({
      show: (shown) => ({
        ...shown,
        members: shown.members.map((each) => (each.userId === who.userId ? { ...each, role } : each)),
      }),
      send: (options) => api.spaces.changeRole({ ...who, role }, options),
    });
  }

  function finish(): void {
    void mutate();
    dispatch(StackActions.popTo('Space', { spaceId: who.spaceId }));
  }

  return (
    <Screen title={member.name} intro={`Joined on ${formatDayOf(member.joinedAt)}`}>
      <Choice
        weighty
        label="Their role"
        options={GUEST_ROLES}
        value={member.role === 'owner' ? null : member.role}
        onChange={changeRole}
      />
      <Notice tone="danger" text={refusal} />
      <Stack gap={4}>
        <WeightyStep
          label="Hand the space over to them"
          question={`Make ${member.name} the owner?`}
          text="They will look after invitations, members and publishing the memorial page. You will stay as an editor, and only they can hand it back."
          action="Hand it over"
          onConfirm={() => api.spaces.handOver(who).then(finish)}
        />
        <WeightyStep
          label="Remove from this space"
          question={`Remove ${member.name}?`}
          text="They will no longer see anything here. Their memories will stay, and their tasks will need someone else."
          action="Remove"
          onConfirm={() => api.spaces.removeMember(who).then(finish)}
        >
          <DepartingDocuments {...who} />
        </WeightyStep>
      </Stack>
    </Screen>
  );
}
