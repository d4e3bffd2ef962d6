import { act } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/renderWithProviders';
import { NewOrderRinger } from '../components/NewOrderRinger';

describe('NewOrderRinger', () => {
  beforeEach(() => jest.useFakeTimers());

  afterEach(() => jest.useRealTimers());

  it('stops at the deadline without a server event', async () => {
    const { fakes } = await renderWithProviders(
      <NewOrderRinger remainingMs={3000} receivedAtMs={performance.now()} />,
    );
    await act(() => jest.advanceTimersByTimeAsync(2000));
    expect(fakes.ringer.stop).not.toHaveBeenCalled();

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(fakes.ringer.stop).toHaveBeenCalled();
  });
});
