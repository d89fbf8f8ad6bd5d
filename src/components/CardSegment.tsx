import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {radii, spacing} from '../theme/tokens';
import {Divider} from './Divider';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a card, so that a card of thousands of rows is still virtualized. */
export function CardSegment({isFirst, isLast, children}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.base, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  base: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    paddingTop: 2,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    marginBottom: spacing.md,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
