import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BackButton } from '../controls/BackButton';
import { AppText } from '../display/AppText';
import { Column } from '../layout/Flex';
import { HeaderBar } from './HeaderBar';

export type BackHeaderProps = {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  hasBackButton?: boolean;
};

export function BackHeader({
  title,
  subtitle,
  actions,
  hasBackButton = true,
}: BackHeaderProps): ReactElement {
  return (
    <HeaderBar actions={actions}>
      {hasBackButton && <BackButton />}
      <Column flex gap="none">
        <AppText variant="sheetTitle" numberOfLines={subtitle ? 1 : 2} style={styles.title}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="metadata" color="textMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 20, lineHeight: 25 },
});
