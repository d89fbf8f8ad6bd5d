import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import type {Printer} from '../../../services/api/types';
import {BlockerBanner} from '../../autoRead/BlockerBanner';
import type {TestState} from '../useConnectionTest';
import {ReadingCard} from './ReadingCard';
import {WaitingCard} from './WaitingCard';

export function TestResult({
  test,
  printer,
}: {
  test: TestState;
  printer?: Printer;
}): ReactElement | null {
  const {t} = useTranslation(['printerSetup', 'autoRead']);
  switch (test.status) {
    case 'idle':
      return null;
    case 'running':
      return <WaitingCard title={t('connection.testing')} subtitle={t('connection.testingHint')} />;
    case 'blocked':
      return <BlockerBanner blocker={test.blocker} />;
    case 'failed':
      return (
        <Banner
          tone="out"
          title={t('autoRead:unreachable')}
          message={t(`autoRead:error.${test.failure}`)}
        />
      );
    case 'passed':
      return <ReadingCard reading={test.reading} printer={printer} />;
  }
}
