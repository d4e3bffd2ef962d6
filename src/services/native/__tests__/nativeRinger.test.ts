import { waitFor } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';

import { setAppState } from '../../../../test/setAppState';
import { createNativeRinger } from '../nativeRinger';

const player = { loop: false, play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };
jest.mocked(createAudioPlayer).mockReturnValue(player as unknown as AudioPlayer);

async function startRinger() {
  const ringer = createNativeRinger();
  ringer.start();
  await waitFor(() => expect(player.play).toHaveBeenCalled());
  return ringer;
}

function rejectNextAudioSession() {
  player.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });
}

it('leaves the audio mode unchanged until it first rings', () => {
  createNativeRinger();

  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

it('cancels the vibration of a previous runtime', () => {
  createNativeRinger();

  expect(Vibration.cancel).toHaveBeenCalledTimes(1);
});

it('plays in silent mode', async () => {
  await startRinger();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

it('repeats the sound and the vibration', async () => {
  await startRinger();

  expect(player.loop).toBe(true);
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

it('stops the sound and the vibration, also before the player is ready', async () => {
  const ringer = createNativeRinger();
  jest.mocked(Vibration.cancel).mockClear();

  ringer.start();
  ringer.stop();

  await waitFor(() => expect(player.pause).toHaveBeenCalled());
  expect(player.pause.mock.invocationCallOrder[0]).toBeGreaterThan(
    Math.max(...player.play.mock.invocationCallOrder),
  );
  expect(Vibration.cancel).toHaveBeenCalled();
});

it('vibrates when the system rejects the audio session', async () => {
  rejectNextAudioSession();

  await startRinger();

  expect(Vibration.vibrate).toHaveBeenCalled();
});

it('retries a rejected sound on a return to the foreground', async () => {
  rejectNextAudioSession();
  await startRinger();

  setAppState('active');

  await waitFor(() => expect(player.play).toHaveBeenCalledTimes(2));
});
