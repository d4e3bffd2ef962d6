import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildFoodOrder, buildJob } from '../../../../test/buildJob';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { IllustrationTile } from '../../../components';
import { UploadedImage } from '../../photo/components/UploadedImage';
import { JobThumbnail } from '../components/JobThumbnail';

describe('JobThumbnail', () => {
  it("shows an illustration when the restaurant's photo fails to load", async () => {
    const food = buildFoodOrder({ restaurantImageUrl: '/files/cover.jpg' });
    await renderWithProviders(<JobThumbnail job={buildJob({ type: 'food', food })} size={56} />);

    await fireEventAsync(screen.UNSAFE_getByType(UploadedImage), 'error');

    expect(screen.UNSAFE_queryAllByType(IllustrationTile)).toHaveLength(1);
  });
});
