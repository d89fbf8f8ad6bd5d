import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {ListGroup} from '../../components/ListGroup';
import {ScrollScreen} from '../../components/Screen';
import {pickTable, type PickedTable} from '../../features/transfer/importThunks';
import {selectHasWorkspace} from '../../features/workspace/workspaceSelectors';
import {useAction} from '../../hooks/useAction';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {WorkspacePending} from '../startup/WorkspacePending';
import {DropZone} from './components/DropZone';
import {FormatCard} from './components/FormatCard';
import {TemplateRow} from './components/TemplateRow';
import {ImportReview} from './ImportReview';

export function ImportScreen(): ReactElement {
  const {t} = useTranslation('transfer');
  const dispatch = useAppDispatch();
  const hasWorkspace = useAppSelector(selectHasWorkspace);
  const {runAction, isRunning} = useAction();
  const [file, setFile] = useState<PickedTable | null>(null);
  const [pickCount, setPickCount] = useState(0);

  function pickFile(): Promise<boolean> {
    return runAction(async () => {
      const picked = await dispatch(pickTable());
      if (picked) {
        setFile(picked);
        setPickCount(pickCount + 1);
      }
    });
  }

  if (file?.table) {
    return (
      <ImportReview
        key={pickCount}
        fileName={file.fileName}
        table={file.table}
        isPicking={isRunning}
        onPickFile={pickFile}
      />
    );
  }
  return (
    <ScrollScreen title={t('import.title')} subtitle={t('import.subtitle')}>
      {file && (
        <Banner
          tone="out"
          title={t('import.failed', {fileName: file.fileName})}
          message={
            file.error.row === null
              ? file.error.message
              : `${t('review.row', {row: file.error.row})}: ${file.error.message}`
          }
        />
      )}
      {hasWorkspace ? (
        <>
          <DropZone
            label={t(file ? 'import.chooseAnother' : 'import.choose')}
            isLoading={isRunning}
            onPress={pickFile}
          />
          <FormatCard />
          <ListGroup>
            <TemplateRow />
          </ListGroup>
        </>
      ) : (
        <WorkspacePending />
      )}
    </ScrollScreen>
  );
}
