import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {FilterChips} from '../../../components/FilterChips';
import {Text} from '../../../components/Text';
import type {ImportPreview} from '../../../features/transfer/importSelectors';
import type {TableLayout} from '../useTableLayout';
import {ColumnList} from './ColumnList';
import {MessageRow} from './MessageRow';
import {PagedList} from './PagedList';
import {PlannedPrinterRow} from './PlannedPrinterRow';

/** In order of precedence: the first that has content opens. */
const SECTIONS = ['errors', 'additions', 'skipped', 'columns'] as const;

type Section = (typeof SECTIONS)[number];

interface ReviewSectionsProps {
  layout: TableLayout;
  preview: ImportPreview;
}

export function ReviewSections({layout, preview}: ReviewSectionsProps): ReactElement {
  const {t} = useTranslation('transfer');
  const {isMappingComplete, parsed} = layout;
  const [chosenSection, setChosenSection] = useState<Section | null>(
    isMappingComplete ? null : 'columns',
  );
  const sections = SECTIONS.filter(
    name => name === 'columns' || (isMappingComplete && preview[name].length > 0),
  );
  const section = sections.find(name => name === chosenSection) ?? sections[0];
  const isUpToDate = sections[0] === 'skipped';

  return (
    <>
      {isUpToDate && (
        <Banner tone="ok" title={t('review.upToDateTitle')} message={t('review.upToDate')} />
      )}
      {isMappingComplete ? (
        <FilterChips
          label={t('review.sectionsLabel')}
          options={sections.map(value => ({
            value,
            label: t(`review.sections.${value}`, {
              count: value === 'columns' ? 0 : preview[value].length,
            }),
          }))}
          value={section}
          onChange={setChosenSection}
        />
      ) : (
        <Banner tone="low" title={t('columns.incompleteTitle')} message={t('columns.incomplete')} />
      )}
      {section === 'errors' && (
        <>
          <Text variant="secondary">{t('review.errorsHint')}</Text>
          <PagedList
            items={preview.errors}
            renderItem={error => <MessageRow {...error} isError />}
          />
        </>
      )}
      {section === 'additions' && (
        <>
          <PagedList
            items={parsed.notices}
            initialCount={3}
            renderItem={notice => <MessageRow {...notice} />}
          />
          <PagedList
            items={preview.additions}
            renderItem={printer => <PlannedPrinterRow printer={printer} />}
          />
        </>
      )}
      {section === 'skipped' && (
        <>
          <Text variant="secondary">{t('review.skippedHint')}</Text>
          <PagedList
            items={preview.skipped}
            renderItem={printer => <PlannedPrinterRow printer={printer} isSkipped />}
          />
        </>
      )}
      {section === 'columns' && <ColumnList layout={layout} />}
    </>
  );
}
