import { screen, waitFor } from '@testing-library/react-native';

import type { MessageList } from '../../src/redux/api';
import { completeRide, createAcceptedRide, type Ride } from '../api/rides';
import { renderJob } from '../renderJob';
import { fillField, pressButton } from '../userActions';

async function listReceivedTexts({ driver, job }: Ride) {
  const { items } = await driver.api.get<MessageList>(`/jobs/${job.id}/messages`);
  return items.map(({ text }) => text);
}

function sendDriverMessage({ driver, job }: Ride, text: string) {
  return driver.api.post(`/jobs/${job.id}/messages`, { text });
}

async function openEmptyChat() {
  const ride = await createAcceptedRide();
  const app = await renderJob(ride.customer, ride.job);
  await pressButton('Chat');
  await screen.findByText('No messages yet');
  return { ride, app };
}

describe('chat', () => {
  it('sends a typed message without its surrounding spaces', async () => {
    const { ride } = await openEmptyChat();

    await fillField('Message', '  Blue door ');
    await pressButton('Send message');

    expect(await screen.findByLabelText(/^You, .*: Blue door$/)).toBeOnTheScreen();
    expect(await listReceivedTexts(ride)).toEqual(['Blue door']);
  });

  it('does not send a blank message', async () => {
    await openEmptyChat();

    await fillField('Message', '   ');

    expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
  });

  it('sends the same quick reply twice as two messages', async () => {
    const { ride } = await openEmptyChat();

    await pressButton('Thanks!');
    await pressButton('Thanks!');

    await waitFor(async () =>
      expect(await listReceivedTexts(ride)).toEqual(['Thanks!', 'Thanks!']),
    );
  });

  it('shows an incoming message', async () => {
    const { ride } = await openEmptyChat();

    await sendDriverMessage(ride, 'Two minutes');

    expect(await screen.findByLabelText(/^Diego Silva, .*: Two minutes$/)).toBeOnTheScreen();
  });

  it('shows an unread badge until the chat has been opened', async () => {
    const { ride } = await openEmptyChat();
    await pressButton('Back');

    await sendDriverMessage(ride, 'Two minutes');
    await pressButton('Chat, 1 unread');
    await screen.findByText('Two minutes');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Chat' })).toBeOnTheScreen();
  });

  it('shows a message once, as sent, when only its response is lost', async () => {
    const { app } = await openEmptyChat();
    app.network.loseNextResponse(/^POST .*\/messages$/);

    await fillField('Message', 'Blue door');
    await pressButton('Send message');

    await screen.findByLabelText(/^You, .*\d: Blue door$/);
    expect(screen.getAllByText('Blue door')).toHaveLength(1);
  });

  it('stores and shows a message once when it is retried after a lost request', async () => {
    const { ride, app } = await openEmptyChat();
    app.network.loseNextRequest(/^POST .*\/messages$/);
    await fillField('Message', 'Blue door');
    await pressButton('Send message');

    await pressButton(/Not sent/);

    await waitFor(() => expect(screen.queryByText(/Not sent|Sending/)).not.toBeOnTheScreen());
    expect(screen.getAllByText('Blue door')).toHaveLength(1);
    expect(await listReceivedTexts(ride)).toEqual(['Blue door']);
  });

  it('keeps a failed message when the chat is closed and reopened', async () => {
    const { app } = await openEmptyChat();
    app.network.loseNextRequest(/^POST .*\/messages$/);
    await pressButton('Thanks!');
    await screen.findByText(/^Not sent/);

    await pressButton('Back');
    await pressButton('Chat');

    expect(await screen.findByText('Not sent. Tap to retry')).toBeOnTheScreen();
  });

  it('is read-only after the ride', async () => {
    const ride = await createAcceptedRide();
    await sendDriverMessage(ride, 'Two minutes');
    await completeRide(ride);
    await renderJob(ride.customer, ride.job);

    await pressButton(/^Chat/);

    expect(await screen.findByText('Two minutes')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});
