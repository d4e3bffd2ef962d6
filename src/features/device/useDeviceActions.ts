import { showToast } from '../../components';
import { t } from '../../i18n';
import type { Point } from '../../redux/api';
import { useAdapters } from '../../services/AdaptersContext';
import { useHostConfig } from '../session/useHostConfig';

type DeviceActions = {
  dialPhoneNumber: (phone: string) => Promise<void>;
  contactSupport: () => Promise<void>;
  openNavigation: (destination: Point) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  shareCsv: (fileName: string, text: string) => Promise<void>;
};

/** Decoding a response removes the mark, and without it Excel misreads accented names. */
function addByteOrderMark(text: string): string {
  return text.replace(/^\uFEFF?/, '\uFEFF');
}

function toastOnFailure(action: Promise<void>, message: string): Promise<void> {
  return action.catch(() => showToast({ message }));
}

/** Returns the actions that open another app. Each shows a toast if the device has no such app. */
export function useDeviceActions(): DeviceActions {
  const { links, sharing } = useAdapters();
  const { supportContact } = useHostConfig();
  const openSupportContact = supportContact.includes('@')
    ? links.composeEmail
    : links.dialPhoneNumber;

  return {
    dialPhoneNumber: (phone) =>
      toastOnFailure(links.dialPhoneNumber(phone), t('system.device.callFailed', { phone })),
    contactSupport: () =>
      toastOnFailure(
        openSupportContact(supportContact),
        t('system.device.supportFailed', { contact: supportContact }),
      ),
    openNavigation: ({ lat, lng }) =>
      toastOnFailure(links.openNavigation({ lat, lng }), t('system.device.navigationFailed')),
    shareText: (text) => toastOnFailure(sharing.shareText(text), t('system.device.shareFailed')),
    shareCsv: (fileName, text) =>
      toastOnFailure(
        sharing.shareCsv(fileName, addByteOrderMark(text)),
        t('system.device.shareFailed'),
      ),
  };
}
