import { act, screen } from '@testing-library/react-native';

import { buildOffer } from '../../../../test/buildDriver';
import { profileRenders } from '../../../../test/profileRenders';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { OfferSheet } from '../components/OfferSheet';

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderOffer(offer = buildOffer(), ageMs = 0) {
  const result = await renderWithProviders(
    <OfferSheet offer={offer} receivedAtMs={performance.now() - ageMs} />,
  );
  // Completes the position and route requests.
  await advanceTime(500);
  return result;
}

describe('OfferSheet', () => {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }),
  );
  afterEach(() => jest.useRealTimers());

  it('re-renders only the countdown on a tick', async () => {
    const renderedIds = profileRenders();
    await renderOffer();
    renderedIds.clear();

    await advanceTime(1000);

    expect([...renderedIds]).toEqual(['text 19']);
  });

  it("subtracts the age of the response from the server's remaining time", async () => {
    await renderOffer(buildOffer({ expiresInMs: 12_000 }), 3000);

    expect(screen.getByRole('timer', { name: '9 seconds left' })).toBeOnTheScreen();
  });

  it('closes and stops ringing at zero, without an event from the server', async () => {
    const { fakes } = await renderOffer();

    await advanceTime(19_500);

    expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
    expect(fakes.ringer.stop).toHaveBeenCalledTimes(1);
  });

  it("shows the customer's average rating and rating count", async () => {
    await renderOffer();

    expect(screen.getByLabelText('Rated 4.9 out of 5, 12 ratings')).toHaveTextContent('4.9 (12)');
  });

  it('shows what to pay, collect and earn for a food order', async () => {
    const amounts = { amountToPay: 68_000, amountToCollect: 71_800, fareEstimate: 3800 };

    await renderOffer(buildOffer({ type: 'food', ...amounts }));

    expect(screen.root).toHaveTextContent(/\$680You pay\$718You collect\$38You earn/);
  });
});
