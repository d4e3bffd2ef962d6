import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column } from '../../../components';
import { t } from '../../../i18n';
import { radii } from '../../../theme';
import { UploadedImage } from '../../photo/components/UploadedImage';

export function PickupPhoto({ url }: { url: string }): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="label" color="textMuted">
        {t('job.pickupPhoto')}
      </AppText>
      <UploadedImage url={url} isPrivate alt={t('job.pickupPhoto')} style={styles.photo} />
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.control },
});
