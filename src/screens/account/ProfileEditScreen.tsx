import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormIntro, FormScaffold, showToast } from '../../components';
import { FormNameField } from '../../features/account/components/FormNameField';
import {
  createProfileValues,
  toProfileUpdate,
  type ProfileValues,
} from '../../features/account/profileValues';
import { runAction } from '../../features/connection/runAction';
import { FormEmailField } from '../../features/identifier/components/FormEmailField';
import { findUnverifiedIdentifiers, validateEmail } from '../../features/identifier/identifier';
import { FormPhoneField } from '../../features/phone/components/FormPhoneField';
import { useHostConfig } from '../../features/session/useHostConfig';
import { useProfile } from '../../features/session/useProfile';
import { t } from '../../i18n';
import {
  useRequestIdentifierCodeMutation,
  useUpdateProfileMutation,
  type SignInMethod,
} from '../../redux/api';
import type { ScreenProps } from '../screenProps';

export function ProfileEditScreen({ navigation }: ScreenProps<'ProfileEdit'>): ReactElement {
  const profile = useProfile();
  const { signInMethods } = useHostConfig();
  const [updateProfile] = useUpdateProfileMutation();
  const [requestIdentifierCode] = useRequestIdentifierCodeMutation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: createProfileValues(profile),
  });
  const { dirtyFields, isDirty, isSubmitting } = formState;

  async function saveProfile(values: ProfileValues): Promise<void> {
    const savedProfile = await updateProfile(toProfileUpdate(values)).unwrap();
    const editedMethods = signInMethods.filter((method) => dirtyFields[method]);
    const [identifier] = findUnverifiedIdentifiers(savedProfile, editedMethods);
    if (identifier) {
      await requestIdentifierCode(identifier).unwrap();
      navigation.replace('IdentifierVerification', identifier);
    } else {
      showToast({ message: t('account.edit.saved'), tone: 'success' });
      navigation.goBack();
    }
  }

  function submitForm(): void {
    void runAction(handleSubmit(saveProfile), {
      invalid_phone: ({ message }) => setError('phone', { message }),
      invalid_email: ({ message }) => setError('email', { message }),
    });
  }

  // A verified address keeps signing in until another replaces it, so it must stay on the profile.
  function validateOptionalEmail(text: string): true | string {
    if (text.trim() !== '') return validateEmail(text);
    return !profile.emailVerified || t('account.edit.emailRequired');
  }

  function getVerifiedHint(method: SignInMethod): string | undefined {
    const isVerified = profile[`${method}Verified`] && !dirtyFields[method];
    return isVerified ? t('account.verification.confirmed') : undefined;
  }

  return (
    <FormScaffold
      title={t('account.edit.title')}
      submitLabel={t('common.save')}
      isDirty={isDirty}
      isSubmitting={isSubmitting}
      onSubmit={submitForm}
    >
      <FormIntro
        illustration="idCard"
        title={t('account.edit.introTitle')}
        message={t('account.edit.introMessage')}
      />
      <FormNameField control={control} />
      <FormPhoneField
        control={control}
        name="phone"
        label={t('auth.fields.phone')}
        hint={getVerifiedHint('phone')}
      />
      <FormEmailField
        control={control}
        name="email"
        validate={validateOptionalEmail}
        hint={profile.email ? getVerifiedHint('email') : t('common.optional')}
      />
    </FormScaffold>
  );
}
