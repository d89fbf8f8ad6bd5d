import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import type {StatusFilter} from '../../../features/printers/printerSelectors';

interface NoMatchesProps {
  filter: StatusFilter;
  query: string;
  onReset(): void;
}

export function NoMatches({filter, query, onReset}: NoMatchesProps): ReactElement {
  const {t} = useTranslation('dashboard', {keyPrefix: 'noResults'});
  const action = {label: t('reset'), onPress: onReset};
  if (filter !== 'all' && query.trim() === '') {
    return (
      <EmptyState
        illustration="stocked"
        title={t(filter)}
        message={t('filterMessage')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      illustration="search"
      title={t('search')}
      message={t('searchMessage', {query: query.trim()})}
      action={action}
    />
  );
}
