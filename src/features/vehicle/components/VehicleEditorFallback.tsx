import type { ReactElement } from 'react';

import {
  ErrorView,
  ScrollContent,
  Skeleton,
  SkeletonGroup,
  StackScaffold,
} from '../../../components';
import { radii } from '../../../theme';

const PREVIEW_HEIGHT = 120;
const FIELD_HEIGHT = 72;

type Props = { title: string; isError: boolean; onRetry: () => void };

/** Replaces `VehicleEditor` until its vehicle has loaded. */
export function VehicleEditorFallback({ title, isError, onRetry }: Props): ReactElement {
  return (
    <StackScaffold title={title}>
      {isError ? (
        <ErrorView onRetry={onRetry} />
      ) : (
        <ScrollContent>
          <SkeletonGroup>
            <Skeleton height={PREVIEW_HEIGHT} radius={radii.tile} />
            <Skeleton height={FIELD_HEIGHT} radius={radii.control} />
            <Skeleton height={FIELD_HEIGHT} radius={radii.control} />
            <Skeleton height={FIELD_HEIGHT} radius={radii.control} />
          </SkeletonGroup>
        </ScrollContent>
      )}
    </StackScaffold>
  );
}
