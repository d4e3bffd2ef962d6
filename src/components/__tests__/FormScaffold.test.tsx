import { useNavigation } from '@react-navigation/native';
import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { FormScaffold, FormTextField, requireText } from '..';
import { pressButton } from '../../../test/userActions';
import { renderComponent } from './renderComponent';

function NameForm() {
  const navigation = useNavigation();
  const { control, formState, handleSubmit } = useForm({ defaultValues: { name: '' } });
  return (
    <FormScaffold
      title="Fleet"
      submitLabel="Save"
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={handleSubmit(() => navigation.goBack())}
    >
      <FormTextField control={control} name="name" label="Name" rules={{ validate: requireText }} />
    </FormScaffold>
  );
}

async function renderEditedForm(name: string) {
  renderComponent(<NameForm />);
  await userEvent.type(screen.getByLabelText('Name'), name);
}

it('shows an error beside a blank required field', async () => {
  await renderEditedForm('  ');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill in this field.');
});

it('closes without a question when nothing changed', async () => {
  renderComponent(<NameForm />);

  await pressButton('Back');

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});

it('closes without a question after saving', async () => {
  await renderEditedForm('Costa');

  await pressButton('Save');

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
});

it('keeps the input when the user declines to discard it', async () => {
  await renderEditedForm('Costa');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Costa');
});

it('closes when the user discards the input', async () => {
  await renderEditedForm('Costa');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});

it('shows the banner and disables submitting while offline', () => {
  renderComponent(<NameForm />, { isOffline: true });

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
