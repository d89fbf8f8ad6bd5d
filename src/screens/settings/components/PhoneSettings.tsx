import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FilterChips} from '../../../components/FilterChips';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {useToast} from '../../../components/Toast';
import {preferencesChanged} from '../../../features/preferences/preferencesSlice';
import {syncNow} from '../../../features/session/sessionThunks';
import {selectPendingCount} from '../../../features/workspace/workspaceSelectors';
import {useNow} from '../../../hooks/useNow';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import type {Appearance} from '../../../theme/ThemeProvider';
import {spacing} from '../../../theme/tokens';
import {formatAge} from '../../../utils/dates';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function PhoneSettings(): ReactElement {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(state => state.preferences.appearance);
  return (
    <ListGroup label={t('groups.phone')}>
      <SyncRow />
      <View style={styles.appearance}>
        <ListRow icon="theme-light-dark" title={t('appearance.title')} />
        <FilterChips
          label={t('appearance.title')}
          options={APPEARANCES.map(value => ({value, label: t(`appearance.${value}`)}))}
          value={appearance}
          onChange={value => dispatch(preferencesChanged({appearance: value}))}
        />
      </View>
    </ListGroup>
  );
}

function SyncRow(): ReactElement {
  const {t} = useTranslation('settings', {keyPrefix: 'sync'});
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const now = useNow();
  const pendingCount = useAppSelector(selectPendingCount);
  const lastSyncedAt = useAppSelector(state => state.clock.lastSyncedAt);
  const [isSyncing, setIsSyncing] = useState(false);
  const pendingText = pendingCount > 0 ? t('pending', {count: pendingCount}) : t('nothingPending');
  const lastSyncText = lastSyncedAt ? t('last', {age: formatAge(lastSyncedAt, now)}) : t('never');

  async function syncAndReport(): Promise<void> {
    setIsSyncing(true);
    const isSynced = await dispatch(syncNow());
    setIsSyncing(false);
    showToast(isSynced ? {message: t('done')} : {message: t('failed'), tone: 'low'});
  }

  return (
    <ListRow
      icon={pendingCount > 0 ? 'cloud-upload-outline' : 'cloud-check-outline'}
      tone={pendingCount > 0 ? 'low' : 'accent'}
      title={t('title')}
      subtitle={`${pendingText}\n${lastSyncText}`}
      hasChevron={false}
      isLoading={isSyncing}
      onPress={syncAndReport}
    />
  );
}

const styles = StyleSheet.create({
  appearance: {paddingBottom: spacing.lg},
});
