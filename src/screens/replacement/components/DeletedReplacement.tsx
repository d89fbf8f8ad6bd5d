import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {ScrollScreen} from '../../../components/Screen';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {Cartridge} from '../../../services/api/types';
import {UpdateLevelSheet} from '../../cartridge/UpdateLevelSheet';
import {useCartridgeSubtitle} from '../../cartridge/useCartridgeSubtitle';

interface DeletedReplacementProps {
  title: string;
  cartridge: Cartridge;
}

/** Deleting a replacement leaves the level that it set, so this offers to correct the level. */
export function DeletedReplacement({title, cartridge}: DeletedReplacementProps): ReactElement {
  const {t} = useTranslation(['cartridge', 'common']);
  const navigation = useAppNavigation();
  const subtitle = useCartridgeSubtitle(cartridge);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <ScrollScreen title={title} subtitle={subtitle}>
      <EmptyState
        illustration="cartridge"
        title={t('replacement.deleted.title')}
        message={t('replacement.deleted.message', {
          name: cartridge.name,
          value: cartridge.level_pct,
        })}
        action={{label: t('actions.updateLevel'), onPress: () => setIsSheetOpen(true)}}
        secondaryAction={{label: t('common:done'), onPress: navigation.goBack}}
      />
      {isSheetOpen && (
        <UpdateLevelSheet
          cartridge={cartridge}
          onClose={() => setIsSheetOpen(false)}
          onSaved={navigation.goBack}
        />
      )}
    </ScrollScreen>
  );
}
