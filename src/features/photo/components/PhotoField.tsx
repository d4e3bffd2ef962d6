import { useState, type ReactElement } from 'react';

import { FieldFrame, Notice } from '../../../components';
import { t } from '../../../i18n';
import type { PhotoSource } from '../../../services/adapters';
import { useAdapters } from '../../../services/AdaptersContext';
import { usePhotoUpload } from '../usePhotoUpload';
import { PhotoPreview } from './PhotoPreview';
import { PhotoSourceButtons } from './PhotoSourceButtons';

type Props = {
  label: string;
  /** The URL of the uploaded photo. */
  value: string | undefined;
  onChange: (url: string | undefined) => void;
  onUploadingChange?: (isUploading: boolean) => void;
  /** The height of the photo, once there is one. */
  height?: number;
};

export function PhotoField({
  label,
  value,
  onChange,
  onUploadingChange,
  height = 168,
}: Props): ReactElement {
  const { photos, links } = useAdapters();
  const [pickFailure, setPickFailure] = useState<'cancelled' | 'denied' | 'unreadable'>();
  const { upload, uploadPhoto, discardUpload } = usePhotoUpload({
    onUploaded: onChange,
    onUploadingChange,
  });

  async function selectPhoto(source: PhotoSource): Promise<void> {
    setPickFailure(undefined);
    const result = await photos.pickPhoto(source).catch(() => 'unreadable' as const);
    if (typeof result === 'string') {
      setPickFailure(result);
    } else {
      await uploadPhoto(result);
    }
  }

  function removePhoto(): void {
    discardUpload();
    onChange(undefined);
  }

  const pickError = pickFailure === 'unreadable' ? t('system.photo.unreadable') : undefined;
  return (
    <FieldFrame label={label} error={upload?.status === 'failed' ? upload.message : pickError}>
      {upload || value ? (
        <PhotoPreview
          label={label}
          url={value}
          upload={upload}
          height={height}
          onRetry={(photo) => void uploadPhoto(photo)}
          onRemove={removePhoto}
        />
      ) : (
        <PhotoSourceButtons onSelect={(source) => void selectPhoto(source)} />
      )}
      {pickFailure === 'denied' && (
        <Notice
          tone="warning"
          icon="camera-off"
          message={t('system.photo.cameraDenied')}
          action={{ label: t('common.openSettings'), onPress: () => void links.openSettings() }}
        />
      )}
    </FieldFrame>
  );
}
