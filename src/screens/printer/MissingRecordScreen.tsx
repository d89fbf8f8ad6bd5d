import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/Screen';
import {selectHasWorkspace} from '../../features/workspace/workspaceSelectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import {WorkspacePending} from '../startup/WorkspacePending';

interface MissingRecordScreenProps {
  title: string;
  kind: 'printer' | 'cartridge';
}

/** Shown when a route names a record that has been deleted or has not been pulled yet. */
export function MissingRecordScreen({title, kind}: MissingRecordScreenProps): ReactElement {
  const {t} = useTranslation('printer', {keyPrefix: 'missing'});
  const navigation = useAppNavigation();
  const hasWorkspace = useAppSelector(selectHasWorkspace);
  return (
    <ScrollScreen title={title}>
      {hasWorkspace ? (
        <EmptyState
          illustration="search"
          title={t(kind)}
          message={t('message')}
          action={{label: t('back'), onPress: navigation.goBack}}
        />
      ) : (
        <WorkspacePending />
      )}
    </ScrollScreen>
  );
}
