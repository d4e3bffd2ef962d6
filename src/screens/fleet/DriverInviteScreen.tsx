import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormIntro, FormScaffold, showToast } from '../../components';
import { runAction } from '../../features/connection/runAction';
import { ExplanationList } from '../../features/fleet/components/ExplanationList';
import { useFleetId } from '../../features/fleet/useFleetId';
import { FormPhoneField } from '../../features/phone/components/FormPhoneField';
import {
  createPhoneInput,
  formatPhone,
  toE164,
  type PhoneInput,
} from '../../features/phone/phoneInput';
import { t } from '../../i18n';
import { useInviteFleetDriverMutation } from '../../redux/api';
import type { ScreenProps } from '../screenProps';

type InviteFormValues = { phone: PhoneInput };

export function DriverInviteScreen({ navigation }: ScreenProps<'DriverInvite'>): ReactElement {
  const fleetId = useFleetId();
  const [inviteFleetDriver] = useInviteFleetDriverMutation();
  const { control, handleSubmit, setError, formState } = useForm<InviteFormValues>({
    defaultValues: { phone: createPhoneInput() },
  });

  async function sendInvite(values: InviteFormValues): Promise<void> {
    const phone = toE164(values.phone) ?? values.phone.text;
    await inviteFleetDriver({ id: fleetId, fleetInviteInput: { phone } }).unwrap();
    showToast({ message: t('fleet.invite.sent', { phone: formatPhone(phone) }), tone: 'success' });
    navigation.goBack();
  }

  function submitForm(): void {
    void runAction(handleSubmit(sendInvite), {
      duplicate_invite: ({ message }) => setError('phone', { message }),
    });
  }

  return (
    <FormScaffold
      title={t('fleet.drivers.invite')}
      submitLabel={t('fleet.invite.submit')}
      onSubmit={submitForm}
      isSubmitting={formState.isSubmitting}
      isDirty={formState.isDirty}
    >
      <FormIntro
        illustration="idCard"
        title={t('fleet.invite.introTitle')}
        message={t('fleet.invite.introMessage')}
      />
      <FormPhoneField control={control} name="phone" label={t('fleet.invite.phone')} />
      <ExplanationList topic="invite" />
    </FormScaffold>
  );
}
