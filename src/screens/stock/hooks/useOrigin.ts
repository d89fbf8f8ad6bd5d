import {useTranslation} from 'react-i18next';
import {selectUserId, selectUserName} from '../../../features/workspace/workspaceSelectors';
import {useAppSelector} from '../../../hooks/useStore';
import {formatShortDate} from '../../../utils/dates';

/** When and by whom an order or a movement was made: "Jan 8 by you". */
export function useOrigin({at, user_id}: {at: string; user_id: string | null}): string {
  const {t} = useTranslation('stock');
  const isSelf = useAppSelector(selectUserId) === user_id;
  const name = useAppSelector(state => selectUserName(state, user_id));
  return t(isSelf ? 'origin.self' : 'origin.other', {date: formatShortDate(at, Date.now()), name});
}
