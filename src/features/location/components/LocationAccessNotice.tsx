import type { ReactElement } from 'react';

import { Notice } from '../../../components';
import { t } from '../../../i18n';
import { useAdapters } from '../../../services/AdaptersContext';
import { useLocationAccess } from '../useLocationAccess';

type Props = { purpose: 'driver' | 'customer' };

/** Explains why the app has no location and links to the settings. Otherwise renders nothing. */
export function LocationAccessNotice({ purpose }: Props): ReactElement | null {
  const { links } = useAdapters();
  const access = useLocationAccess();

  if (access === 'granted' || access === 'undetermined') {
    return null;
  }
  const openSettings = access === 'servicesOff' ? links.openLocationSettings : links.openSettings;
  return (
    <Notice
      tone="warning"
      icon="map-pin"
      title={t(`system.location.${access}.title`)}
      message={`${t(`system.location.purpose.${purpose}`)} ${t(`system.location.${access}.remedy`)}`}
      action={{ label: t('common.openSettings'), onPress: () => void openSettings() }}
    />
  );
}
