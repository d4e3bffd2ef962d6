import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';

import type { RingerAdapter } from '../adapters';

const RING_SOURCE: number = require('../../../assets/sounds/ring.wav');
const VIBRATION_PATTERN_MS = [0, 600, 1200];

export function createNativeRinger(): RingerAdapter {
  let player: AudioPlayer | undefined;

  // A driver must hear an offer with the ringer switch off and over a navigation app's voice.
  void setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });

  return {
    start() {
      player ??= createAudioPlayer(RING_SOURCE);
      player.loop = true;
      player.play();
      Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    },
    stop() {
      player?.pause();
      void player?.seekTo(0);
      Vibration.cancel();
    },
  };
}
