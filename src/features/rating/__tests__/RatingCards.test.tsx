import { screen, userEvent } from '@testing-library/react-native';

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

  it("sends one rating when the keyboard's Send key follows the button", async () => {
    const { requests } = await renderWithProviders(
      <RatingCards job={buildJob({ allowedActions: ['rate_driver'] })} />,
      { responses: { 'POST /jobs/job-1/ratings': { target: 'driver', stars: 4 } } },
    );
    await pressControl('radio', '4 stars');
    await pressButton('Send rating');

    await userEvent.type(screen.getByLabelText('Comment (optional)'), '!', { submitEditing: true });

    expect(requests.filter(({ route }) => route.endsWith('/ratings'))).toHaveLength(1);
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
