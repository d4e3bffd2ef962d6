import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { ConfirmSheet, FormTextField, ListGroup, ListRow, requireText } from '../../../components';
import { t } from '../../../i18n';
import { useCancelJobMutation, useRejectOrderMutation, type Job } from '../../../redux/api';
import { runAction } from '../../connection/runAction';

const REASONS = ['soldOut', 'busy', 'closing', 'custom'] as const;

type Values = { reason: (typeof REASONS)[number]; customReason: string };

type Props = { order: Job; onClose: () => void };

/** Asks for a reason, then rejects a new order or cancels an accepted one. */
export function DeclineOrderSheet({ order, onClose }: Props): ReactElement {
  const [rejectOrder] = useRejectOrderMutation();
  const [cancelJob] = useCancelJobMutation();
  const { control, handleSubmit, formState } = useForm<Values>({
    defaultValues: { reason: 'soldOut', customReason: '' },
  });
  const { field } = useController({ control, name: 'reason' });
  const action = order.allowedActions.includes('reject_order') ? 'reject' : 'cancel';

  async function declineOrder(values: Values): Promise<void> {
    const reason =
      values.reason === 'custom'
        ? values.customReason.trim()
        : t(`restaurant.cancellation.reason.${values.reason}`);
    const request =
      action === 'reject'
        ? rejectOrder({ jobId: order.id, rejectionRequest: { reason } })
        : cancelJob({ id: order.id, cancellationRequest: { reason } });
    await request.unwrap();
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      destructive
      requiresConnection
      title={t(`restaurant.cancellation.${action}Title`, { reference: order.reference })}
      message={t('restaurant.cancellation.message')}
      confirmLabel={t(`restaurant.cancellation.${action}Confirm`)}
      cancelLabel={t('restaurant.cancellation.keep')}
      busy={formState.isSubmitting}
      onConfirm={() => void runAction(handleSubmit(declineOrder))}
      onClose={onClose}
    >
      <ListGroup>
        {REASONS.map((reason) => (
          <ListRow
            key={reason}
            title={t(`restaurant.cancellation.reason.${reason}`)}
            checked={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </ListGroup>
      {field.value === 'custom' && (
        <FormTextField
          autoFocus
          control={control}
          name="customReason"
          label={t('restaurant.cancellation.customReason')}
          maxLength={500}
          rules={{ validate: requireText }}
        />
      )}
    </ConfirmSheet>
  );
}
