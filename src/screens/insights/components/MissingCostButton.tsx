import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Touchable} from '../../../components/Touchable';
import {selectMonthReplacements} from '../../../features/insights/insightSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useStore';
import {MIN_TARGET_SIZE} from '../../../theme/tokens';
import {useEditReplacement} from '../useEditReplacement';

/** Opens the replacement of `month` that has no cost, or the month when there are several. */
export function MissingCostButton({month}: {month: string}): ReactElement | null {
  const {t} = useTranslation('insights');
  const navigation = useAppNavigation();
  const editReplacement = useEditReplacement();
  const replacements = useAppSelector(state => selectMonthReplacements(state, month));
  const withoutCost = replacements.filter(({cost}) => cost === null);
  if (withoutCost.length === 0) {
    return null;
  }
  const label = t('missingCount', {count: withoutCost.length});
  return (
    <Touchable
      aria-label={label}
      onPress={() =>
        withoutCost.length === 1
          ? editReplacement(withoutCost[0])
          : navigation.navigate('MonthDetail', {month})
      }
      style={styles.button}>
      <Badge tone="low" label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({button: {minHeight: MIN_TARGET_SIZE, justifyContent: 'center'}});
