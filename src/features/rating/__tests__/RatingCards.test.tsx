import { screen } from '@testing-library/react-native';

import { buildFoodOrder, buildJob } from '../../../../test/buildJob';
import { NETWORK_FAILURE } from '../../../../test/fakes/fakeHttp';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { fillField, pressButton, pressControl } from '../../../../test/userActions';
import { RatingCards } from '../components/RatingCards';

describe('RatingCards', () => {
  it('asks only for the ratings that the server allows', async () => {
    const job = buildJob({
      food: buildFoodOrder(),
      allowedActions: ['rate_restaurant'],
      ratings: [{ target: 'driver', stars: 5 }],
    });

    await renderWithProviders(<RatingCards job={job} />);

    expect(screen.getByText(/^How was/)).toHaveTextContent('How was Horno del Sur?');
    expect(screen.getByText('You rated Martín')).toBeOnTheScreen();
  });

  it('keeps the stars and the comment after a failure', async () => {
    await renderWithProviders(
      <RatingCards job={buildJob({ allowedActions: ['rate_customer'] })} />,
      {
        responses: { 'POST /jobs/job-1/ratings': NETWORK_FAILURE },
      },
    );

    await pressControl('radio', '4 stars');
    await fillField('Comment (optional)', 'Very kind');
    await pressButton('Send rating');
    await screen.findByRole('button', { name: 'Retry' });

    expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
    expect(screen.getByDisplayValue('Very kind')).toBeOnTheScreen();
  });
});
