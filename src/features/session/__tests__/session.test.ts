import { waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../test/fakes/fakeHttp';
import {
  createUnsignedToken,
  SAMPLE_CONFIG,
  SAMPLE_PROFILE,
} from '../../../../test/fakes/sampleAccount';
import { SAVED_STATE_KEY } from '../../../../test/savedState';
import { startServices } from '../../../../test/startServices';
import { formatMinorUnits, setLanguagePreference } from '../../../i18n';
import { signOutRequested } from '../../../redux/appEvents';
import { cartNoteSet } from '../../../redux/slices/cartSlice';
import { languageSelected, selectLanguagePreference } from '../../../redux/slices/preferencesSlice';
import { selectSessionStatus } from '../../../redux/slices/sessionSlice';

afterEach(() => setLanguagePreference('system'));

it('stays signed in when reading the token throws while the phone is locked', async () => {
  const { store, fakes } = await startServices({
    prepareFakes: ({ tokenStorage }) =>
      void tokenStorage.readToken.mockRejectedValueOnce(
        new Error('User interaction is not allowed'),
      ),
  });

  expect(fakes.tokenStorage.readToken).toHaveBeenCalledTimes(2);
  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

it('signs out and deletes the token on a 401', async () => {
  const { store, fakes } = await startServices({
    responses: { 'GET /me': createErrorResponse(401, { code: 'unauthenticated', message: '' }) },
  });

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
  expect(await fakes.tokenStorage.readToken()).toBeNull();
});

it('deletes exported files at sign-out', async () => {
  const { store, fakes } = await startServices();

  store.dispatch(signOutRequested());

  await waitFor(() => expect(fakes.sharing.deleteSharedFiles).toHaveBeenCalledTimes(1));
});

it("removes the account's saved data at sign-out", async () => {
  const { store, fakes } = await startServices();
  store.dispatch(cartNoteSet('No onions'));
  await waitFor(async () =>
    expect(await fakes.stateStorage.getItem(SAVED_STATE_KEY)).toContain('No onions'),
  );

  store.dispatch(signOutRequested());

  await waitFor(async () =>
    expect(await fakes.stateStorage.getItem(SAVED_STATE_KEY)).not.toMatch(/No onions|Ana Pereira/),
  );
});

it('keeps the language preference at sign-out', async () => {
  const { store } = await startServices();
  store.dispatch(languageSelected('en'));

  store.dispatch(signOutRequested());

  expect(selectLanguagePreference(store.getState())).toBe('en');
});

it('gives the crash reporter the user id only while signed in', async () => {
  const { store, fakes } = await startServices();

  store.dispatch(signOutRequested());

  expect(fakes.crashReporter.setUserId.mock.calls).toEqual([[SAMPLE_PROFILE.id], [undefined]]);
});

it('replaces a token that is near its expiry', async () => {
  const newToken = createUnsignedToken(30);

  const { fakes } = await startServices({
    token: createUnsignedToken(2),
    responses: { 'POST /auth/refresh': { token: newToken, profile: SAMPLE_PROFILE } },
  });

  await waitFor(async () => expect(await fakes.tokenStorage.readToken()).toBe(newToken));
});

it('keeps a recent token', async () => {
  const { listRequests } = await startServices({ token: createUnsignedToken(29) });

  expect(listRequests('POST /auth/refresh')).toEqual([]);
});

it('sends a new language to the server', async () => {
  const { store, listRequests } = await startServices({
    responses: { 'PATCH /me': { ...SAMPLE_PROFILE, language: 'es' } },
  });

  store.dispatch(languageSelected('es'));

  await waitFor(() =>
    expect(listRequests('PATCH /me')).toMatchObject([{ body: { language: 'es' } }]),
  );
});

it("formats money in the host's currency", async () => {
  await startServices({
    responses: { 'GET /config': { ...SAMPLE_CONFIG, currencySymbol: '¥', currencyDecimals: 0 } },
  });

  expect(formatMinorUnits(122)).toBe('¥122');
});
