import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { NETWORK_FAILURE, type FakeResponses } from '../../../../test/fakes/fakeHttp';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { pressButton } from '../../../../test/userActions';
import { PhotoField } from '../components/PhotoField';

const UPLOADED_FILE = { url: '/files/a.jpg' };

async function renderField(uploadResponse: FakeResponses[string], value?: string) {
  const onChange = jest.fn();
  const rendered = await renderWithProviders(
    <PhotoField label="Photo" value={value} onChange={onChange} />,
    {
      responses: { 'POST /files': uploadResponse },
    },
  );
  return { ...rendered, onChange };
}

it('reports the URL of the uploaded photo', async () => {
  const { onChange } = await renderField(UPLOADED_FILE);

  await pressButton('Choose photo');

  await waitFor(() => expect(onChange).toHaveBeenCalledWith('/files/a.jpg'));
});

it('shows progress while the upload is pending', async () => {
  await renderField(() => new Promise(() => undefined));

  await pressButton('Take photo');

  expect(await screen.findByText('Uploading photo…')).toBeOnTheScreen();
});

it('retries a failed upload without picking the photo again', async () => {
  const { onChange, fakes } = await renderField(
    jest.fn().mockReturnValueOnce(NETWORK_FAILURE).mockReturnValue(UPLOADED_FILE),
  );

  await pressButton('Take photo');
  await pressButton('Retry upload');

  await waitFor(() => expect(onChange).toHaveBeenCalledWith('/files/a.jpg'));
  expect(fakes.photos.pickPhoto).toHaveBeenCalledTimes(1);
});

it('links to the settings when camera access is denied', async () => {
  const { fakes } = await renderField(UPLOADED_FILE);
  fakes.photos.pickPhoto.mockResolvedValue('denied');

  await pressButton('Take photo');
  await userEvent.press(await screen.findByText('Open settings'));

  expect(fakes.links.openSettings).toHaveBeenCalled();
});

it('explains that a photo could not be decoded', async () => {
  const { fakes } = await renderField(UPLOADED_FILE);
  fakes.photos.pickPhoto.mockRejectedValue(new Error('decode failed'));

  await pressButton('Choose photo');

  expect(await screen.findByText(/couldn't open that photo/)).toBeOnTheScreen();
});

it('clears the value when the photo is removed', async () => {
  const { onChange } = await renderField(UPLOADED_FILE, '/files/old.jpg');

  await pressButton('Remove photo');

  expect(onChange).toHaveBeenCalledWith(undefined);
});
