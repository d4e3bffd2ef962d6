import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '../display/SectionTitle';
import { Divider } from '../layout/Divider';
import { Column } from '../layout/Flex';
import { Surface } from '../layout/Surface';

type Props = { title?: string; children: ReactNode };

/** A card with a divider between its children. */
export function ListGroup({ title, children }: Props): ReactElement {
  return (
    <Column gap="sm">
      {title ? <SectionTitle title={title} /> : null}
      <Surface padding="none">
        <View style={styles.rows}>
          {Children.map(
            children,
            (child) =>
              child && (
                <>
                  <Divider />
                  {child}
                </>
              ),
          )}
        </View>
      </Surface>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The surface clips the first divider.
  rows: { marginTop: -1 },
});
