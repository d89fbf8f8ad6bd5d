import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {joinTexts} from '../../../utils/joinTexts';
import type {TableLayout} from '../useTableLayout';

interface FileCardProps {
  fileName: string;
  layout: TableLayout;
  isPicking: boolean;
  onPickFile(): void;
}

export function FileCard({fileName, layout, isPicking, onPickFile}: FileCardProps): ReactElement {
  const {t} = useTranslation('transfer');
  const usedCount = Object.values(layout.mapping).filter(({length}) => length === 1).length;
  return (
    <ListGroup>
      <ListRow
        icon={layout.isMappingComplete ? 'file-check-outline' : 'file-question-outline'}
        tone={layout.isMappingComplete ? 'ok' : 'low'}
        title={fileName}
        subtitle={joinTexts([
          t('review.rows', {count: layout.table.rows.length}),
          t('review.columnCount', {usedCount, count: layout.table.header.cells.length}),
        ])}
        trailing={
          <Button
            label={t('review.change')}
            accessibilityLabel={t('review.changeFile')}
            variant="text"
            size="compact"
            isLoading={isPicking}
            onPress={onPickFile}
          />
        }
      />
    </ListGroup>
  );
}
