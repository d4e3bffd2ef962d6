import type { ReactElement } from 'react';

import { IconBadge, IllustrationTile, Row, Surface, TitleBlock } from '../../../components';
import { t } from '../../../i18n';
import { useActiveRole } from '../../session/useActiveRole';
import { roleAppearance } from '../roleAppearance';

export function ActiveRoleCard({ onPress }: { onPress: () => void }): ReactElement {
  const role = useActiveRole();
  return (
    <Surface padding="md" label={t('account.roles.title')} onPress={onPress}>
      <Row>
        <IllustrationTile name={roleAppearance[role].illustration} size={52} />
        <TitleBlock
          variant="section"
          title={t(`account.roles.${role}.name`)}
          subtitle={t('account.roles.current')}
        />
        <IconBadge icon="repeat" />
      </Row>
    </Surface>
  );
}
