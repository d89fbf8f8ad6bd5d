import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/Icon';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/Screen';
import {selectCartridges} from '../../features/cartridges/cartridgeSelectors';
import {shareInventoryCsv} from '../../features/transfer/exportThunks';
import {selectHasWorkspace, selectPrinterCount} from '../../features/workspace/workspaceSelectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDispatchWithToast} from '../../hooks/useDispatchWithToast';
import {useAppSelector} from '../../hooks/useStore';
import {WorkspacePending} from '../startup/WorkspacePending';
import {TemplateRow} from './components/TemplateRow';
import {describeCounts} from './describeCounts';
import {ExportSheet} from './ExportSheet';

export function ImportExportScreen(): ReactElement {
  const {t} = useTranslation('transfer');
  const navigation = useAppNavigation();
  const dispatchWithToast = useDispatchWithToast();
  const hasWorkspace = useAppSelector(selectHasWorkspace);
  const printerCount = useAppSelector(selectPrinterCount);
  const cartridgeCount = useAppSelector(state => selectCartridges(state).length);
  const [isExporting, setIsExporting] = useState(false);

  return (
    <ScrollScreen title={t('title')} subtitle={t('subtitle')}>
      {hasWorkspace ? (
        <>
          <ListGroup label={t('import.label')}>
            <ListRow
              icon="file-upload-outline"
              title={t('import.title')}
              subtitle={t('import.hint')}
              onPress={() => navigation.navigate('Import')}
            />
            <TemplateRow />
          </ListGroup>
          <ListGroup label={t('export.label')} footer={t('export.footer')}>
            <ListRow
              icon="printer-outline"
              title={t('export.inventory')}
              subtitle={
                printerCount > 0
                  ? describeCounts(printerCount, cartridgeCount)
                  : t('export.noPrinters')
              }
              trailing={<Icon name="tray-arrow-up" />}
              hasChevron={false}
              isDisabled={printerCount === 0}
              onPress={() => dispatchWithToast(shareInventoryCsv())}
            />
            <ListRow
              icon="swap-horizontal"
              title={t('export.replacements')}
              subtitle={t('export.replacementsHint')}
              onPress={() => setIsExporting(true)}
            />
          </ListGroup>
        </>
      ) : (
        <WorkspacePending />
      )}
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
    </ScrollScreen>
  );
}
