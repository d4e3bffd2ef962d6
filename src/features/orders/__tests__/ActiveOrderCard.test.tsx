import { act, screen } from '@testing-library/react-native';

import { buildFoodOrder, buildJob } from '../../../../test/buildJob';
import { profileRenders } from '../../../../test/profileRenders';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { ActiveOrderCard } from '../components/ActiveOrderCard';

function renderNewOrder(receivedAtMs: number) {
  const order = buildJob({ status: 'placed', food: buildFoodOrder({ acceptWithinMs: 300_000 }) });
  return renderWithProviders(
    <ActiveOrderCard order={order} receivedAtMs={receivedAtMs} onDecline={jest.fn()} />,
  );
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

describe('accept countdown', () => {
  it('subtracts the time since the response arrived', async () => {
    await renderNewOrder(performance.now() - 48_000);

    expect(screen.getByText('4:12 to accept')).toBeOnTheScreen();
  });

  it('re-renders only its own text on a tick', async () => {
    const renderedIds = profileRenders();
    await renderNewOrder(performance.now());
    renderedIds.clear();

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect([...renderedIds]).toEqual(['text 4:59 to accept']);
  });
});

describe('Mark ready', () => {
  it('is disabled for the second tap of a double tap on Accept', async () => {
    await renderNewOrder(performance.now());
    const order = buildJob({ status: 'requested', allowedActions: ['mark_ready'] });

    await screen.rerenderAsync(
      <ActiveOrderCard order={order} receivedAtMs={0} onDecline={jest.fn()} />,
    );

    expect(screen.getByRole('button', { name: 'Mark ready' })).toBeDisabled();
  });
});

describe('courier status', () => {
  it.each([
    ['Courier in 5 min', 5000],
    ['Courier on the way', 61_000],
  ])('is "%s" for a position that is %d ms old', async (expectedLabel, ageMs) => {
    const driverPosition = { jobId: 'job-1', lat: -34.89, lng: -56.2, etaS: 300, ageMs };
    const order = buildJob({ food: buildFoodOrder(), driverPosition });

    await renderWithProviders(
      <ActiveOrderCard order={order} receivedAtMs={0} onDecline={jest.fn()} />,
    );

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });
});
