import {Children, Fragment, type ReactElement, type ReactNode} from 'react';
import {isValidElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/tokens';
import {Card} from './Card';
import {Divider} from './Divider';
import {SectionLabel} from './SectionLabel';
import {Text} from './Text';

interface ListGroupProps {
  label?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each two direct children. */
export function ListGroup({label, footer, children}: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {label ? <SectionLabel label={label} /> : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <Text variant="secondary" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
  card: {paddingVertical: 2, gap: 0},
  footer: {paddingHorizontal: spacing.xs},
});
