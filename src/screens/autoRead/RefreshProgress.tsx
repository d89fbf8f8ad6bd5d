import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {Spinner} from '../../components/Spinner';
import {Text} from '../../components/Text';
import {selectRefresh} from '../../features/autoRead/autoReadSelectors';
import {useAppSelector} from '../../hooks/useStore';
import {spacing} from '../../theme/tokens';
import {OUTCOME_ROW_HEIGHT, OutcomeRow} from './components/OutcomeRow';

const MAX_VISIBLE_OUTCOMES = 3;

/** The refresh in progress with its latest results, and nothing at other times. */
export function RefreshProgress(): ReactElement | null {
  const {t} = useTranslation('autoRead');
  const refresh = useAppSelector(selectRefresh);
  if (!refresh) {
    return null;
  }
  const {isAutomatic, printerCount, outcomes} = refresh;
  // An automatic refresh may be running on another Wi-Fi, where failures mean nothing.
  const visibleOutcomes = outcomes
    .filter(({error}) => !isAutomatic || error === null)
    .slice(-MAX_VISIBLE_OUTCOMES);
  // Reserving the rows keeps the list below from moving with each result.
  const minHeight = Math.min(MAX_VISIBLE_OUTCOMES, printerCount - 1) * OUTCOME_ROW_HEIGHT;
  return (
    <Card>
      <View style={styles.header}>
        <Spinner />
        <Text variant="rowTitle" style={styles.title}>
          {t('refresh.title')}
        </Text>
        <Text variant="secondaryStrong" color="textSecondary">
          {t('refresh.count', {done: outcomes.length, total: printerCount})}
        </Text>
      </View>
      <ProgressBar label={t('refresh.title')} value={outcomes.length} total={printerCount} />
      {printerCount > 1 && (
        <View style={{minHeight}}>
          {visibleOutcomes.map(outcome => (
            <OutcomeRow key={outcome.printerId} outcome={outcome} />
          ))}
          {visibleOutcomes.length === 0 && <Text variant="secondary">{t('refresh.waiting')}</Text>}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
});
