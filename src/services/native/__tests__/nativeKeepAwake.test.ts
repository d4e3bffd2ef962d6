import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { nativeKeepAwake } from '../nativeKeepAwake';

jest.mock('expo-keep-awake');

it('acquires the lock under the given tag', async () => {
  await nativeKeepAwake.activate('job');

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('job');
});

it('releases without an error after the activity is destroyed', async () => {
  jest.mocked(deactivateKeepAwake).mockRejectedValue(new Error('No current activity'));

  await expect(nativeKeepAwake.deactivate('job')).resolves.toBeUndefined();
});
