import type { ReactElement } from 'react';

import { CONTROL_HEIGHT, radii } from '../../theme';
import { ErrorView } from '../feedback/ErrorView';
import { Skeleton, SkeletonGroup } from '../feedback/Skeleton';
import { Column } from '../layout/Flex';
import { ScrollContent } from './ScrollContent';
import { StackScaffold } from './StackScaffold';

const LABEL_WIDTHS = [96, 64, 120, 80];

type Props = { title: string; isError: boolean; onRetry: () => unknown };

/** Replaces an edit form until its record has loaded. */
export function FormPlaceholder({ title, isError, onRetry }: Props): ReactElement {
  return (
    <StackScaffold title={title}>
      <ScrollContent>
        {isError ? (
          <ErrorView onRetry={onRetry} />
        ) : (
          <SkeletonGroup>
            <Skeleton height={120} radius={radii.tile} />
            {LABEL_WIDTHS.map((width) => (
              <Column key={width} gap="sm">
                <Skeleton width={width} height={14} />
                <Skeleton height={CONTROL_HEIGHT} radius={radii.card} />
              </Column>
            ))}
          </SkeletonGroup>
        )}
      </ScrollContent>
    </StackScaffold>
  );
}
