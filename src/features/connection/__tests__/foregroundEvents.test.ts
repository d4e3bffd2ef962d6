import { setAppState } from '../../../../test/setAppState';
import { startServices } from '../../../../test/startServices';

it.each([
  [['background'], false],
  [['background', 'active'], true],
  [['inactive'], true],
] as const)('after the app states %j, sets the API focus to %s', async (appStates, expected) => {
  const { store } = await startServices();

  appStates.forEach(setAppState);

  expect(store.getState().api.config.focused).toBe(expected);
});
