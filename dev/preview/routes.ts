/** Paths that the preview's web server answers. */
export const API_PATH = '/api';
export const INBOX_PATH = '/dev/inbox';
export const DISCOVERY_PATH = '/dev/discovery';
export const PRINTER_READS_PATH = '/dev/printer-reads';

/** While a browser sends this cookie, its API requests fail at the network level. */
export const OFFLINE_COOKIE = 'tonerly_offline=true';
