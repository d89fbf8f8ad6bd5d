import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/Screen';
import {selectHasWorkspace} from '../../features/workspace/workspaceSelectors';
import {useLegalLinks} from '../../hooks/useLegalLinks';
import {useAppSelector} from '../../hooks/useStore';
import {AlertSettings} from '../alerts/AlertSettings';
import {PlanSettings} from '../plan/PlanSettings';
import {AccountSettings} from './components/AccountSettings';
import {PhoneSettings} from './components/PhoneSettings';
import {WorkspaceSettings} from './components/WorkspaceSettings';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {openPrivacy, openTerms} = useLegalLinks();
  const email = useAppSelector(state => state.session.current?.email);
  const hasWorkspace = useAppSelector(selectHasWorkspace);
  return (
    <ScrollScreen title={t('common:tabs.Settings')} subtitle={email}>
      {hasWorkspace && (
        <>
          <PlanSettings />
          <WorkspaceSettings />
          <AlertSettings />
        </>
      )}
      <PhoneSettings />
      <ListGroup label={t('groups.about')}>
        <ListRow icon="shield-lock-outline" title={t('privacy')} onPress={openPrivacy} />
        <ListRow icon="text-box-outline" title={t('terms')} onPress={openTerms} />
      </ListGroup>
      <AccountSettings />
    </ScrollScreen>
  );
}
