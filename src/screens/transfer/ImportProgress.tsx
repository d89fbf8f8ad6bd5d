import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FormScreen} from '../../components/FormScreen';
import type {IconName} from '../../components/Icon';
import type {IllustrationName} from '../../components/Illustration';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';
import {
  selectImportStatus,
  type ImportMarker,
  type ImportStatus,
} from '../../features/transfer/importSelectors';
import type {PlannedPrinter} from '../../features/transfer/planImport';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import type {Tone} from '../../theme/themes';
import {spacing} from '../../theme/tokens';
import {describeAdditions} from './describeCounts';

export interface StartedImport {
  additions: PlannedPrinter[];
  errorCount: number;
  marker: ImportMarker | null;
}

interface ImportProgressProps extends StartedImport {
  fileName: string;
  onReview(): void;
}

const STEP_STYLES = {
  checked: {icon: 'check', tone: 'ok'},
  saving: {icon: 'cellphone-arrow-down', tone: 'accent'},
  saved: {icon: 'check', tone: 'ok'},
  sync: {icon: 'cloud-upload-outline', tone: 'neutral'},
  syncing: {icon: 'cloud-upload-outline', tone: 'accent'},
  synced: {icon: 'check', tone: 'ok'},
  waiting: {icon: 'cloud-off-outline', tone: 'low'},
  refused: {icon: 'alert-circle-outline', tone: 'out'},
} satisfies Record<string, {icon: IconName; tone: Tone}>;

type Step = keyof typeof STEP_STYLES;

const STAGES: Record<ImportStatus, {illustration: IllustrationName; steps: Step[]}> = {
  saving: {illustration: 'file', steps: ['checked', 'saving', 'sync']},
  syncing: {illustration: 'file', steps: ['checked', 'saved', 'syncing']},
  offline: {illustration: 'printer', steps: ['checked', 'saved', 'waiting']},
  synced: {illustration: 'stocked', steps: ['checked', 'saved', 'synced']},
  rejected: {illustration: 'error', steps: ['checked', 'refused']},
};

export function ImportProgress({
  additions,
  errorCount,
  marker,
  fileName,
  onReview,
}: ImportProgressProps): ReactElement {
  const {t} = useTranslation('transfer');
  const navigation = useAppNavigation();
  const status = useAppSelector(state => selectImportStatus(state, marker));
  const {illustration, steps} = STAGES[status];
  const isRejected = status === 'rejected';
  const title = t(`progress.titles.${status}`);
  useAnnouncement(title);

  return (
    <FormScreen
      title={t('import.title')}
      subtitle={fileName}
      footer={
        isRejected ? (
          <Button label={t('progress.backToFile')} onPress={onReview} />
        ) : (
          <Button
            label={t('progress.showPrinters')}
            isDisabled={status === 'saving'}
            onPress={() => navigation.popTo('Tabs', {screen: 'Dashboard'})}
          />
        )
      }>
      <View style={styles.summary}>
        <EmptyState
          illustration={illustration}
          title={title}
          message={isRejected ? t('progress.rejected') : describeAdditions(additions)}
        />
      </View>
      {!isRejected && (
        <ProgressBar
          label={t('progress.label')}
          value={steps.filter(step => STEP_STYLES[step].tone === 'ok').length}
          total={steps.length}
        />
      )}
      <ListGroup>
        {steps.map(step => (
          <ListRow
            key={step}
            {...STEP_STYLES[step]}
            title={t(`progress.${step}`)}
            subtitle={step === 'waiting' ? t('progress.waitingHint') : undefined}
            isLoading={step === 'saving' || step === 'syncing'}
          />
        ))}
      </ListGroup>
      {errorCount > 0 && marker && !isRejected && (
        <Banner
          tone="low"
          message={t('progress.leftOut', {count: errorCount})}
          actions={[{label: t('progress.backToFile'), onPress: onReview}]}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({summary: {flexGrow: 1, marginVertical: -spacing.lg}});
