import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, CircleButton, ProgressBar, Row, Surface } from '../../../components';
import { t } from '../../../i18n';
import type { PickedPhoto } from '../../../services/adapters';
import { createThemedStyles, radii, spacing } from '../../../theme';
import type { PhotoUpload } from '../usePhotoUpload';
import { UploadedImage } from './UploadedImage';

type Props = {
  label: string;
  url: string | undefined;
  upload: PhotoUpload | undefined;
  height: number;
  onRetry: (photo: PickedPhoto) => void;
  onRemove: () => void;
};

export function PhotoPreview({
  label,
  url,
  upload,
  height,
  onRetry,
  onRemove,
}: Props): ReactElement {
  const styles = useStyles();
  const imageProps = { accessibilityLabel: label, style: StyleSheet.absoluteFill };

  return (
    <View style={[styles.frame, { height }]}>
      {upload && <Image source={upload.photo.uri} {...imageProps} />}
      {!upload && url !== undefined && <UploadedImage isPrivate url={url} {...imageProps} />}
      {upload?.status === 'uploading' ? (
        <Surface padding="md" gap="sm">
          <AppText variant="label">{t('system.photo.uploading')}</AppText>
          <ProgressBar ratio={upload.progressRatio} />
        </Surface>
      ) : (
        <Row justify="flex-end" gap="sm">
          {upload?.status === 'failed' && (
            <Button
              size="compact"
              icon="refresh-cw"
              label={t('system.photo.retry')}
              onPress={() => onRetry(upload.photo)}
            />
          )}
          <CircleButton
            variant="floating"
            icon="trash-2"
            label={t('system.photo.remove')}
            onPress={onRemove}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    justifyContent: 'flex-end',
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
