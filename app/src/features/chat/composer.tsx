import type { AiUsage } from '@grief/shared/contract/chat';
import { useState, type ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';
import { describeProgress, useAiUsage } from '../../data/ai';
import { useOnline } from '../../data/app-services';
import { counted } from '../../data/counted';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useTheme } from '../../ui/theme';
import { TARGET } from '../../ui/tokens';
import type { Talk } from './use-talk';

const TALLEST = 168;
const FEW_LEFT = 3;

/** What is worth knowing before writing a message. */
function forewarning(usage: AiUsage | undefined, online: boolean, limited: boolean): string | undefined {
  if (!online) return "You're offline. What you write will be kept here.";
  if (usage?.model === 'starting') return 'The AI companion is still getting ready.';
  if (usage?.model === 'unavailable') return 'The AI companion is unavailable just now.';
  const left = usage && limited ? usage.limit - usage.used : Infinity;
  if (left <= 0) return "You've used today's messages. There will be more after midnight.";
  return left <= FEW_LEFT ? `${counted(left, 'message')} left today.` : undefined;
}

interface Props {
  talk: Talk;
  label: string;
  /** Why the words in the field were not sent. */
  problem: string | undefined;
  /** Whether the daily limit applies. */
  limited: boolean;
  autoFocus: boolean;
}

export function Composer({ talk, label, problem, limited, autoFocus }: Props): ReactNode {
  const warning = forewarning(useAiUsage().data, useOnline(), limited && !talk.helpShown);
  const progress = talk.sending ? talk.live?.progress : undefined;
  const sideBySide = useTheme().textScale < 1.5;
  const [height, setHeight] = useState(0);

  // Only a browser reports the Shift key, so on a phone Return still starts a new line.
  const sendOnEnter: TextInputProps['onKeyPress'] = (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    talk.send();
  };

  return (
    <Stack gap={8}>
      <Notice text={problem ?? (progress?.type === 'reading' ? describeProgress(progress) : warning)} />
      <View style={[{ gap: 12 }, sideBySide && { flexDirection: 'row', alignItems: 'flex-end' }]}>
        <View style={sideBySide && { flex: 1 }}>
          <Field
            label={label}
            multiline
            autoFocus={autoFocus}
            value={talk.draft}
            onChangeText={talk.type}
            onKeyPress={sendOnEnter}
            onContentSizeChange={({ nativeEvent }) => setHeight(nativeEvent.contentSize.height + 2)}
            style={{ minHeight: TARGET.main, height: talk.draft ? Math.min(height, TALLEST) : TARGET.main }}
          />
        </View>
        <Button kind="main" label={talk.sending ? 'Sending' : 'Send'} onPress={talk.send} />
      </View>
    </Stack>
  );
}
