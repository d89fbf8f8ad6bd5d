import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useActionMenu} from '../../../components/ActionMenu';
import {Banner} from '../../../components/Banner';
import {ButtonRow} from '../../../components/ButtonRow';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {updateCartridge} from '../../../features/cartridges/cartridgeThunks';
import {useDispatchWithToast} from '../../../hooks/useDispatchWithToast';
import type {Cartridge} from '../../../services/api/types';
import {getStatus} from '../../../sync/cartridgeRules';
import {spacing} from '../../../theme/tokens';
import {useCartridgeActions} from '../../cartridge/useCartridgeActions';
import {CartridgeLevel} from './CartridgeLevel';

interface CartridgeCardProps {
  cartridge: Cartridge;
  isAutoRead: boolean;
  now: number;
  onUpdateLevel(): void;
}

export function CartridgeCard({
  cartridge,
  isAutoRead,
  now,
  onUpdateLevel,
}: CartridgeCardProps): ReactElement {
  const {t} = useTranslation('cartridge');
  const showMenu = useActionMenu();
  const dispatchWithToast = useDispatchWithToast();
  const actions = useCartridgeActions(cartridge, onUpdateLevel);
  const describeAction = (action: string): string => t('actionFor', {action, name: cartridge.name});

  return (
    <Card>
      <View>
        <CartridgeLevel
          cartridge={cartridge}
          isAutoRead={isAutoRead}
          now={now}
          onPress={onUpdateLevel}
        />
        <View style={styles.menuButton}>
          <IconButton
            icon="dots-horizontal"
            label={describeAction(t('actions.menu'))}
            onPress={() =>
              showMenu({
                title: cartridge.name,
                subtitle: cartridge.part_number,
                actions: Object.values(actions),
              })
            }
          />
        </View>
      </View>
      {cartridge.replacement_suggested && (
        <Banner
          icon="swap-horizontal"
          title={t('suggestion.title')}
          message={t('suggestion.message')}
          actions={[
            {
              label: actions.replace.label,
              onPress: actions.replace.onPress,
              accessibilityLabel: describeAction(actions.replace.label),
            },
            {
              label: t('suggestion.dismiss'),
              accessibilityLabel: describeAction(t('suggestion.dismiss')),
              onPress: () =>
                dispatchWithToast(updateCartridge(cartridge.id, {replacement_suggested: false})),
            },
          ]}
        />
      )}
      {getStatus(cartridge) !== 'ok' && (
        <ButtonRow
          buttons={[actions.updateLevel, actions.replace].map(action => ({
            ...action,
            accessibilityLabel: describeAction(action.label),
          }))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  menuButton: {position: 'absolute', right: -spacing.sm, bottom: -spacing.sm},
});
