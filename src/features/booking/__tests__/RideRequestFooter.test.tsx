import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, type FakeResponses } from '../../../../test/fakes/fakeHttp';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { pressButton } from '../../../../test/userActions';
import type { TripAddresses } from '../../address/useTripAddresses';
import { RideRequestFooter } from '../components/RideRequestFooter';
import { useRideBooking } from '../useRideBooking';

const addresses: TripAddresses = {
  pickup: { text: 'Teatro Solís', lat: -34.9078, lng: -56.2011 },
  drop: { text: 'Tres Cruces', lat: -34.894, lng: -56.166 },
  isLocating: false,
  type: 'ride',
};

function buildQuote(total: number) {
  return {
    distanceM: 5000,
    durationS: 720,
    points: [],
    options: [{ rideClass: 'economy', total }],
  };
}

function BookingFooter() {
  return <RideRequestFooter addresses={addresses} booking={useRideBooking(addresses)} />;
}

describe('RideRequestFooter', () => {
  it('shows a changed price and sends it only after another confirmation', async () => {
    const responses: FakeResponses = {
      'POST /quotes': buildQuote(12200),
      'POST /jobs': createErrorResponse(409, {
        code: 'total_changed',
        message: 'Changed.',
        details: { total: 13000 },
      }),
    };
    const { requests } = await renderWithProviders(<BookingFooter />, { responses });
    await screen.findByText('Request Economy · $122');
    responses['POST /quotes'] = buildQuote(13000);

    await pressButton('Request Economy · $122');
    await screen.findByText(/It is now \$130/);
    await pressButton('Request Economy · $130');

    await waitFor(() =>
      expect(requests.filter(({ route }) => route === 'POST /jobs')).toMatchObject([
        { body: { expectedTotal: 12200 } },
        { body: { expectedTotal: 13000 } },
      ]),
    );
  });
});
