import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Gradient,
  Illustration,
  Touchable,
  useIsShortLayout,
  type IllustrationName,
} from '../../../components';
import { t } from '../../../i18n';
import { gradients, radii, spacing } from '../../../theme';

export type Service = 'ride' | 'parcel' | 'food' | 'activity';

const ILLUSTRATIONS: Record<Service, IllustrationName> = {
  ride: 'comfort',
  parcel: 'package',
  food: 'burger',
  activity: 'receipt',
};

type Props = { service: Service; onPress: () => void };

export function ServiceTile({ service, onPress }: Props): ReactElement {
  const isShort = useIsShortLayout();
  const title = t(`ride.home.tiles.${service}.title`);
  const subtitle = t(`ride.home.tiles.${service}.subtitle`);

  return (
    <Touchable label={title} accessibilityHint={subtitle} style={styles.button} onPress={onPress}>
      <Gradient colors={gradients[service]} style={styles.tile}>
        <AppText variant="section" color="onGradient" style={styles.title}>
          {title}
        </AppText>
        {isShort ? null : (
          <AppText variant="metadata" color="onGradient">
            {subtitle}
          </AppText>
        )}
        <View style={styles.illustration}>
          <Illustration name={ILLUSTRATIONS[service]} size={isShort ? 48 : 94} />
        </View>
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    padding: spacing.sm,
    paddingTop: spacing.md,
    paddingLeft: 14,
    borderRadius: radii.tile,
  },
  title: { fontSize: 19, lineHeight: 25 },
  illustration: { marginTop: 'auto', alignSelf: 'flex-end' },
});
