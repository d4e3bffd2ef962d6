import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FormIntro, SectionTitle, Touchable } from '../../../components';
import { t } from '../../../i18n';
import type { Role } from '../../../redux/api';
import { AccentProvider } from '../../../theme';
import { roleAppearance } from '../roleAppearance';

const DRIVER_KINDS = ['driver', 'partner'] as const;

/** A card that opens the form of each role that is not in `roles`. */
export function AddRoleCards({ roles }: { roles: Role[] }): ReactElement | null {
  const navigation = useNavigation();
  const [missingKind, otherMissingKind] = DRIVER_KINDS.filter((kind) => !roles.includes(kind));
  if (roles.length === Object.keys(roleAppearance).length) return null;
  return (
    <>
      <SectionTitle title={t('account.roles.more')} />
      {missingKind && (
        <AddRoleCard
          option={otherMissingKind ? 'driverOrPartner' : missingKind}
          onPress={() =>
            navigation.navigate('DriverForm', { kind: otherMissingKind ? undefined : missingKind })
          }
        />
      )}
      {!roles.includes('restaurant') && (
        <AddRoleCard option="restaurant" onPress={() => navigation.navigate('RestaurantForm')} />
      )}
      {!roles.includes('fleet') && (
        <AddRoleCard option="fleet" onPress={() => navigation.navigate('FleetForm')} />
      )}
    </>
  );
}

type CardProps = { option: Exclude<Role, 'customer'> | 'driverOrPartner'; onPress: () => void };

function AddRoleCard({ option, onPress }: CardProps): ReactElement {
  const { accent, illustration } = roleAppearance[option === 'driverOrPartner' ? 'driver' : option];
  const title = t(`account.roles.add.${option}.title`);
  return (
    <AccentProvider accent={accent}>
      <Touchable label={title} onPress={onPress}>
        <FormIntro
          illustration={illustration}
          title={title}
          message={t(`account.roles.add.${option}.message`)}
        />
      </Touchable>
    </AccentProvider>
  );
}
