import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';

import { BackButton } from '../controls/BackButton';
import { AppText } from '../display/AppText';
import { Column } from '../layout/Flex';
import { HeaderBar } from './HeaderBar';

type Props = { title: string; eyebrow?: string; actions?: ReactNode; children: ReactNode };

/** A screen with a large title. Outside a tab navigator it also has a back button. */
export function TabScaffold({ title, eyebrow, actions, children }: Props): ReactElement {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <Column flex gap="none">
      <HeaderBar actions={actions}>
        {!hasTabBar && <BackButton />}
        <Column flex gap="none">
          {eyebrow ? (
            <AppText variant="metadata" color="textMuted" numberOfLines={1}>
              {eyebrow}
            </AppText>
          ) : null}
          <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </AppText>
        </Column>
      </HeaderBar>
      {children}
    </Column>
  );
}
