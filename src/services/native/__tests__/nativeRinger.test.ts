import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';

import { createNativeRinger } from '../nativeRinger';

const player = { loop: false, play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };

jest.mocked(createAudioPlayer).mockReturnValue(player as unknown as AudioPlayer);

it('plays in silent mode', () => {
  createNativeRinger();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

it('repeats the sound and the vibration', () => {
  createNativeRinger().start();

  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

it('stops the sound and the vibration', () => {
  const ringer = createNativeRinger();
  ringer.start();

  ringer.stop();

  expect(player.pause).toHaveBeenCalled();
  expect(Vibration.cancel).toHaveBeenCalled();
});
