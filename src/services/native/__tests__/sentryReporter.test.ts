import * as Sentry from '@sentry/react-native';

import { createSentryReporter } from '../sentryReporter';

const mockSendEnvelope = jest.fn().mockResolvedValue({});

// The real SDK with the app's options. Only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  // Loading the SDK starts an interval, which would keep the Jest worker from exiting.
  jest.useFakeTimers();
  const sentry = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  return {
    ...sentry,
    init: jest.fn((options) => sentry.init({ ...options, transport, enableNative: false })),
  };
});

afterEach(() => Sentry.close());

it('does not start without a DSN', () => {
  createSentryReporter(undefined).reportError(new Error('render failed'));

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('sends the user id and no other personal data', async () => {
  const reporter = createSentryReporter('https://key@sentry.test/1');
  reporter.setUserId('profile-1');
  Sentry.addBreadcrumb({ category: 'xhr', data: { url: '/geo/search?q=Ellauri' } });

  reporter.reportError(new Error('render failed'));
  await Sentry.flush();

  const [, [[, event]]] = mockSendEnvelope.mock.lastCall[0];
  expect(event.exception.values).toMatchObject([{ value: 'render failed' }]);
  expect(event.user).toEqual({ id: 'profile-1' });
  expect(event.breadcrumbs).toBeUndefined();
  expect(event.request).toBeUndefined();
  expect(event.sdk.settings).toEqual({ infer_ip: 'never' });
});
