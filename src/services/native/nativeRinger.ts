import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { AppState, Vibration, type NativeEventSubscription } from 'react-native';

import type { RingerAdapter } from '../adapters';

const RING_SOURCE: number = require('../../../assets/sounds/ring.wav');
const VIBRATION_PATTERN_MS = [0, 600, 1200];

/** Not called at launch: on Android, setting the audio mode also turns on the speakerphone. */
async function createLoopingPlayer(): Promise<AudioPlayer> {
  // A driver must hear an offer with the ringer switch off and over a navigation app's voice.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  const player = createAudioPlayer(RING_SOURCE);
  player.loop = true;
  return player;
}

export function createNativeRinger(): RingerAdapter {
  let playerPromise: Promise<AudioPlayer> | undefined;
  let appStateSubscription: NativeEventSubscription | undefined;

  // Android keeps repeating a vibration after it destroys the headless runtime that started it.
  Vibration.cancel();

  function playSound(): void {
    playerPromise ??= createLoopingPlayer();
    // On iOS, `play` throws when the system rejects the audio session, as it can during a call.
    // The vibration or the notification still alerts the user.
    playerPromise.then((player) => player.play()).catch(() => undefined);
  }

  return {
    start() {
      Vibration.vibrate(VIBRATION_PATTERN_MS, true);
      playSound();
      appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') {
          playSound();
        }
      });
    },
    stop() {
      Vibration.cancel();
      appStateSubscription?.remove();
      void playerPromise?.then((player) => {
        player.pause();
        return player.seekTo(0);
      });
    },
  };
}
