import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextLink } from '../controls/TextLink';
import { Row } from '../layout/Flex';
import type { LabeledAction } from '../types';
import { AppText } from './AppText';

type Props = { title: string; action?: LabeledAction };

export function SectionTitle({ title, action }: Props): ReactElement {
  return (
    <Row style={styles.row}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 2 },
  title: { flex: 1 },
});
