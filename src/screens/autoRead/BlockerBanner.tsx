import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import type {ReadBlocker} from '../../features/autoRead/localNetwork';
import {usePlatform} from '../../platform/PlatformContext';

export function BlockerBanner({blocker}: {blocker: ReadBlocker}): ReactElement {
  const {t} = useTranslation('autoRead');
  const {links} = usePlatform();
  const isDenied = blocker === 'access_denied';
  return (
    <Banner
      tone="low"
      icon={isDenied ? 'lock-outline' : 'wifi-off'}
      title={t(`blocker.${blocker}.title`)}
      message={t(`blocker.${blocker}.message`)}
      actions={isDenied ? [{label: t('openSettings'), onPress: () => links.openAppSettings()}] : []}
    />
  );
}
