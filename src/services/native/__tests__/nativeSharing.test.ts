import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { nativeSharing } from '../nativeSharing';

jest.mock('expo-sharing');

it('shares text through the share sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeSharing.shareText('Your code is 1234');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'Your code is 1234' });
});

it('shares a CSV file that replaces an earlier export of the same name', async () => {
  await nativeSharing.shareCsv('trips.csv', 'an,earlier,export');

  await nativeSharing.shareCsv('trips.csv', 'date,fare');

  const [uri = '', options] = jest.mocked(shareAsync).mock.lastCall ?? [];
  expect(await new File(uri).text()).toBe('date,fare');
  expect(options?.mimeType).toBe('text/csv');
});

it('deletes the shared files', async () => {
  await nativeSharing.shareCsv('trips.csv', 'date,fare');

  nativeSharing.deleteSharedFiles();

  const [uri = ''] = jest.mocked(shareAsync).mock.lastCall ?? [];
  expect(new File(uri).exists).toBe(false);
});
