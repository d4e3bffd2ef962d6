import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  BrandLogo,
  Gradient,
  ListGroup,
  ListRow,
  ScrollContent,
  StackScaffold,
} from '../../components';
import { t } from '../../i18n';
import { gradients, radii, spacing } from '../../theme';

const CREDITS = [
  { name: 'addresses', icon: 'map' },
  { name: 'illustrations', icon: 'image' },
  { name: 'typeface', icon: 'type' },
  { name: 'icons', icon: 'feather' },
] as const;

export function CreditsScreen(): ReactElement {
  const version = Constants.expoConfig?.version;
  return (
    <StackScaffold title={t('account.credits.title')}>
      <ScrollContent>
        <Gradient colors={gradients.home} style={styles.banner}>
          <BrandLogo />
          <AppText color="onGradientMuted" align="center">
            {t('account.credits.thanks')}
          </AppText>
          {version && (
            <AppText variant="pill" color="highlight">
              {t('account.credits.version', { version })}
            </AppText>
          )}
        </Gradient>
        <ListGroup>
          {CREDITS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`account.credits.${name}`)}
              subtitle={t(`account.credits.${name}Source`)}
            />
          ))}
        </ListGroup>
      </ScrollContent>
    </StackScaffold>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: spacing.md, padding: spacing.xxl, borderRadius: radii.tile },
});
