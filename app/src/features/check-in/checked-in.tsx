import { showsCard } from '@grief/shared/crisis/risk';
import { screenText } from '@grief/shared/crisis/rules';
import type { CheckIn, Mood } from '@grief/shared/records/writing';
import { useNavigation } from '@react-navigation/native';
import Wind from 'lucide-react-native/icons/wind';
import { useEffect, type ReactNode } from 'react';
import { CrisisCard } from '../../data/crisis-card';
import { PromptCard } from '../../data/prompt-card';
import { SyncNotice } from '../../data/records/sync-notice';
import { useDevice } from '../../device/context';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { suggestionFor } from './suggestion';

const REPLIES: Record<Mood, string> = {
  1: "That sounds like a very heavy day. It's saved.",
  2: "That sounds like a heavy day. It's saved.",
  3: "Somewhere in between, then. It's saved.",
  4: "A lighter day. It's saved.",
  5: "There is room for light days too. It's saved.",
};

export function CheckedIn({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const navigation = useNavigation<ScreenProps<'CheckIn'>['navigation']>();
  const { onScreenChange } = useDevice();
  useEffect(() => onScreenChange?.(), [onScreenChange]);
  const risk = screenText(checkIn.note);
  const prompt = suggestionFor(checkIn);
  return (
    <Screen title={REPLIES[checkIn.mood]}>
      {showsCard(risk) ? (
        <CrisisCard risk={risk} />
      ) : (
        <PromptCard eyebrow="If you'd like to write a little more" question={prompt.text}>
          <Button
            kind="main"
            label="Write about this"
            onPress={() => navigation.replace('JournalEntry', { promptId: prompt.id })}
          />
        </PromptCard>
      )}
      <Stack>
        {checkIn.mood <= 2 && !showsCard(risk) && (
          <Button icon={Wind} label="Breathe for a minute" onPress={() => navigation.replace('Breathing')} />
        )}
        <Button label="That's all for now" onPress={navigation.goBack} />
      </Stack>
      <SyncNotice />
    </Screen>
  );
}
