import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {FormScreen} from '../../components/FormScreen';
import {Icon} from '../../components/Icon';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SearchBar} from '../../components/SearchBar';
import {selectCurrency} from '../../features/workspace/workspaceSelectors';
import {setCurrency} from '../../features/workspace/workspaceThunks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDispatchWithToast} from '../../hooks/useDispatchWithToast';
import {useAppSelector} from '../../hooks/useStore';
import {compareNames} from '../../utils/collections';

/** The matches by name, `current` first. An unlisted three-letter code matches itself. */
function findCurrencies(names: Record<string, string>, current: string, query: string): string[] {
  const text = query.trim().toUpperCase();
  const codes = Object.keys(names).sort((left, right) => compareNames(names[left], names[right]));
  const matches = [...new Set([current, ...codes])].filter(code =>
    `${code} ${names[code] ?? ''}`.toUpperCase().includes(text),
  );
  return matches.length === 0 && /^[A-Z]{3}$/.test(text) ? [text] : matches;
}

export function CurrencyScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const navigation = useAppNavigation();
  const dispatchWithToast = useDispatchWithToast();
  const current = useAppSelector(selectCurrency);
  const [query, setQuery] = useState('');
  const [savingCode, setSavingCode] = useState<string | null>(null);
  const names: Record<string, string> = t('currencyNames', {returnObjects: true});
  const codes = findCurrencies(names, current, query);

  async function saveCurrency(currency: string): Promise<void> {
    setSavingCode(currency);
    const isSaved = await dispatchWithToast(setCurrency(currency), t('currency.saved', {currency}));
    setSavingCode(null);
    if (isSaved && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <FormScreen title={t('currency.title')} subtitle={t('currency.subtitle')} footer={null}>
      <SearchBar label={t('currency.search')} value={query} onChangeText={setQuery} />
      {codes.length > 0 ? (
        <ListGroup>
          {codes.map(code => (
            <ListRow
              key={code}
              title={names[code] ?? t('currency.byCode')}
              subtitle={code === current ? t('currency.current') : undefined}
              value={code}
              trailing={code === current && <Icon name="check-circle" color="accent" />}
              hasChevron={false}
              isLoading={code === savingCode}
              onPress={() => saveCurrency(code)}
            />
          ))}
        </ListGroup>
      ) : (
        <EmptyState
          illustration="search"
          title={t('currency.noResultsTitle')}
          message={t('currency.noResultsMessage')}
          action={{label: t('common:clearSearch'), onPress: () => setQuery('')}}
        />
      )}
    </FormScreen>
  );
}
