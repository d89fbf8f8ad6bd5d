import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {FilterChips} from '../../../components/FilterChips';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {spacing} from '../../../theme/tokens';

export type ReorderView = 'printer' | 'part';

interface ViewSwitcherProps {
  /** Null hides the chips, for a list that is the same in both views. */
  view: ReorderView | null;
  onChange(view: ReorderView): void;
}

export function ViewSwitcher({view, onChange}: ViewSwitcherProps): ReactElement {
  const {t} = useTranslation(['reorder', 'stock']);
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      {view && (
        <FilterChips
          label={t('view.label')}
          options={[
            {value: 'printer', label: t('view.printer')},
            {value: 'part', label: t('view.part')},
          ]}
          value={view}
          onChange={onChange}
        />
      )}
      <Button
        variant="text"
        size="compact"
        icon="package-variant-closed"
        label={t('stock:title')}
        onPress={() => navigation.navigate('Spares')}
        style={styles.spares}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.sm},
  spares: {marginLeft: 'auto', marginVertical: -spacing.xs, marginRight: -spacing.xs},
});
