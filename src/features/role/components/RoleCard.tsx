import type { ReactElement } from 'react';

import { Circle, Icon, IllustrationTile, Row, Surface, TitleBlock } from '../../../components';
import { t } from '../../../i18n';
import type { Role } from '../../../redux/api';
import { AccentProvider } from '../../../theme';
import { roleAppearance } from '../roleAppearance';

type Props = { accountRole: Role; isActive: boolean; onPress: () => void };

export function RoleCard({ accountRole, isActive, onPress }: Props): ReactElement {
  const { accent, illustration } = roleAppearance[accountRole];
  const name = t(`account.roles.${accountRole}.name`);
  const activeLabel = t('account.roles.inUse');
  return (
    <AccentProvider accent={accent}>
      <Surface
        variant={isActive ? 'highlighted' : 'outlined'}
        padding="md"
        label={isActive ? `${name}, ${activeLabel}` : name}
        onPress={onPress}
      >
        <Row>
          <IllustrationTile name={illustration} />
          <TitleBlock title={name} subtitle={t(`account.roles.${accountRole}.description`)} />
          {isActive ? (
            <Circle size={28} color="accent">
              <Icon name="check" size={16} color="onAccent" />
            </Circle>
          ) : (
            <Icon name="chevron-right" color="textMuted" />
          )}
        </Row>
      </Surface>
    </AccentProvider>
  );
}
