import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import {
  FormIntro,
  FormPlaceholder,
  FormScaffold,
  FormTextField,
  requireText,
  showToast,
} from '../../components';
import { runAction } from '../../features/connection/runAction';
import { ExplanationList } from '../../features/fleet/components/ExplanationList';
import { useOpenRoleHome } from '../../features/session/useOpenRoleHome';
import { t } from '../../i18n';
import {
  useCreateFleetMutation,
  useGetFleetQuery,
  useUpdateFleetMutation,
  type FleetInput,
} from '../../redux/api';
import type { ScreenProps } from '../screenProps';

const MAX_NAME_LENGTH = 100;

/** Registers a fleet, or renames the one in the `fleetId` parameter. */
export function FleetFormScreen({ route, navigation }: ScreenProps<'FleetForm'>): ReactElement {
  const fleetId = route.params?.fleetId;
  const mode = fleetId ? 'rename' : 'register';
  const openRoleHome = useOpenRoleHome();
  const { data: fleet, isError, refetch } = useGetFleetQuery(fleetId ?? skipToken);
  const [createFleet] = useCreateFleetMutation();
  const [updateFleet] = useUpdateFleetMutation();
  const { control, handleSubmit, formState } = useForm<FleetInput>({
    values: { name: fleet?.name ?? '' },
    resetOptions: { keepDirtyValues: true },
  });

  async function saveFleet({ name }: FleetInput): Promise<void> {
    const fleetInput = { name: name.trim() };
    if (fleetId) {
      await updateFleet({ id: fleetId, fleetInput }).unwrap();
      showToast({ message: t('fleet.form.renamed'), tone: 'success' });
      navigation.goBack();
    } else {
      await createFleet(fleetInput).unwrap();
      openRoleHome('fleet');
    }
  }

  const title = t(`fleet.form.${mode}.title`);
  if (fleetId && !fleet) {
    return <FormPlaceholder title={title} isError={isError} onRetry={refetch} />;
  }

  return (
    <FormScaffold
      title={title}
      submitLabel={t(`fleet.form.${mode}.submit`)}
      onSubmit={() => void runAction(handleSubmit(saveFleet))}
      isSubmitting={formState.isSubmitting}
      isDirty={formState.isDirty}
    >
      <FormIntro
        illustration="xl"
        title={t(`fleet.form.${mode}.introTitle`)}
        message={t(`fleet.form.${mode}.introMessage`)}
      />
      <FormTextField
        control={control}
        name="name"
        rules={{ validate: requireText }}
        label={t('fleet.form.name')}
        placeholder={t('fleet.form.namePlaceholder')}
        hint={t('fleet.form.nameHint')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="organization"
      />
      {mode === 'register' && <ExplanationList topic="console" />}
    </FormScaffold>
  );
}
