import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/FormScreen';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {TextField} from '../../components/TextField';
import {deleteAccount} from '../../features/team/memberThunks';
import {selectIsOffline, selectIsOwner} from '../../features/workspace/workspaceSelectors';
import {deleteWorkspace} from '../../features/workspace/workspaceThunks';
import {useAction} from '../../hooks/useAction';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useLegalLinks} from '../../hooks/useLegalLinks';
import {useAppSelector} from '../../hooks/useStore';

const CONFIRMATION_WORD = 'DELETE';

/** The owner deletes the workspace here, and a member deletes their own account. */
export function DeleteDataScreen(): ReactElement {
  const {t} = useTranslation('settings', {keyPrefix: 'deletion'});
  const navigation = useAppNavigation();
  const {openAccountDeletion} = useLegalLinks();
  const isOwner = useAppSelector(selectIsOwner);
  const isOffline = useAppSelector(selectIsOffline);
  const [confirmation, setConfirmation] = useState('');
  const {runAction, isRunning: isDeleting} = useAction();
  const scope = isOwner ? 'workspace' : 'account';

  return (
    <FormScreen
      title={t(`${scope}.title`)}
      subtitle={t('warning')}
      footer={
        <Button
          variant="destructive"
          label={t(`${scope}.title`)}
          isDisabled={confirmation.trim() !== CONFIRMATION_WORD}
          isLoading={isDeleting}
          onPress={() => runAction(isOwner ? deleteWorkspace() : deleteAccount())}
        />
      }>
      <ListGroup>
        <ListRow
          icon="printer-outline"
          tone={isOwner ? 'out' : 'accent'}
          title={t(`${scope}.records`)}
          subtitle={t(`${scope}.recordsDetail`)}
        />
        <ListRow
          icon="account-off-outline"
          tone="out"
          title={t(`${scope}.people`)}
          subtitle={t(`${scope}.peopleDetail`)}
        />
        {isOwner && (
          <ListRow
            icon="credit-card-outline"
            tone="low"
            title={t('subscription')}
            subtitle={t('subscriptionDetail')}
          />
        )}
      </ListGroup>
      <TextField
        label={t('confirmationLabel')}
        hint={isOffline ? t('offline') : undefined}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ListGroup>
        {isOwner && (
          <ListRow
            icon="tray-arrow-up"
            title={t('exportFirst')}
            onPress={() => navigation.navigate('ImportExport')}
          />
        )}
        <ListRow icon="information-outline" title={t('learnMore')} onPress={openAccountDeletion} />
      </ListGroup>
    </FormScreen>
  );
}
