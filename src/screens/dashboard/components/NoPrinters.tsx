import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {selectHasWorkspace} from '../../../features/workspace/workspaceSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useStore';
import {useAddPrinter} from '../../printer/usePrinterActions';
import {WorkspacePending} from '../../startup/WorkspacePending';

export function NoPrinters(): ReactElement {
  const {t} = useTranslation('dashboard', {keyPrefix: 'empty'});
  const navigation = useAppNavigation();
  const addPrinter = useAddPrinter();
  const hasWorkspace = useAppSelector(selectHasWorkspace);
  if (!hasWorkspace) {
    return <WorkspacePending />;
  }
  return (
    <EmptyState
      illustration="printer"
      title={t('title')}
      message={t('message')}
      action={{label: t('add'), icon: 'plus', onPress: addPrinter}}
      secondaryAction={{label: t('import'), onPress: () => navigation.navigate('Import')}}
    />
  );
}
