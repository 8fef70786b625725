import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useAction } from '../../data/use-action';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { openLink } from '../../ui/open-link';
import { Text } from '../../ui/text';
import { qrCards, type Remembered } from './qr-cards';

interface Props {
  url: string;
  person: Remembered;
  /** Sharing is the screen's main action. */
  main: boolean;
}

export function Sharing({ url, person, main }: Props): ReactNode {
  const { share, copy, print, toast } = useDevice();
  const { run, error } = useAction((work: () => Promise<unknown>) => work());
  const first = main ? 'main' : 'outline';
  return (
    <Card>
      <Text selectable variant="small" color="textSoft">
        {url}
      </Text>
      {share && (
        <Button kind={first} icon={Share} label="Share the link" onPress={() => run(() => share(url))} />
      )}
      <Button
        kind={share ? 'outline' : first}
        icon={Copy}
        label="Copy the link"
        onPress={() => run(() => copy(url).then(() => toast('The link is copied.')))}
      />
      <Button icon={ExternalLink} label="Open the page" onPress={() => openLink(url)} />
      <Button
        icon={QrCode}
        label="Print QR code cards"
        onPress={() => run(() => qrCards(person, url).then(print))}
      />
      <Notice tone="danger" text={error} />
    </Card>
  );
}
