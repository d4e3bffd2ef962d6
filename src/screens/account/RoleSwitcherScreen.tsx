import type { ReactElement } from 'react';

import { ScrollContent, SectionTitle, StackScaffold } from '../../components';
import { AddRoleCards } from '../../features/role/components/AddRoleCards';
import { RoleCard } from '../../features/role/components/RoleCard';
import { useActiveRole } from '../../features/session/useActiveRole';
import { useOpenRoleHome } from '../../features/session/useOpenRoleHome';
import { useProfile } from '../../features/session/useProfile';
import { t } from '../../i18n';

export function RoleSwitcherScreen(): ReactElement {
  const { roles } = useProfile();
  const activeRole = useActiveRole();
  const openRoleHome = useOpenRoleHome();
  return (
    <StackScaffold title={t('account.roles.title')}>
      <ScrollContent>
        <SectionTitle title={t('account.roles.yours')} />
        {roles.map((role) => (
          <RoleCard
            key={role}
            accountRole={role}
            isActive={role === activeRole}
            onPress={() => openRoleHome(role)}
          />
        ))}
        <AddRoleCards roles={roles} />
      </ScrollContent>
    </StackScaffold>
  );
}
