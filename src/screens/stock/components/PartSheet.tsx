import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components/Toast';
import {orderPart} from '../../../features/reorder/orderThunks';
import type {Part} from '../../../features/stock/parts';
import {selectPart} from '../../../features/stock/partSelectors';
import {
  correctSpareCount,
  receiveSpares,
  setPartMinimum,
} from '../../../features/stock/stockThunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useOrderedToast} from '../hooks/useOrderedToast';
import {describePart} from '../describePart';
import {QuantitySheet} from './QuantitySheet';

export interface PartSheetRequest {
  kind: keyof typeof sheets;
  partNumber: string;
}

interface SheetProps {
  part: Part;
  subtitle: string;
  onClose(): void;
}

function OrderSheet({part, ...sheetProps}: SheetProps): ReactElement {
  const {t} = useTranslation('stock');
  const dispatch = useAppDispatch();
  const showOrderedToast = useOrderedToast();
  return (
    <QuantitySheet
      {...sheetProps}
      title={t('order.question')}
      initialValue={part.toBuyCount}
      minimum={1}
      getHint={count => t('order.result', {count: part.onOrderCount + count})}
      getConfirmLabel={count => t('order.confirm', {count})}
      onConfirm={async count =>
        showOrderedToast(await dispatch(orderPart(part.partNumber, count)), count)
      }
    />
  );
}

function ReceiveSheet({part, ...sheetProps}: SheetProps): ReactElement {
  const {t} = useTranslation('stock');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {partNumber, spareCount, onOrderCount} = part;

  function getHint(count: number): string {
    const result = t('receive.result', {spares: spareCount + count});
    const openCount = onOrderCount - count;
    return openCount > 0 ? `${result} · ${t('receive.stillOnOrder', {count: openCount})}` : result;
  }

  return (
    <QuantitySheet
      {...sheetProps}
      title={t(onOrderCount > 0 ? 'receive.question' : 'receive.addQuestion')}
      initialValue={onOrderCount}
      minimum={1}
      getHint={getHint}
      getConfirmLabel={count => t('receive.confirm', {count})}
      onConfirm={async count => {
        await dispatch(receiveSpares(partNumber, count));
        showToast({message: t('receive.done', {count, partNumber})});
      }}
    />
  );
}

function CorrectSheet({part, ...sheetProps}: SheetProps): ReactElement {
  const {t} = useTranslation('stock');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return (
    <QuantitySheet
      {...sheetProps}
      title={t('correct.question')}
      initialValue={part.spareCount}
      minimum={0}
      getHint={() => t('correct.hint', {count: part.spareCount})}
      getConfirmLabel={count => t('correct.confirm', {count})}
      onConfirm={async count => {
        await dispatch(correctSpareCount(part.partNumber, count));
        showToast({message: t('correct.done', {count})});
      }}
    />
  );
}

function MinimumSheet({part, ...sheetProps}: SheetProps): ReactElement {
  const {t} = useTranslation('stock');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return (
    <QuantitySheet
      {...sheetProps}
      title={t('minimum.question')}
      initialValue={part.minimum}
      minimum={0}
      getHint={() => t('minimum.hint')}
      getConfirmLabel={count =>
        count > 0 ? t('minimum.confirm', {count}) : t('minimum.confirmNone')
      }
      onConfirm={async count => {
        await dispatch(setPartMinimum(part.partNumber, count));
        showToast({message: t('minimum.done')});
      }}
    />
  );
}

const sheets = {
  order: OrderSheet,
  receive: ReceiveSheet,
  correct: CorrectSheet,
  minimum: MinimumSheet,
};

/** Mount it in the screen: a list row can unmount while its sheet is open. */
export function PartSheet({
  kind,
  partNumber,
  onClose,
}: PartSheetRequest & {onClose(): void}): ReactElement | null {
  const part = useAppSelector(state => selectPart(state, partNumber));
  const Sheet = sheets[kind];
  return part ? (
    <Sheet part={part} subtitle={`${partNumber} · ${describePart(part)}`} onClose={onClose} />
  ) : null;
}
