import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {STALE_AFTER_DAYS} from '../../../features/forecast/forecast';
import {useAppNavigation} from '../../../hooks/useAppNavigation';

export function StaleLevelsBanner({staleCount}: {staleCount: number}): ReactElement {
  const {t} = useTranslation('reorder');
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="low"
      icon="clock-alert-outline"
      message={t('stale.message', {count: staleCount, days: STALE_AFTER_DAYS})}
      actions={[{label: t('stale.action'), onPress: () => navigation.navigate('StaleLevels')}]}
    />
  );
}
