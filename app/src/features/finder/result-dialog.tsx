import type { FuneralHomeResult } from '@grief/shared/contract/finder';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Inline, Stack } from '../../ui/layout';
import { Tag } from '../../ui/notice';
import { openLink } from '../../ui/open-link';
import { Text } from '../../ui/text';

const KINDS = { funeralHome: 'Funeral home', crematorium: 'Cremation' };

export function ResultDialog({
  result,
  onClose,
}: {
  result: FuneralHomeResult;
  onClose: () => void;
}): ReactNode {
  const { mapLinks } = useDevice();
  const { name, kinds, address, phone, phoneDisplay } = result;
  return (
    <Dialog title={name} onClose={onClose}>
      <Inline gap={8}>
        {kinds.map((kind) => (
          <Tag key={kind} text={KINDS[kind]} />
        ))}
      </Inline>
      {address ? <Text selectable>{address}</Text> : null}
      <Stack>
        {phone ? (
          <Button
            kind="main"
            icon={Phone}
            label={`Call ${phoneDisplay}`}
            onPress={() => openLink(`tel:${phone}`)}
          />
        ) : (
          <>
            <Text color="textSoft">We have no phone number for them.</Text>
            <Button
              kind="main"
              icon={Search}
              label="Look them up in maps"
              onPress={() => openLink(mapLinks.search(`${name} ${address}`))}
            />
          </>
        )}
        <Button icon={Navigation} label="Directions" onPress={() => openLink(mapLinks.directions(result))} />
        <Button label="Close" onPress={onClose} />
      </Stack>
    </Dialog>
  );
}
