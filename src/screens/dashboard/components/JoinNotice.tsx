import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {joinNoticeDismissed} from '../../../sync/state/sessionSlice';

/** Tells a user who has just joined by invitation whose workspace this is. */
export function JoinNotice(): ReactElement | null {
  const {t} = useTranslation('dashboard', {keyPrefix: 'joined'});
  const dispatch = useAppDispatch();
  const email = useAppSelector(state => state.session.current?.joined_owner_email);
  if (!email) {
    return null;
  }
  return (
    <Banner
      icon="account-group-outline"
      title={t('title')}
      message={t('message', {email})}
      onDismiss={() => dispatch(joinNoticeDismissed())}
    />
  );
}
