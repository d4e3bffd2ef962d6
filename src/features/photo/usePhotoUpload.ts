import { useState } from 'react';

import type { UploadedFile } from '../../redux/api';
import { sendRequest } from '../../redux/api/sendRequest';
import { useAppDispatch } from '../../redux/hooks';
import type { PickedPhoto } from '../../services/adapters';

/** A photo is a few hundred kilobytes, which can exceed the usual timeout on a weak connection. */
const UPLOAD_TIMEOUT_MS = 60_000;

export type PhotoUpload = { photo: PickedPhoto } & (
  | { status: 'uploading'; progressRatio: number }
  | { status: 'failed'; message: string }
  | { status: 'uploaded'; url: string }
);

type Callbacks = {
  onUploaded: (url: string) => void;
  onUploadingChange?: (isUploading: boolean) => void;
};

type PhotoUploader = {
  upload: PhotoUpload | undefined;
  uploadPhoto: (photo: PickedPhoto) => Promise<void>;
  discardUpload: () => void;
};

export function usePhotoUpload({ onUploaded, onUploadingChange }: Callbacks): PhotoUploader {
  const dispatch = useAppDispatch();
  const [upload, setUpload] = useState<PhotoUpload>();

  async function uploadPhoto(photo: PickedPhoto): Promise<void> {
    setUpload({ photo, status: 'uploading', progressRatio: 0 });
    onUploadingChange?.(true);
    const { data, error } = await dispatch(
      sendRequest<UploadedFile>({
        url: '/files',
        method: 'POST',
        body: photo.createFormData(),
        idempotencyKey: null,
        timeoutMs: UPLOAD_TIMEOUT_MS,
        // axios throttles progress events, so the last one can follow the response.
        onUploadProgress: (progressRatio) =>
          setUpload((current) =>
            current?.status === 'uploading' ? { ...current, progressRatio } : current,
          ),
      }),
    );
    if (error) {
      setUpload({ photo, status: 'failed', message: error.message });
    } else {
      setUpload({ photo, status: 'uploaded', url: data.url });
      onUploaded(data.url);
    }
    onUploadingChange?.(false);
  }

  return { upload, uploadPhoto, discardUpload: () => setUpload(undefined) };
}
