import { screen } from '@testing-library/react-native';

import { buildFoodOrder, buildJob } from '../../../../test/buildJob';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import type { Job } from '../../../redux/api';
import { DeliveryContents } from '../components/DeliveryContents';

const pickupPhotoUrl = '/files/photo-1';

describe('DeliveryContents', () => {
  it.each<Partial<Job>>([
    { type: 'food', food: buildFoodOrder({ pickupPhotoUrl }) },
    {
      type: 'parcel',
      parcel: { itemType: 'package', size: 'S', recipientName: 'Ana', pickupPhotoUrl },
    },
  ])('shows the pickup photo of a $type delivery', async (overrides) => {
    await renderWithProviders(<DeliveryContents job={buildJob(overrides)} />);

    expect(screen.getByText('Pickup photo')).toBeOnTheScreen();
  });
});
