import type {OrderLineInput} from '../../services/api/types';
import type {AppThunk, RootState} from '../../store';
import {MAX_ARRAY_LENGTH, type Edit} from '../../sync/mutations';
import {createTimestamp} from '../../sync/state/clockSlice';
import {splitIntoChunks} from '../../utils/collections';
import {createId} from '../../utils/ids';
import {buildCartridgeEdits} from '../cartridges/cartridgeThunks';
import type {OrderReference} from '../stock/openOrders';
import {MAX_QUANTITY, type Part} from '../stock/parts';
import {selectPartOrEmpty} from '../stock/partSelectors';
import {selectPurchase} from './reorderSelectors';

interface OrderRequest {
  part: Part;
  quantity: number;
}

/** With spares in stock it is unknown which cartridges the new units are for, so none is ticked. */
function getCartridgeIdsToTick({part, quantity}: OrderRequest): string[] {
  if (part.spareCount > 0) {
    return [];
  }
  return part.lowCartridges
    .filter(({ordered}) => !ordered)
    .slice(0, Math.min(quantity, part.toBuyCount))
    .map(({id}) => id);
}

function saveOrders(requests: OrderRequest[]): AppThunk<Promise<OrderReference[]>> {
  return async (_dispatch, getState, {sync}) => {
    const state = getState();
    const at = createTimestamp(state);
    const tickedIds: string[] = [];
    const lines: OrderLineInput[] = [];
    for (const request of requests) {
      const cartridgeIds = getCartridgeIdsToTick(request);
      const quantity = Math.min(request.quantity - cartridgeIds.length, MAX_QUANTITY);
      tickedIds.push(...cartridgeIds);
      if (quantity > 0) {
        lines.push({id: createId(), part_number: request.part.partNumber, quantity, at});
      }
    }
    await sync.saveEdits([
      ...tickedIds.flatMap(id => buildCartridgeEdits(state, id, {ordered: true})),
      ...splitIntoChunks(lines, MAX_ARRAY_LENGTH).map((body): Edit => ({
        type: 'addOrderLines',
        body,
      })),
    ]);
    return [
      ...tickedIds.map((id): OrderReference => ({kind: 'tick', id})),
      ...lines.map(({id}): OrderReference => ({kind: 'line', id})),
    ];
  };
}

/** Resolves to the new orders, which `cancelOrders` takes. */
export function orderPart(
  partNumber: string,
  quantity: number,
): AppThunk<Promise<OrderReference[]>> {
  return (dispatch, getState) =>
    dispatch(saveOrders([{part: selectPartOrEmpty(getState(), partNumber), quantity}]));
}

/** Orders everything that is to buy. Resolves to the new orders, which `cancelOrders` takes. */
export function markAllOrdered(): AppThunk<Promise<OrderReference[]>> {
  return (dispatch, getState) => {
    const {parts} = selectPurchase(getState());
    return dispatch(saveOrders(parts.map(part => ({part, quantity: part.toBuyCount}))));
  };
}

function buildCancelEdits(state: RootState, {kind, id}: OrderReference): Edit[] {
  return kind === 'tick'
    ? buildCartridgeEdits(state, id, {ordered: false})
    : [{type: 'deleteOrderLine', recordId: id}];
}

/** Units that were already received stay in stock. */
export function cancelOrders(orders: OrderReference[]): AppThunk {
  return (_dispatch, getState, {sync}) =>
    sync.saveEdits(orders.flatMap(order => buildCancelEdits(getState(), order)));
}
