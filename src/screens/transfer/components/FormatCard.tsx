import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {getFieldLabel, REQUIRED_FIELDS} from '../../../features/transfer/columns';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {getTint} from '../../../theme/themes';
import {COMPACT_FONT_SCALE, radii, spacing} from '../../../theme/tokens';

const EXAMPLE_ROWS = [
  ['Front desk', 'Black', 'W2030A'],
  ['Front desk', 'Cyan', 'W2031A'],
  ['Staff room', 'Black', 'TN-760'],
];

/** A miniature spreadsheet with the required columns. */
export function FormatCard(): ReactElement {
  const {t} = useTranslation('transfer');
  const styles = useStyles();
  return (
    <Card>
      <Text role="heading" variant="label">
        {t('import.formatLabel')}
      </Text>
      <View style={styles.table}>
        {[REQUIRED_FIELDS.map(getFieldLabel), ...EXAMPLE_ROWS].map((cells, index) => (
          <View
            key={index}
            accessible
            style={[styles.row, index === 0 ? styles.header : styles.body]}>
            {cells.map(cell => (
              <Text
                key={cell}
                variant={index === 0 ? 'secondaryStrong' : 'secondary'}
                color={index === 0 ? 'accent' : 'text'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.cell}>
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </View>
      <Text variant="secondary">{t('import.optionalColumns')}</Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  table: {
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  row: {flexDirection: 'row', paddingVertical: 6, paddingLeft: spacing.sm},
  header: {backgroundColor: getTint(colors.accent)},
  body: {borderTopWidth: 1, borderTopColor: colors.border},
  cell: {flex: 1},
}));
