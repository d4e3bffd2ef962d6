import { act, renderAsync, screen } from '@testing-library/react-native';

import { SAMPLE_PROFILE } from '../../../test/fakes/sampleAccount';
import { startServices } from '../../../test/startServices';
import { fillField, pressButton, pressControl } from '../../../test/userActions';
import { App } from '../../App';

const EMPTY_LIST = { items: [], nextCursor: null, unreadCount: 0 };

it('keeps the current screen when a save finishes after its form was closed', async () => {
  let finishSave = (_profile: object) => {};
  const { store, fakes } = await startServices({
    responses: {
      'GET /jobs': EMPTY_LIST,
      'GET /me/addresses': EMPTY_LIST,
      'GET /me/notifications': EMPTY_LIST,
      'PATCH /me': () => new Promise((resolve) => (finishSave = resolve)),
    },
  });
  await renderAsync(<App services={{ store, adapters: fakes, stop: async () => {} }} />);
  await pressControl('tab', 'Profile');
  await pressButton('Edit profile');
  await fillField('Name', 'Ana Silva');
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Saved addresses');

  await act(async () => finishSave({ ...SAMPLE_PROFILE, name: 'Ana Silva' }));

  await screen.findByText('Profile saved.');
  expect(screen.getByText('No saved addresses')).toBeOnTheScreen();
});
