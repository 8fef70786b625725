import type { ReactNode } from 'react';
import { nameOf, usePeople } from '../../data/people';
import { Portrait } from '../../data/portrait';
import { SpaceRow } from '../../data/space-row';
import { useSpaces } from '../../data/spaces';
import { Button } from '../../ui/button';
import { Row } from '../../ui/card';

const MOST_ROWS = 2;

export function SpaceRows(): ReactNode {
  const { data: spaces } = useSpaces();
  const people = usePeople();
  if (!spaces || !people) return null;

  if (spaces.length === 0) {
    const person = people[0]?.data;
    return (
      <Row
        tone="memory"
        title={person ? nameOf(person) : 'Remember together'}
        titleVariant="name"
        hint={
          person
            ? 'Make a space to plan and remember together'
            : 'Start a space with your relatives, or join theirs'
        }
        leading={<Portrait name={person?.name ?? ''} photoId={person?.photoId ?? null} />}
        to={{ screen: person ? 'NewSpace' : 'Family' }}
      />
    );
  }
  return (
    <>
      {spaces.slice(0, MOST_ROWS).map((space) => (
        <SpaceRow key={space.id} space={space} to={{ screen: 'Space', params: { spaceId: space.id } }} />
      ))}
      {spaces.length > MOST_ROWS && (
        <Button kind="quiet" label="See all" spokenLabel="See all family spaces" to={{ screen: 'Family' }} />
      )}
    </>
  );
}
