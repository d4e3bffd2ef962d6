import type { ReactElement } from 'react';

import { AppText, IconBadge, Row, Touchable, type IconName } from '../../../components';
import { t } from '../../../i18n';
import type { PhotoSource } from '../../../services/adapters';
import { createThemedStyles, radii, spacing } from '../../../theme';

const SOURCES: { source: PhotoSource; icon: IconName }[] = [
  { source: 'camera', icon: 'camera' },
  { source: 'library', icon: 'image' },
];

type Props = { onSelect: (source: PhotoSource) => void };

export function PhotoSourceButtons({ onSelect }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row align="stretch">
      {SOURCES.map(({ source, icon }) => (
        <Touchable
          key={source}
          label={t(`system.photo.${source}`)}
          onPress={() => onSelect(source)}
          style={styles.button}
        >
          <IconBadge icon={icon} />
          <AppText variant="label" align="center">
            {t(`system.photo.${source}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
