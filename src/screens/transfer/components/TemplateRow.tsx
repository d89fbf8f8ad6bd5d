import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {shareTemplateCsv} from '../../../features/transfer/exportThunks';
import {useDispatchWithToast} from '../../../hooks/useDispatchWithToast';

export function TemplateRow(): ReactElement {
  const {t} = useTranslation('transfer');
  const dispatchWithToast = useDispatchWithToast();
  return (
    <ListRow
      icon="file-table-outline"
      title={t('template.title')}
      subtitle={t('template.hint')}
      trailing={<Icon name="tray-arrow-up" />}
      hasChevron={false}
      onPress={() => dispatchWithToast(shareTemplateCsv())}
    />
  );
}
