import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  parcelDraftSet,
  selectParcelDraft,
  type ParcelDraft,
} from '../../redux/slices/parcelDraftSlice';
import { createParcelDraft } from './parcelDraft';

/** Returns a form that starts from the stored draft and stores every change. */
export function useParcelForm(): UseFormReturn<ParcelDraft> {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectParcelDraft);
  const form = useForm<ParcelDraft>({ defaultValues: draft ?? createParcelDraft() });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // The form mutates `values` and the store freezes its state, so the store gets a copy.
        callback: ({ values }) =>
          dispatch(parcelDraftSet({ ...values, recipientPhone: { ...values.recipientPhone } })),
      }),
    [dispatch, subscribe],
  );

  return form;
}
