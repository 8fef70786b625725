import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import { AccessibilityInfo, Linking } from 'react-native';
import { audioAbilities } from '../../app/src/device/phone/audio';
import { openApp, press, server } from './phone';

jest.mock('expo-audio', () => {
  const methods = 'play pause seekTo setActiveForLockScreen clearLockScreenControls remove release'.split(
    ' ',
  );
  return {
    setAudioModeAsync: jest.fn(async () => {}),
    createAudioPlayer: jest.fn(() => ({
      ...Object.fromEntries(methods.map((name) => [name, jest.fn()])),
      addListener: jest.fn(() => ({ remove() {} })),
    })),
  };
});

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((folder, name) => ({
    uri: `${folder}/${name}`,
    exists: true,
    create() {},
    write: jest.fn(),
    delete: jest.fn(),
  })),
}));

const latest = (made) => jest.mocked(made).mock.results.at(-1).value;

function report(status) {
  const [, hear] = latest(createAudioPlayer).addListener.mock.calls[0];
  act(() => hear({ timeControlStatus: 'playing', error: null, ...status }));
}

test('a thought leads on to the next, and a guide opens its link', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  const user = await server.signUp();
  await openApp(user, '/thoughts');
  await press(/^Feeling nothing/);
  await press(/Ambushed in the supermarket/, 'button');
  expect(await screen.findByText(/It is the marmalade/)).toBeOnTheScreen();
  expect(screen.getByText(/^Written with AI/)).toBeOnTheScreen();
  screen.unmount();

  await openApp(await server.signIn(user.email), '/guides');
  await press(/^Paying for a funeral/);
  fireEvent.press(await screen.findByText('the Funeral Rule'), { preventDefault() {} });
  expect(Linking.openURL).toHaveBeenCalledWith('https://consumer.ftc.gov/articles/ftc-funeral-rule');
});

test('breathing speaks each step, signed out too', async () => {
  await openApp(null, '/breathe');
  await press('Start');
  await screen.findByText('Breathe in');
  await press('Pause');
  await press('Stop');
  expect(await screen.findByText('You have stopped the exercise')).toBeOnTheScreen();
  const spoken = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
  expect(spoken).toEqual(expect.arrayContaining(['Breathe in', 'Paused', 'You have stopped the exercise']));
});

test('a session plays in the background with lock-screen controls, and from a file once downloaded', async () => {
  await openApp(await server.signUp(), '/listen', audioAbilities);
  await press(/^When a wave comes/);
  await press('Play');
  const streaming = latest(createAudioPlayer);
  await waitFor(() => expect(streaming.play).toHaveBeenCalled());
  expect(createAudioPlayer).toHaveBeenLastCalledWith({
    uri: `${server.url}/api/audio/when-a-wave-comes/recording`,
  });
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ shouldPlayInBackground: true }));
  expect(streaming.setActiveForLockScreen.mock.calls[0]).toMatchObject([
    true,
    { title: 'When a wave comes' },
    {},
  ]);

  // This is how Android reports a recording that has yet to load.
  report({ currentTime: 0, timeControlStatus: 'paused', isBuffering: true });
  expect(screen.getByText('Loading')).toBeOnTheScreen();
  expect(screen.getByText('Pause')).toBeOnTheScreen();

  report({ currentTime: 20 });
  await press('Forward 15 seconds');
  expect(streaming.seekTo).toHaveBeenLastCalledWith(35, 0, 0);
  report({ currentTime: 40, timeControlStatus: 'paused' });

  await press(/^Download/);
  await screen.findByText(/Downloaded to this phone/);
  await press('Play');
  const [offline, copy] = [latest(createAudioPlayer), latest(File)];
  expect(streaming.release).toHaveBeenCalled();
  expect(createAudioPlayer).toHaveBeenLastCalledWith({ uri: copy.uri });
  expect(String.fromCharCode(...copy.write.mock.calls[0][0].subarray(0, 3))).toBe('ID3');
  expect(offline.seekTo).toHaveBeenCalledWith(40, 0, 0);

  await press('Back');
  await waitFor(() => expect(offline.release).toHaveBeenCalled());
  expect(copy.delete).toHaveBeenCalled();
  await press(/^Remove all downloads/);
  await waitFor(() => expect(screen.queryByText('Downloaded')).toBeNull());
});
