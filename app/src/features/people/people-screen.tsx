import { datesOf } from '@grief/shared/life-dates';
import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { nameOf, usePeople } from '../../data/people';
import { Portrait } from '../../data/portrait';
import { Button } from '../../ui/button';
import { Row } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';

export function PeopleScreen(): ReactNode {
  const people = usePeople();
  const add = <Button kind="main" icon={Plus} label="Add someone" to={{ screen: 'Person' }} />;
  return (
    <Screen title="People you remember">
      {people?.length === 0 ? (
        <EmptyState
          icon={Heart}
          tone="memory"
          title="Who are you remembering?"
          text="Add their name and dates, and your letters, tributes and family space can use them. Only you see this list."
        >
          {add}
        </EmptyState>
      ) : (
        <>
          <Stack>
            {people?.map(({ id, data }) => (
              <Row
                key={id}
                tone="memory"
                title={nameOf(data)}
                titleVariant="name"
                hint={datesOf(data)}
                leading={<Portrait {...data} />}
                to={{ screen: 'Person', params: { id } }}
              />
            ))}
          </Stack>
          {add}
        </>
      )}
    </Screen>
  );
}
