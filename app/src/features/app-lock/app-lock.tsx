import { useEffect, useState, type ReactNode } from 'react';
import { AppState, Keyboard, View } from 'react-native';
import { useAppLockSetting } from '../../data/app-lock';
import { useDevice } from '../../device/context';
import { Blank, LockedScreen } from './locked-screen';

/** Long enough to pick a photo or read an email without being asked again. */
const GRACE_MS = 60_000;

/** Covers the screens without closing them, so a sentence that was half written is there after unlocking. */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const { lock } = useDevice();
  const [wanted] = useAppLockSetting();
  const [locked, setLocked] = useState(wanted);
  const [away, setAway] = useState(false);

  useEffect(() => {
    if (!wanted) return;
    let leftAt: number | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      setAway(state !== 'active');
      if (state === 'background') leftAt ??= Date.now();
      if (state !== 'active') return;
      const absence = Date.now() - (leftAt ?? Date.now());
      leftAt = undefined;
      // Setting the clock back is no way round it.
      if (Math.abs(absence) < GRACE_MS) return;
      Keyboard.dismiss();
      setLocked(true);
    });
    return () => {
      subscription.remove();
      setAway(false);
    };
  }, [wanted]);

  if (!lock) return children;
  const covered = wanted && (locked || away);
  return (
    <>
      <View aria-hidden={covered} collapsable={false} style={{ flex: 1, opacity: covered ? 0 : 1 }}>
        {children}
      </View>
      {covered && (
        <lock.Cover>
          <Blank>{locked && <LockedScreen lock={lock} onUnlock={() => setLocked(false)} />}</Blank>
        </lock.Cover>
      )}
    </>
  );
}
