import {ReadError} from './ReadError';

const MAX_REPLY_BYTES = 1024 * 1024;
const MAX_MARKER_COUNT = 256;

export function checkReplySize(byteCount: number): void {
  if (byteCount > MAX_REPLY_BYTES) {
    throw new ReadError('oversized', `Reply exceeds ${MAX_REPLY_BYTES} bytes`);
  }
}

export function checkMarkerCount(markerCount: number): void {
  if (markerCount > MAX_MARKER_COUNT) {
    throw new ReadError('oversized', `Reply lists more than ${MAX_MARKER_COUNT} markers`);
  }
}
