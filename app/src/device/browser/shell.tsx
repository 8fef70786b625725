import { useEffect, type ReactNode } from 'react';
import { toast as show, Toaster } from 'sonner';
import { AskBeforeClosing } from '../../ui/closing-guard';
import { useTheme } from '../../ui/theme';
import { watchFocus } from './focus';
import { watchGroupKeys } from './group-keys';

export function toast(message: string): void {
  show(message, { id: message });
}

function askBeforeClosing(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}

export function Shell({ children }: { children: ReactNode }): ReactNode {
  const { colors, scheme, type } = useTheme();
  const { fontFamily, fontSize } = type('body');

  useEffect(() => {
    const { style } = document.documentElement;
    style.colorScheme = scheme;
    for (const [name, value] of Object.entries(colors)) style.setProperty(`--${name}`, value);
  }, [colors, scheme]);

  useEffect(() => watchFocus(), []);
  useEffect(() => watchGroupKeys(), []);

  const look = { fontFamily, fontSize, background: colors.text, color: colors.canvas, border: 'none' };
  return (
    <AskBeforeClosing value={askBeforeClosing}>
      {children}
      {/* A toast never takes a tap that was meant for the button under it. */}
      <Toaster
        position="bottom-center"
        duration={6000}
        toastOptions={{ style: { ...look, pointerEvents: 'none' } }}
      />
    </AskBeforeClosing>
  );
}
