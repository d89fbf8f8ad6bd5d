import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Note} from '../../../components/Note';
import {Touchable} from '../../../components/Touchable';
import type {ReorderItem} from '../../../features/reorder/reorderSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {MIN_TARGET_SIZE, radii, spacing} from '../../../theme/tokens';
import {OrderNote} from '../../stock/components/OrderNote';

/** The spares and orders of a row's part. It opens the part's detail, which cancels an order. */
export function PartNotes({cartridge, part}: Omit<ReorderItem, 'printer'>): ReactElement | null {
  const {t} = useTranslation('reorder');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {spareCount, orders} = part;
  if (spareCount === 0 && orders.length === 0) {
    return null;
  }
  const lowCount = part.lowCartridges.length;
  const isShared = spareCount < lowCount;
  const ticks = orders.filter(({kind}) => kind === 'tick');
  const lines = orders.filter(({kind}) => kind === 'line');

  return (
    <Touchable
      accessibilityHint={t('row.notesHint')}
      onPress={() => navigation.navigate('PartDetail', {partNumber: cartridge.part_number})}
      style={styles.panel}>
      <View style={styles.notes}>
        {spareCount > 0 && (
          <Note
            icon="package-variant-closed"
            color={isShared ? 'text' : 'ok'}
            text={t(isShared ? 'row.sharedSpares' : 'row.spares', {count: spareCount, lowCount})}
          />
        )}
        {cartridge.ordered && (
          <OrderNote kind="ownOrder" orders={ticks.filter(({id}) => id === cartridge.id)} />
        )}
        {lines.length > 0 && <OrderNote kind="partOrder" orders={lines} />}
        {!cartridge.ordered && ticks.length > 0 && <OrderNote kind="otherOrder" orders={ticks} />}
      </View>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  notes: {flex: 1, gap: spacing.xs},
}));
