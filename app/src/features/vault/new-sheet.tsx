import Printer from 'lucide-react-native/icons/printer';
import { useId, useState, type ReactNode } from 'react';
import useSWRImmutable from 'swr/immutable';
import { messageOf } from '../../data/api';
import { useProfile } from '../../data/user-data';
import { draftSheet, saveSheet } from '../../data/vault/flows/recovery';
import { useVault, useVaultAction } from '../../data/vault/hooks';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Loading } from '../../ui/progress';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { recoverySheet } from './recovery-sheet';

interface Props {
  /** The user has had a sheet before. */
  replaces: boolean;
  onPrint?(): void;
  onDone(): void;
  /** Goes between the code and the button that moves on. */
  children?: ReactNode;
}

export function NewSheet({ replaces, onPrint, onDone, children }: Props): ReactNode {
  const { print, serverUrl } = useDevice();
  const { colors } = useTheme();
  const vault = useVault();
  const profile = useProfile();
  const [printed, setPrinted] = useState(false);
  const { data: groups, error } = useSWRImmutable(['vault/sheet', useId()], () => draftSheet(vault));

  // It is saved first, so that no sheet is ever printed that would not work.
  const printSheet = useVaultAction(async (vault, code: string[]) => {
    onPrint?.();
    await saveSheet(vault, code);
    await print(recoverySheet(code, profile, serverUrl));
    setPrinted(true);
  });
  const finish = useVaultAction(saveSheet, onDone);

  if (!groups) return error ? <Notice tone="danger" text={messageOf(error, true)} /> : <Loading />;
  const tile = {
    backgroundColor: colors.surface,
    borderRadius: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
  };
  return (
    <>
      <Card tone="primary" style={{ gap: 16 }}>
        <Text variant="heading" level={2}>
          Your recovery code
        </Text>
        <Inline gap={8} role="group" aria-label="Your recovery code">
          {groups.map((group, index) => (
            <Text
              key={index}
              selectable
              variant="label"
              style={[tile, { letterSpacing: 3, minWidth: 96, textAlign: 'center' }]}
            >
              {group}
            </Text>
          ))}
        </Inline>
        <Text>
          Keep it with your important papers.
          {replaces && ' It takes the place of your earlier sheet.'}
        </Text>
        <Notice tone="danger" text={printSheet.error} />
        <Button
          kind={printed ? 'outline' : 'main'}
          icon={Printer}
          label="Print or save the sheet"
          busy={printSheet.busy}
          onPress={() => printSheet.run(groups)}
        />
      </Card>
      {children}
      <Notice tone="danger" text={finish.error} />
      <Button
        kind={printed ? 'main' : 'outline'}
        label={printed ? 'I have put the sheet somewhere safe' : 'I have written the code down'}
        busy={finish.busy}
        onPress={() => finish.run(groups)}
      />
    </>
  );
}
