import { waitFor } from '@testing-library/react-native';
import { scheduleNotificationAsync, setNotificationChannelAsync } from 'expo-notifications';

import { CITY_CENTER } from '../../../test/api/positions';
import { registerCleanup } from '../../../test/cleanups';
import { createFakeAdapters } from '../../../test/fakes/fakeAdapters';
import { adaptToExpoGo } from '../adaptToExpoGo';

it('reports positions without the background task', async () => {
  const fakes = createFakeAdapters('http://api.test');
  const { location } = adaptToExpoGo(fakes);
  const listener = jest.fn();
  location.setTrackingListener(listener);
  registerCleanup(location.stopTracking);

  await location.startTracking({ title: 'Online', body: 'Sharing' });

  await waitFor(() => expect(listener).toHaveBeenCalledWith(CITY_CENTER));
  expect(fakes.location.startTracking).not.toHaveBeenCalled();
});

it('notifies with the default sound', async () => {
  const { notifications } = adaptToExpoGo(createFakeAdapters('http://api.test'));

  await notifications.registerChannels({
    offers: 'Requests',
    orders: 'Orders',
    updates: 'Updates',
  });
  await notifications.show({ id: '1', channel: 'offers', title: 'A', body: 'B' });

  const channelCalls = jest.mocked(setNotificationChannelAsync).mock.calls;
  expect(channelCalls.filter(([, options]) => 'sound' in options)).toEqual([]);
  expect(jest.mocked(scheduleNotificationAsync).mock.lastCall?.[0].content.sound).toBe(true);
});
