import type { ReactElement } from 'react';

import { Avatar, IconBadge } from '../../../components';

type Props = { name: string | undefined; size: number };

export function FleetDriverAvatar({ name, size }: Props): ReactElement {
  if (name) return <Avatar name={name} size={size} />;
  return <IconBadge icon="user-plus" tone="neutral" size={size} />;
}
