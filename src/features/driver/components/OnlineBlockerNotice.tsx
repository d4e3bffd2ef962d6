import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  Button,
  IllustrationTile,
  Row,
  TitleBlock,
  type IllustrationName,
  type Tone,
} from '../../../components';
import { t } from '../../../i18n';
import { useDeviceActions } from '../../device/useDeviceActions';
import type { OnlineBlocker } from '../onlineBlocker';
import type { OnlineSwitch } from '../useOnlineSwitch';

type Presentation = { illustration: IllustrationName; tone: Tone; onResolve: () => void };

type Props = { blocker: OnlineBlocker; onlineSwitch: OnlineSwitch; onOpenFleet: () => void };

/** Explains `blocker` and offers the step that resolves it. */
export function OnlineBlockerNotice({ blocker, onlineSwitch, onOpenFleet }: Props): ReactElement {
  const navigation = useNavigation();
  const { contactSupport } = useDeviceActions();
  const openSupport = (): void => void contactSupport();
  const openVehicle = (): void => navigation.navigate('OwnVehicle');
  const goOnline = (): void => onlineSwitch.setOnline(true);

  const presentations: Record<OnlineBlocker, Presentation> = {
    suspended_by_host: { illustration: 'noEntry', tone: 'danger', onResolve: openSupport },
    suspended_by_fleet: { illustration: 'noEntry', tone: 'danger', onResolve: onOpenFleet },
    no_vehicle: { illustration: 'economy', tone: 'warning', onResolve: openVehicle },
    own_document_expired: { illustration: 'calendar', tone: 'warning', onResolve: openVehicle },
    fleet_document_expired: { illustration: 'calendar', tone: 'warning', onResolve: onOpenFleet },
    online_as_driver: { illustration: 'comfort', tone: 'accent', onResolve: goOnline },
    online_as_partner: { illustration: 'bike', tone: 'accent', onResolve: goOnline },
    other_device: { illustration: 'phone', tone: 'accent', onResolve: goOnline },
  };
  const { illustration, tone, onResolve } = presentations[blocker];

  return (
    <>
      <Row align="flex-start">
        <TitleBlock
          variant="sheetTitle"
          title={t(`driver.blocker.${blocker}.title`)}
          subtitle={t(`driver.blocker.${blocker}.message`)}
        />
        <IllustrationTile name={illustration} tone={tone} />
      </Row>
      <Button
        label={t(`driver.blocker.${blocker}.action`)}
        requiresConnection={onResolve === goOnline}
        disabled={onlineSwitch.isSwitching}
        onPress={onResolve}
      />
    </>
  );
}
