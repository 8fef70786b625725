import type { Space } from '@grief/shared/contract/spaces';
import { can, heirOf } from '@grief/shared/roles';
import type { ReactNode } from 'react';
import { useApi } from '../../data/app-services';
import { useProfile } from '../../data/user-data';
import { DepartingDocuments } from '../../data/vault/departing-documents';
import { Stack } from '../../ui/layout';
import { useSpaceMoves } from './space-moves';
import { WeightyStep } from './weighty-step';

const AFTER_LEAVING = 'The memories you added will stay. To come back, you would need a new invitation.';

export function WaysOut({ space: { id: spaceId, title, role, members } }: { space: Space }): ReactNode {
  const api = useApi();
  const userId = useProfile().id;
  const { exit } = useSpaceMoves();
  const heir = role === 'owner' ? heirOf(members) : undefined;
  const free = role !== 'owner' || heir !== undefined;
  const leaving = heir ? `${heir.name} will become its owner. ${AFTER_LEAVING}` : AFTER_LEAVING;

  return (
    <Stack gap={4}>
      {members.length > 1 && (
        <WeightyStep
          label="Leave this space"
          question={free ? `Leave ${title}?` : 'Choose a new owner first'}
          text={
            free
              ? leaving
              : 'Choose Manage beside a member, and hand the space over to them. Then you can leave.'
          }
          action={free ? 'Leave' : undefined}
          onConfirm={() => api.spaces.leave({ spaceId }).then(() => exit(spaceId))}
        >
          {free && <DepartingDocuments spaceId={spaceId} userId={userId} />}
        </WeightyStep>
      )}
      {can(role, 'manageSpace') && (
        <WeightyStep
          label="Delete this space"
          question="Delete this space for everyone?"
          text="The funeral plan, the memorial page and every memory and photo on the board will be erased. This cannot be undone. Everyone keeps their own documents and private writing."
          action="Delete for everyone"
          onConfirm={() => api.spaces.delete({ spaceId }).then(() => exit(spaceId))}
        />
      )}
    </Stack>
  );
}
