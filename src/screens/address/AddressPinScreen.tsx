import { useState, type ReactElement } from 'react';

import {
  BackButton,
  Button,
  Column,
  MapPanel,
  MapTopBar,
  Row,
  TextField,
  TitleBlock,
} from '../../components';
import { getFieldAccent } from '../../features/address/addressFieldAccent';
import { AddressCredit } from '../../features/address/components/AddressCredit';
import { CenterPin } from '../../features/address/components/CenterPin';
import { usePinAddress } from '../../features/address/usePinAddress';
import { useDevicePosition } from '../../features/location/useDevicePosition';
import { MapCanvas } from '../../features/map/components/MapCanvas';
import { useMapTopInset } from '../../features/map/useMapTopInset';
import { useHostConfig } from '../../features/session/useHostConfig';
import { t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { addressDraftSet, selectAddressDraft } from '../../redux/slices/addressDraftsSlice';
import { AccentProvider } from '../../theme';
import type { ScreenProps } from '../screenProps';

const MAX_DESCRIPTION_LENGTH = 200;

export function AddressPinScreen({ route, navigation }: ScreenProps<'AddressPin'>): ReactElement {
  const { field } = route.params;
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectAddressDraft(state, field));
  const device = useDevicePosition();
  const { mapCenter } = useHostConfig();
  const start = draft ?? device.position ?? mapCenter;
  const pin = usePinAddress(start);
  const [editedText, setEditedText] = useState<string>();
  // Only the first height is kept: a later change would move the pin across the map.
  const [panelHeight, setPanelHeight] = useState(0);
  const topInset = useMapTopInset();
  const text = editedText?.trim() || pin.address?.text || '';

  function confirmPin(): void {
    dispatch(addressDraftSet({ field, address: { ...pin.position, text } }));
    navigation.goBack();
  }

  return (
    <AccentProvider accent={getFieldAccent(field)}>
      <Column flex>
        <MapCanvas
          fitPoints={[start]}
          topInset={topInset}
          bottomInset={panelHeight}
          onCenterChange={pin.movePin}
        />
        <CenterPin topInset={topInset} bottomInset={panelHeight} />
        <MapTopBar>
          <BackButton variant="floating" />
        </MapTopBar>
        <MapPanel
          onHeightChange={(height) => setPanelHeight((firstHeight) => firstHeight || height)}
          footer={<Button label={t('address.pin.confirm')} disabled={!text} onPress={confirmPin} />}
        >
          <Row>
            <TitleBlock
              variant="sheetTitle"
              title={t(`address.title.${field}`)}
              subtitle={t('address.pin.hint')}
            />
          </Row>
          <TextField
            label={t('address.pin.description')}
            value={editedText ?? pin.address?.text ?? ''}
            onChangeText={setEditedText}
            placeholder={pin.address?.text}
            hint={pin.address?.matched === false ? t('address.pin.unmatched') : undefined}
            error={pin.isError && !text ? t('address.pin.failed') : undefined}
            maxLength={MAX_DESCRIPTION_LENGTH}
            returnKeyType="done"
          />
          <AddressCredit />
        </MapPanel>
      </Column>
    </AccentProvider>
  );
}
