import type { ParcelDetail, ParcelInput } from '../../redux/api';
import type { ParcelDraft } from '../../redux/slices/parcelDraftSlice';
import { createPhoneInput, toE164 } from '../phone/phoneInput';

/** Returns the form values of a past `parcel`, or the defaults without one. */
export function createParcelDraft(parcel?: ParcelDetail): ParcelDraft {
  return {
    itemType: parcel?.itemType ?? 'package',
    size: parcel?.size ?? 'S',
    recipientName: parcel?.recipientName ?? '',
    recipientPhone: createPhoneInput(parcel?.recipientPhone),
    note: parcel?.note ?? '',
  };
}

export function hasTypedText({ recipientName, recipientPhone, note }: ParcelDraft): boolean {
  return [recipientName, recipientPhone.text, note].some((text) => text.trim() !== '');
}

export function toParcelInput(draft: ParcelDraft): ParcelInput {
  return {
    itemType: draft.itemType,
    size: draft.size,
    recipientName: draft.recipientName.trim(),
    recipientPhone: toE164(draft.recipientPhone) ?? draft.recipientPhone.text,
    note: draft.note.trim() || undefined,
  };
}
