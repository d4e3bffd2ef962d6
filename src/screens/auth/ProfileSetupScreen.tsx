import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FormIntro, FormScaffold, ListGroup, ListRow } from '../../components';
import { FormNameField } from '../../features/account/components/FormNameField';
import {
  createProfileValues,
  toProfileUpdate,
  type ProfileValues,
} from '../../features/account/profileValues';
import { runAction } from '../../features/connection/runAction';
import { formatIdentifier } from '../../features/identifier/identifier';
import { FormPhoneField } from '../../features/phone/components/FormPhoneField';
import { useProfile } from '../../features/session/useProfile';
import { t } from '../../i18n';
import { useUpdateProfileMutation } from '../../redux/api';
import { signOutRequested } from '../../redux/appEvents';
import { useAppDispatch } from '../../redux/hooks';

export function ProfileSetupScreen(): ReactElement {
  const profile = useProfile();
  const [updateProfile] = useUpdateProfileMutation();
  const dispatch = useAppDispatch();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: createProfileValues(profile),
  });

  async function saveProfile(values: ProfileValues): Promise<void> {
    await updateProfile(toProfileUpdate(values)).unwrap();
  }

  function submitForm(): void {
    void runAction(handleSubmit(saveProfile));
  }

  return (
    <FormScaffold
      hasBackButton={false}
      title={t('auth.setup.title')}
      submitLabel={t('auth.setup.submit')}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
    >
      <FormIntro
        illustration="wave"
        title={t('auth.setup.introTitle')}
        message={t('auth.setup.introMessage')}
      />
      <FormNameField autoFocus control={control} onSubmitEditing={submitForm} />
      {profile.phoneVerified ? (
        <ListGroup>
          <ListRow
            icon="check"
            tone="success"
            title={formatIdentifier(profile)}
            subtitle={t('account.verification.confirmed')}
          />
        </ListGroup>
      ) : (
        <FormPhoneField
          control={control}
          name="phone"
          label={t('auth.fields.phone')}
          hint={t('auth.setup.phoneHint')}
        />
      )}
      <Button
        variant="text"
        size="compact"
        label={t('auth.setup.switchAccount')}
        onPress={() => dispatch(signOutRequested())}
      />
    </FormScaffold>
  );
}
