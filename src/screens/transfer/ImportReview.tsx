import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components/FormScreen';
import {selectImportPreview} from '../../features/transfer/importSelectors';
import {saveImport} from '../../features/transfer/importThunks';
import type {PlannedPrinter} from '../../features/transfer/planImport';
import type {Table} from '../../features/transfer/readTable';
import {useAction} from '../../hooks/useAction';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {FileCard} from './components/FileCard';
import {ImportBlockerBanner} from './components/ImportBlockerBanner';
import {ReviewFooter} from './components/ReviewFooter';
import {ReviewSections} from './components/ReviewSections';
import {ImportProgress, type StartedImport} from './ImportProgress';
import {useImportBlocker} from './useImportBlocker';
import {useTableLayout} from './useTableLayout';

interface ImportReviewProps {
  fileName: string;
  table: Table;
  isPicking: boolean;
  onPickFile(): void;
}

export function ImportReview({table, ...fileProps}: ImportReviewProps): ReactElement {
  const {t} = useTranslation('transfer');
  const dispatch = useAppDispatch();
  const {runAction} = useAction();
  const layout = useTableLayout(table);
  const preview = useAppSelector(state => selectImportPreview(state, layout.parsed));
  const blocker = useImportBlocker(preview, layout.parsed.currencyMark);
  const [started, setStarted] = useState<StartedImport | null>(null);

  function startImport(additions: PlannedPrinter[]): Promise<boolean> {
    return runAction(async () => {
      const summary = {additions, errorCount: preview.errors.length};
      setStarted({...summary, marker: null});
      try {
        setStarted({...summary, marker: await dispatch(saveImport(additions))});
      } catch (error) {
        setStarted(null);
        throw error;
      }
    });
  }

  if (started) {
    return (
      <ImportProgress
        {...started}
        fileName={fileProps.fileName}
        onReview={() => setStarted(null)}
      />
    );
  }
  return (
    <FormScreen
      title={t('import.title')}
      subtitle={t('review.subtitle')}
      footer={
        <ReviewFooter
          additions={preview.additions}
          blocker={blocker}
          isMappingComplete={layout.isMappingComplete}
          onImport={startImport}
        />
      }>
      <FileCard {...fileProps} layout={layout} />
      {blocker && (
        <ImportBlockerBanner
          blocker={blocker}
          onDropCosts={() => layout.setColumn('unitCost', null)}
        />
      )}
      <ReviewSections layout={layout} preview={preview} />
    </FormScreen>
  );
}
