import { act, render, screen } from '@testing-library/react-native';

import { CountdownRing } from '..';

function advanceTime(milliseconds: number) {
  act(() => jest.advanceTimersByTime(milliseconds));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('counts down from the remaining time', () => {
  render(<CountdownRing remainingMs={14_400} totalMs={20_000} />);

  advanceTime(2400);

  expect(screen.getByRole('timer')).toHaveAccessibleName('12 seconds left');
});

it('subtracts the time since the response was received', () => {
  const receivedAtMs = performance.now();
  advanceTime(8000);

  render(<CountdownRing remainingMs={20_000} totalMs={20_000} receivedAtMs={receivedAtMs} />);

  expect(screen.getByRole('timer')).toHaveAccessibleName('12 seconds left');
});

it("ignores a change of the device's date", () => {
  render(<CountdownRing remainingMs={20_000} totalMs={20_000} />);

  jest.setSystemTime(Date.now() + 600_000);
  advanceTime(1000);

  expect(screen.getByRole('timer')).toHaveAccessibleName('19 seconds left');
});

it('restarts from a newer remaining time', () => {
  render(<CountdownRing remainingMs={20_000} totalMs={20_000} />);

  screen.rerender(<CountdownRing remainingMs={5000} totalMs={20_000} />);

  expect(screen.getByRole('timer')).toHaveAccessibleName('5 seconds left');
});

it('calls onExpire once, at zero', () => {
  const onExpire = jest.fn();
  render(<CountdownRing remainingMs={2000} totalMs={20_000} onExpire={onExpire} />);

  advanceTime(1999);
  expect(onExpire).not.toHaveBeenCalled();
  advanceTime(5000);
  expect(onExpire).toHaveBeenCalledTimes(1);
});
