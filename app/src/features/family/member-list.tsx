import type { Member, Space } from '@grief/shared/contract/spaces';
import { can } from '@grief/shared/roles';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/user-data';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { ROLE_WORDS } from './role-words';

export function MemberList({ space }: { space: Space }): ReactNode {
  const { colors } = useTheme();
  const { id } = useProfile();
  const isMe = ({ userId }: Member): boolean => userId === id;
  return (
    <Card role="list" aria-label="Members" style={{ paddingVertical: 4, gap: 0 }}>
      {space.members.map((member, index) => (
        <Inline
          key={member.userId}
          role="listitem"
          style={[
            { justifyContent: 'space-between', paddingVertical: 12 },
            index > 0 && { borderTopWidth: 1, borderColor: colors.line },
          ]}
        >
          <Stack gap={0} style={{ flexShrink: 1 }}>
            <Text variant="name">{member.name}</Text>
            <Text variant="small" color="textSoft">
              {ROLE_WORDS[member.role].label}
              {isMe(member) && ' (you)'}
            </Text>
          </Stack>
          {can(space.role, 'manageMembers') && !isMe(member) && (
            <Button
              kind="quiet"
              label="Manage"
              spokenLabel={`Manage ${member.name}`}
              to={{ screen: 'Member', params: { spaceId: space.id, userId: member.userId } }}
            />
          )}
        </Inline>
      ))}
    </Card>
  );
}
