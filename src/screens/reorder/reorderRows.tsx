import {Banner} from '../../components/Banner';
import {buildBlockRow, buildSectionRows, type Row} from '../../components/RowList';
import type {LowSoonItem} from '../../features/forecast/forecastSelectors';
import type {Purchase, ReorderGroup} from '../../features/reorder/reorderSelectors';
import {isBelowMinimum, type Part} from '../../features/stock/parts';
import {i18n} from '../../i18n/i18n';
import {joinTexts} from '../../utils/joinTexts';
import type {MoneyFormatter} from '../../utils/money';
import {buildPartRows} from '../stock/components/PartRow';
import type {PartSheetRequest} from '../stock/components/PartSheet';
import {LowSoonRow} from './components/LowSoonRow';
import {PartCard} from './components/PartCard';
import {PurchaseCard} from './components/PurchaseCard';
import {ReorderRow} from './components/ReorderRow';

interface RowProps {
  formatMoney: MoneyFormatter;
  onOpenSheet(request: PartSheetRequest): void;
}

/** The low cartridges of each printer, then the parts whose need or order no cartridge shows. */
export function buildPrinterViewRows(
  groups: ReorderGroup[],
  parts: Part[],
  rowProps: RowProps,
): Row[] {
  const otherOrderedParts = parts.filter(
    part => part.onOrderCount > 0 && part.lowCartridges.length === 0 && !isBelowMinimum(part),
  );
  return [
    ...groups.flatMap(({printer, items}) =>
      buildSectionRows({
        key: printer.id,
        label: joinTexts([printer.name, printer.location]),
        items,
        getKey: ({cartridge}) => cartridge.id,
        renderItem: item => <ReorderRow {...item} {...rowProps} />,
      }),
    ),
    ...buildPartRows(
      'belowMinimum',
      i18n.t('reorder:sections.belowMinimum'),
      parts.filter(isBelowMinimum),
    ),
    ...buildPartRows('onOrder', i18n.t('reorder:sections.onOrder'), otherOrderedParts),
  ];
}

export function buildPartViewRows(purchase: Purchase, parts: Part[], rowProps: RowProps): Row[] {
  const settledParts = parts.filter(({toBuyCount}) => toBuyCount === 0);
  const buildCardRows = (key: 'toBuy' | 'onOrder' | 'covered', items: Part[]): Row[] =>
    buildSectionRows({
      key,
      label: i18n.t(`reorder:sections.${key}`),
      items,
      hasOwnCards: true,
      getKey: part => part.key,
      renderItem: part => <PartCard part={part} {...rowProps} />,
    });

  return [
    buildBlockRow(
      'purchase',
      purchase.unitCount > 0 ? (
        <PurchaseCard purchase={purchase} formatMoney={rowProps.formatMoney} />
      ) : (
        <Banner
          tone="ok"
          title={i18n.t('reorder:purchase.coveredTitle')}
          message={i18n.t('reorder:purchase.covered')}
        />
      ),
    ),
    ...buildCardRows('toBuy', purchase.parts),
    ...buildCardRows(
      'onOrder',
      settledParts.filter(({onOrderCount}) => onOrderCount > 0),
    ),
    ...buildCardRows(
      'covered',
      settledParts.filter(part => part.onOrderCount === 0 && part.lowCartridges.length > 0),
    ),
  ];
}

export function buildLowSoonRows(items: LowSoonItem[]): Row[] {
  return buildSectionRows({
    key: 'lowSoon',
    label: i18n.t('reorder:sections.lowSoon'),
    items,
    getKey: ({cartridge}) => cartridge.id,
    renderItem: item => <LowSoonRow {...item} />,
  });
}
