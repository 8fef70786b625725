import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { PlainError } from '../../data/api';
import { useAction } from '../../data/use-action';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Field } from '../../ui/field';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { TARGET } from '../../ui/tokens';
import { Results } from './results';
import { useSearch } from './use-search';

export function FinderScreen(): ReactNode {
  const { locate } = useDevice();
  const [typed, setTyped] = useState('');
  const [byLocation, setByLocation] = useState(false);
  const { answer, busy, error, searchNear, refine } = useSearch();

  function searchTyped(): void {
    Keyboard.dismiss();
    setByLocation(false);
    searchNear(typed);
  }

  const nearMe = useAction(async () => {
    setByLocation(true);
    const here = await locate();
    if (!here) throw new PlainError("We can't see where you are. You can type a town or a postcode instead.");
    searchNear(here);
  });

  const button = { flexGrow: 1, minHeight: TARGET.main };
  return (
    <Screen wide title="Funeral homes">
      <Stack>
        <Inline style={{ alignItems: 'flex-end' }}>
          <Stack style={{ flexGrow: 20, flexShrink: 1, flexBasis: 320 }}>
            <Field
              serif
              label="Town or postcode"
              value={typed}
              onChangeText={setTyped}
              onSubmitEditing={searchTyped}
              enterKeyHint="search"
              autoCorrect={false}
            />
          </Stack>
          <Button
            kind="main"
            icon={Search}
            label="Search"
            busy={busy && !byLocation}
            onPress={searchTyped}
            style={button}
          />
          <Button
            icon={LocateFixed}
            label="Near me"
            busy={nearMe.busy || (busy && byLocation)}
            onPress={nearMe.run}
            style={button}
          />
        </Inline>
        <Notice text={(byLocation && nearMe.error) || error} />
      </Stack>
      {answer ? (
        <Results key={JSON.stringify(answer.query.near)} answer={answer} refine={refine} />
      ) : (
        <EmptyState
          icon={MapPin}
          title="Find someone nearby"
          text="Look for funeral homes and crematoria near you, or near where the funeral will be. It is fine to ring two or three, and to ask each for their prices in writing."
        >
          <Button
            kind="quiet"
            label="Read about arranging a funeral"
            to={{ screen: 'Article', params: { id: 'arranging-a-funeral' } }}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
