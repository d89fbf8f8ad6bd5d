import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {selectCurrency, selectIsOwner} from '../../../features/workspace/workspaceSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useStore';
import {useTeamSummary} from '../../team/useTeamSummary';

export function WorkspaceSettings(): ReactElement {
  const {t} = useTranslation(['settings', 'team']);
  const navigation = useAppNavigation();
  const teamSummary = useTeamSummary();
  const isOwner = useAppSelector(selectIsOwner);
  const currency = useAppSelector(selectCurrency);
  return (
    <ListGroup label={t('groups.workspace')}>
      <ListRow
        icon="account-multiple-outline"
        title={t('team:title')}
        subtitle={teamSummary}
        onPress={() => navigation.navigate('Team')}
      />
      {isOwner && (
        <ListRow
          icon="cash-multiple"
          title={t('currency.title')}
          value={currency}
          onPress={() => navigation.navigate('Currency')}
        />
      )}
      <ListRow
        icon="file-table-outline"
        title={t('transfer')}
        subtitle={t('transferHint')}
        onPress={() => navigation.navigate('ImportExport')}
      />
    </ListGroup>
  );
}
