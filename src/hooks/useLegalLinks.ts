import {useTranslation} from 'react-i18next';
import {useToast} from '../components/Toast';
import {usePlatform} from '../platform/PlatformContext';

export interface LegalLinks {
  openPrivacy(): Promise<void>;
  openTerms(): Promise<void>;
  openAccountDeletion(): Promise<void>;
}

/** Opens the server's legal pages in the phone's browser. */
export function useLegalLinks(): LegalLinks {
  const {t} = useTranslation();
  const {links, serverUrl} = usePlatform();
  const showToast = useToast();

  function openPage(pageName: string): Promise<void> {
    const url = `${serverUrl}/legal/${pageName}.html`;
    return links
      .openUrl(url)
      .catch(() => showToast({message: t('linkFailed', {url}), tone: 'out'}));
  }

  return {
    openPrivacy: () => openPage('privacy'),
    openTerms: () => openPage('terms'),
    openAccountDeletion: () => openPage('delete-account'),
  };
}
