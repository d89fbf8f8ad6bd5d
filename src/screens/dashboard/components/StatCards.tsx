import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {statusIcons} from '../../../components/StatusChip';
import {Text} from '../../../components/Text';
import type {StatusCounts} from '../../../features/printers/printerSelectors';
import {COMPACT_FONT_SCALE, spacing} from '../../../theme/tokens';

export function StatCards({counts}: {counts: StatusCounts}): ReactElement {
  const {t} = useTranslation(['dashboard', 'common']);
  return (
    <View style={styles.row}>
      {(['ok', 'low', 'out'] as const).map(status => {
        const label = t(`common:status.${status}`);
        return (
          <View
            key={status}
            accessible
            role="group"
            aria-label={t('stat', {status: label, count: counts[status]})}
            style={styles.cell}>
            <Card style={styles.card}>
              <View style={styles.heading}>
                <Icon name={statusIcons[status]} size={18} color={status} />
                <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                  {label}
                </Text>
              </View>
              <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
                {counts[status]}
              </Text>
            </Card>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  cell: {flex: 1},
  card: {gap: 2, padding: spacing.md, paddingBottom: spacing.sm},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
