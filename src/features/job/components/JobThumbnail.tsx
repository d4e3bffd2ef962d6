import { useState, type ReactElement } from 'react';

import { IllustrationTile } from '../../../components';
import type { Job } from '../../../redux/api';
import { radii } from '../../../theme';
import { UploadedImage } from '../../photo/components/UploadedImage';
import { getJobIllustration } from '../jobAppearance';

type Props = { job: Job; size: number };

/** Shows the restaurant's photo to everyone but that restaurant, or an illustration if none loads. */
export function JobThumbnail({ job, size }: Props): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string>();
  const imageUrl = job.viewerRole === 'restaurant' ? undefined : job.food?.restaurantImageUrl;
  if (!imageUrl || imageUrl === failedUrl) {
    return <IllustrationTile name={getJobIllustration(job)} size={size} />;
  }
  return (
    <UploadedImage
      url={imageUrl}
      onError={() => setFailedUrl(imageUrl)}
      style={{ width: size, height: size, borderRadius: radii.control }}
    />
  );
}
