import { screen } from '@testing-library/react-native';

import { registerCleanup } from '../../../../test/cleanups';
import type { RecordedRequest } from '../../../../test/fakes/fakeHttp';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { OnlineStatusCard } from '../components/OnlineStatusCard';

const DAYS = [
  { date: '2027-01-08', total: 24400, tripCount: 2 },
  { date: '2027-01-09', total: 0, tripCount: 0 },
];

function getEarnings({ params }: RecordedRequest) {
  return { byDay: DAYS.filter(({ date }) => date <= String(params.to)) };
}

function createCard() {
  return <OnlineStatusCard isOnline onlineSwitch={{ setOnline: jest.fn(), isSwitching: false }} />;
}

describe('OnlineStatusCard', () => {
  it("restarts today's earnings at midnight in the host's time zone", async () => {
    const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-09T02:59:50Z'));
    registerCleanup(() => clockSpy.mockRestore());
    await renderWithProviders(createCard(), {
      responses: { 'GET /me/driver/earnings': getEarnings },
    });
    await screen.findByText('Today $244 · 2 trips');

    clockSpy.mockReturnValue(Date.parse('2027-01-09T03:00:05Z'));
    await screen.rerenderAsync(createCard());

    expect(await screen.findByText('Today $0 · 0 trips')).toBeOnTheScreen();
  });
});
