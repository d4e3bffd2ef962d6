import { screen } from '@testing-library/react-native';

import { buildJob } from '../../../../test/buildJob';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { EtaBadge } from '../components/EtaBadge';

const driverPosition = { jobId: 'job-1', lat: -34.89, lng: -56.2, ageMs: 0, etaS: 120 };

describe('EtaBadge', () => {
  it.each([
    ['parcel', 'accepted', '2 min'],
    ['food', 'accepted', '14 min'],
    ['food', 'picked_up', '2 min'],
  ] as const)(
    'gives a 12 min %s delivery that is %s an ETA of %s',
    async (type, status, expectedEta) => {
      await renderWithProviders(<EtaBadge job={buildJob({ type, status, driverPosition })} />);

      expect(screen.getByLabelText(`Arrives in ${expectedEta}`)).toBeOnTheScreen();
    },
  );
});
