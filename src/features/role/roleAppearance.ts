import type { IllustrationName } from '../../components';
import type { Role } from '../../redux/api';
import type { Accent } from '../../theme';

export const roleAppearance: Record<Role, { accent: Accent; illustration: IllustrationName }> = {
  customer: { accent: 'brand', illustration: 'bags' },
  driver: { accent: 'driver', illustration: 'comfort' },
  partner: { accent: 'driver', illustration: 'bike' },
  restaurant: { accent: 'restaurant', illustration: 'pizza' },
  fleet: { accent: 'fleet', illustration: 'xl' },
};
