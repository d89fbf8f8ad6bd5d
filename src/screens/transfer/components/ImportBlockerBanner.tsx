import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {selectIsOwner} from '../../../features/workspace/workspaceSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useStore';
import type {ImportBlocker} from '../useImportBlocker';

interface ImportBlockerBannerProps {
  blocker: ImportBlocker;
  onDropCosts(): void;
}

export function ImportBlockerBanner({
  blocker,
  onDropCosts,
}: ImportBlockerBannerProps): ReactElement {
  const {t} = useTranslation('transfer');
  const navigation = useAppNavigation();
  const isOwner = useAppSelector(selectIsOwner);
  switch (blocker.kind) {
    case 'size':
      return (
        <Banner tone="out" title={t('limits.sizeTitle')} message={t(`limits.${blocker.limit}`)} />
      );
    case 'plan':
      return (
        <Banner
          icon="crown-outline"
          title={t('limits.planTitle')}
          message={t('limits.plan', {printers: t('printers', {count: blocker.printerCount})})}
        />
      );
    case 'currency': {
      const changeCurrency = {
        label: t('limits.changeCurrency'),
        onPress: () => navigation.navigate('Currency'),
      };
      return (
        <Banner
          tone="low"
          title={t('limits.currencyTitle', {currencyMark: blocker.currencyMark})}
          message={t('limits.currency', {currency: blocker.currency})}
          actions={[
            ...(isOwner ? [changeCurrency] : []),
            {label: t('limits.dropCosts'), onPress: onDropCosts},
          ]}
        />
      );
    }
  }
}
