import type {Cartridge, OrderLine, StockMovement} from '../../services/api/types';
import {groupBy} from '../../utils/collections';
import {toDate} from '../../utils/dates';

/** Identifies an order: an order line by its id, or an "ordered" tick by its cartridge's id. */
export interface OrderReference {
  kind: 'line' | 'tick';
  id: string;
}

export interface OpenOrder extends OrderReference {
  part_number: string;
  /** Units that have not arrived. Always positive. */
  quantity: number;
  user_id: string | null;
  at: string;
}

/** Subtracts from each line the `closed_quantity` of the movements that name it. */
export function getOpenLines(lines: OrderLine[], movements: StockMovement[]): OpenOrder[] {
  const closedQuantities = new Map<string, number>();
  for (const {order_line_id, closed_quantity} of movements) {
    if (order_line_id !== null) {
      closedQuantities.set(
        order_line_id,
        (closedQuantities.get(order_line_id) ?? 0) + closed_quantity,
      );
    }
  }
  return lines
    .map((line): OpenOrder => ({
      ...line,
      kind: 'line',
      quantity: line.quantity - (closedQuantities.get(line.id) ?? 0),
    }))
    .filter(({quantity}) => quantity > 0);
}

export function getTicks(cartridges: Cartridge[]): OpenOrder[] {
  return cartridges
    .filter(({ordered}) => ordered)
    .map(({id, part_number, ordered_by, ordered_at, updated_at}) => ({
      kind: 'tick',
      id,
      part_number,
      quantity: 1,
      user_id: ordered_by,
      at: ordered_at ?? updated_at,
    }));
}

export function sumQuantities(orders: OpenOrder[]): number {
  return orders.reduce((sum, {quantity}) => sum + quantity, 0);
}

/** One group for each user and calendar day, which is what a user thinks of as one order. */
export function groupOrders(orders: OpenOrder[]): OpenOrder[][] {
  return [...groupBy(orders, ({at, user_id}) => `${toDate(Date.parse(at))} ${user_id}`).values()];
}
