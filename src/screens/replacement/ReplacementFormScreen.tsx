import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectCartridge} from '../../features/cartridges/cartridgeSelectors';
import {selectReplacement} from '../../features/replacements/replacementSelectors';
import {selectIsHistoryLoaded} from '../../features/workspace/workspaceSelectors';
import {useAppSelector} from '../../hooks/useStore';
import {MissingRecordScreen} from '../printer/MissingRecordScreen';
import {LoadingScreen} from '../startup/LoadingScreen';
import {DeletedReplacement} from './components/DeletedReplacement';
import {ReplacementForm} from './components/ReplacementForm';

export function ReplacementFormScreen({
  route,
}: StaticScreenProps<{cartridgeId: string; replacementId?: string}>): ReactElement {
  const {t} = useTranslation('cartridge');
  const {cartridgeId, replacementId} = route.params;
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const cartridge = useAppSelector(state => selectCartridge(state, cartridgeId));
  const replacement = useAppSelector(state =>
    replacementId ? selectReplacement(state, replacementId) : undefined,
  );
  const title = t(replacementId ? 'replacement.editTitle' : 'actions.logReplacement');

  if (!cartridge) {
    return <MissingRecordScreen title={title} kind="cartridge" />;
  }
  if (!isHistoryLoaded) {
    return <LoadingScreen title={title} />;
  }
  if (replacementId && !replacement) {
    return <DeletedReplacement title={title} cartridge={cartridge} />;
  }
  return <ReplacementForm title={title} cartridge={cartridge} replacement={replacement} />;
}
