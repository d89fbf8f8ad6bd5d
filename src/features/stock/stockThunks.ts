import type {StockMovementInput} from '../../services/api/types';
import type {AppThunk, RootState} from '../../store';
import {MAX_ARRAY_LENGTH, type Edit} from '../../sync/mutations';
import {createTimestamp} from '../../sync/state/clockSlice';
import {splitIntoChunks} from '../../utils/collections';
import {createId} from '../../utils/ids';
import {buildCartridgeEdits} from '../cartridges/cartridgeThunks';
import type {OpenOrder} from './openOrders';
import {getPartMinimumId} from './partKey';
import type {Part} from './parts';
import {selectPartOrEmpty} from './partSelectors';

/** The timestamp follows the part's last movement, so the ledger folds the new one last. */
function buildMovement(
  state: RootState,
  part: Part,
  fields: Omit<StockMovementInput, 'id' | 'part_number' | 'at'>,
): StockMovementInput {
  const at = createTimestamp(state, part.ledger.at(-1)?.movement.at);
  return {...fields, id: createId(), part_number: part.partNumber, at};
}

/** The first `quantity` units of `orders`. */
function takeUnits(orders: OpenOrder[], quantity: number): OpenOrder[] {
  const takenOrders: OpenOrder[] = [];
  let remainingCount = quantity;
  for (const order of orders) {
    if (remainingCount > 0) {
      takenOrders.push({...order, quantity: Math.min(order.quantity, remainingCount)});
    }
    remainingCount -= order.quantity;
  }
  return takenOrders;
}

/** Adds `quantity` spares and closes as many units of the part's orders, oldest first. */
export function receiveSpares(partNumber: string, quantity: number): AppThunk {
  return (_dispatch, getState, {sync}) => {
    const state = getState();
    const part = selectPartOrEmpty(state, partNumber);
    const movements = [buildMovement(state, part, {reason: 'received', quantity})];
    const tickEdits: Edit[] = [];
    for (const order of takeUnits(part.orders, quantity)) {
      if (order.kind === 'tick') {
        tickEdits.push(...buildCartridgeEdits(state, order.id, {ordered: false}));
      } else {
        // A movement names one line, so each line gets a movement that changes no count.
        const closure = {order_line_id: order.id, closed_quantity: order.quantity};
        movements.push(buildMovement(state, part, {reason: 'received', quantity: 0, ...closure}));
      }
    }
    return sync.saveEdits([
      ...splitIntoChunks(movements, MAX_ARRAY_LENGTH).map((body): Edit => ({
        type: 'addStockMovements',
        body,
      })),
      ...tickEdits,
    ]);
  };
}

/** Stores the difference to `spareCount`, so a spare that a teammate took offline still counts. */
export function correctSpareCount(partNumber: string, spareCount: number): AppThunk {
  return async (_dispatch, getState, {sync}) => {
    const state = getState();
    const part = selectPartOrEmpty(state, partNumber);
    const quantity = spareCount - part.spareCount;
    if (quantity !== 0) {
      const body = [buildMovement(state, part, {reason: 'adjusted', quantity})];
      await sync.saveEdits([{type: 'addStockMovements', body}]);
    }
  };
}

export function setPartMinimum(partNumber: string, minimum: number): AppThunk {
  return (_dispatch, getState, {sync}) => {
    const state = getState();
    const recordId = getPartMinimumId(partNumber);
    const updated_at = createTimestamp(state, state.view.partMinimums[recordId]?.updated_at);
    return sync.saveEdits([
      {type: 'setPartMinimum', recordId, body: {part_number: partNumber, minimum, updated_at}},
    ]);
  };
}
