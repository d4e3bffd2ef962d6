import type { PropsWithChildren, ReactElement } from 'react';

import { AccentProvider } from '../../../theme';
import { useActiveRole } from '../../session/useActiveRole';
import { roleAppearance } from '../roleAppearance';

export function RoleAccentProvider({ children }: PropsWithChildren): ReactElement {
  const { accent } = roleAppearance[useActiveRole()];
  return <AccentProvider accent={accent}>{children}</AccentProvider>;
}
