import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { Card } from './card';
import { Stack } from './layout';
import { Text } from './text';
import { useTheme } from './theme';

interface Props {
  title: string;
  onClose: () => void;
  /** A button that stays in view while a long list scrolls above it. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Shown for as long as it is rendered. Give it a button that calls `onClose`. */
export function Dialog({ title, onClose, footer, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const around: ViewStyle = {
    padding: 16,
    paddingTop: top + 16,
    paddingBottom: bottom + 16,
    justifyContent: 'center',
    alignItems: 'center',
  };
  const card: ViewStyle = { width: '100%', maxWidth: 480, borderColor: colors.outline };
  const inside = { gap: 16, paddingHorizontal: 20, paddingVertical: 24 };
  const content = (
    <>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {children}
    </>
  );
  return (
    <Modal transparent statusBarTranslucent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: 'rgba(18, 16, 14, 0.66)' }}>
        {footer ? (
          <View style={[around, { flex: 1 }]}>
            <Card style={[card, { flexShrink: 1, padding: 0, gap: 0, overflow: 'hidden' }]}>
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={inside}>
                {content}
              </ScrollView>
              <View
                style={{
                  paddingHorizontal: 20,
                  paddingVertical: 16,
                  borderTopWidth: 1,
                  borderColor: colors.line,
                }}
              >
                {footer}
              </View>
            </Card>
          </View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[around, { flexGrow: 1 }]}>
            <Card style={[card, inside]}>{content}</Card>
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface Question {
  title: string;
  text?: string;
  /** The words on the button that goes ahead. */
  action: string;
  cancel?: string;
  danger?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(async () => false);

/** Asks before something that cannot be undone. `Alert.alert` would do nothing in a browser. */
export function useConfirm(): Confirm {
  return use(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [asked, setAsked] = useState<Question & { resolve: (yes: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setAsked({ ...question, resolve })),
    [],
  );

  function answer(yes: boolean): void {
    asked?.resolve(yes);
    setAsked(undefined);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Dialog title={asked.title} onClose={() => answer(false)}>
          {asked.text ? <Text>{asked.text}</Text> : null}
          {/* The harmless button comes first, so that it is the one that the keyboard lands on. */}
          <Stack style={{ flexDirection: 'column-reverse' }}>
            <Button label={asked.cancel ?? 'Cancel'} onPress={() => answer(false)} />
            <Button
              kind={asked.danger ? 'danger' : 'main'}
              label={asked.action}
              onPress={() => answer(true)}
            />
          </Stack>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
