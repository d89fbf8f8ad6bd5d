import {v7} from 'uuid';

/** A UUID that sorts after every id created earlier in this process. */
export function createId(): string {
  return v7();
}
