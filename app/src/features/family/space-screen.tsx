import type { Space } from '@grief/shared/contract/spaces';
import { datesOf } from '@grief/shared/life-dates';
import { can } from '@grief/shared/roles';
import BookHeart from 'lucide-react-native/icons/book-heart';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Portrait } from '../../data/portrait';
import { WithSpace } from '../../data/space-gate';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Card, Row } from '../../ui/card';
import { IconBadge } from '../../ui/icon';
import { Section, Stack } from '../../ui/layout';
import { Frame, usePageMargins } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useIsWide, useTheme } from '../../ui/theme';
import { MemberList } from './member-list';
import { WaysOut } from './ways-out';

export function SpaceScreen({ route }: ScreenProps<'Space'>): ReactNode {
  return (
    <WithSpace spaceId={route.params.spaceId} title="Family space">
      {(space) => <Hub space={space} />}
    </WithSpace>
  );
}

function Heading({ space }: { space: Space }): ReactNode {
  const wide = useIsWide();
  // At the title's size, very large text would break "Remembering" across two lines.
  const roomy = useTheme().textScale < 1.4;
  const dates = datesOf(space);
  return (
    <Card
      tone="memory"
      style={[
        { gap: 16, paddingVertical: 24, paddingHorizontal: roomy ? 20 : 12 },
        wide && { flexDirection: 'row', alignItems: 'center', gap: 32, paddingHorizontal: 32 },
      ]}
    >
      <Portrait name={space.name} photoId={space.photoId} size={wide ? 144 : 96} />
      <Stack gap={8} style={wide && { flex: 1 }}>
        <Text variant={roomy ? 'title' : 'excerpt'} level={1}>
          {space.title}
        </Text>
        {dates ? <Text color="textSoft">{dates}</Text> : null}
        {can(space.role, 'manageSpace') && (
          <Button
            kind="quiet"
            icon={Pencil}
            label="Edit name, dates or photo"
            to={{ screen: 'SpaceDetails', params: { spaceId: space.id } }}
            style={{ marginBottom: -8 }}
          />
        )}
      </Stack>
    </Card>
  );
}

function Hub({ space }: { space: Space }): ReactNode {
  const wide = useIsWide();
  const params = { spaceId: space.id };
  const half = wide && { flex: 1 };
  return (
    <Frame>
      <ScrollView
        contentContainerStyle={[usePageMargins(true), { gap: 24, paddingTop: 20, paddingBottom: 48 }]}
      >
        <Heading space={space} />

        <Stack gap={24} style={wide && { flexDirection: 'row' }}>
          <Stack style={half}>
            <Section title="Together">
              <Row
                title="Funeral plan"
                hint="The service, tasks and costs"
                leading={<IconBadge glyph={CalendarDays} />}
                to={{ screen: 'Funeral', params }}
              />
              <Row
                title="Memory board"
                hint="Everyone's photos and stories"
                leading={<IconBadge glyph={Images} tone="memory" />}
                to={{ screen: 'MemoryBoard', params }}
              />
              <Row
                title="Memorial page"
                hint="A tribute to share with others"
                leading={<IconBadge glyph={BookHeart} tone="memory" />}
                to={{ screen: 'Memorial', params }}
              />
              <Row
                title="Document vault"
                hint="Papers shared with the family"
                leading={<IconBadge glyph={FolderLock} />}
                to={{ screen: 'Vault' }}
              />
            </Section>
          </Stack>
          <Stack gap={24} style={half}>
            <Section
              title="Members"
              hint={space.members.length === 1 ? 'Only you so far. Others can share the load.' : undefined}
            >
              <MemberList space={space} />
              {can(space.role, 'manageMembers') && (
                <Button
                  kind="main"
                  icon={UserPlus}
                  label="Invite someone"
                  to={{ screen: 'Invite', params }}
                />
              )}
            </Section>
            <WaysOut space={space} />
          </Stack>
        </Stack>
      </ScrollView>
    </Frame>
  );
}
