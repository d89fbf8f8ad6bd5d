import {Fragment, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ListGroup} from '../../../components/ListGroup';

const FIRST_PAGE_SIZE = 12;
const PAGE_SIZE = 50;

interface PagedListProps<Item> {
  items: Item[];
  initialCount?: number;
  renderItem(item: Item): ReactElement;
}

/** A card of rows that grows on request, since a file can yield thousands. */
export function PagedList<Item>({
  items,
  initialCount = FIRST_PAGE_SIZE,
  renderItem,
}: PagedListProps<Item>): ReactElement | null {
  const {t} = useTranslation('transfer');
  const [visibleCount, setVisibleCount] = useState(initialCount);
  if (items.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {items.length > visibleCount && (
        <Button
          label={t('review.showMore', {count: items.length - visibleCount})}
          variant="text"
          size="compact"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
