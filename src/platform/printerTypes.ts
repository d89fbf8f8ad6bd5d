export type ReadProtocol = 'ipp' | 'snmp';

export type SupplyType = 'toner' | 'ink' | 'drum' | 'waste' | 'other';

export type SupplyColor =
  | 'black'
  | 'photoblack'
  | 'cyan'
  | 'magenta'
  | 'yellow'
  | 'tri-color'
  | 'lightcyan'
  | 'lightmagenta'
  | 'gray';

/** One supply as the printer reports it. Its index in `markers` is a cartridge's `marker_index`. */
export interface Marker {
  name: string;
  supplyType: SupplyType;
  color: SupplyColor | null;
  /** Percent remaining (free space for a waste box), or null when the printer gives no number. */
  levelPct: number | null;
  partNumber: string | null;
}

export interface PrinterReading {
  protocol: ReadProtocol;
  brand: string | null;
  model: string | null;
  serialNumber: string | null;
  uuid: string | null;
  markers: Marker[];
}

export type ReadFailure = 'timeout' | 'refused' | 'malformed' | 'oversized' | 'no_levels';

export type ReadResult =
  {isSuccess: true; reading: PrinterReading} | {isSuccess: false; failure: ReadFailure};

export interface ReadTarget {
  /** IPv4 address in dotted-decimal notation. */
  address: string;
  snmpCommunity?: string | null;
  /** The protocol of the last successful read. */
  preferredProtocol?: ReadProtocol | null;
}

export interface PrinterReader {
  /** Resolves within the read timeout and never rejects. Calls may run concurrently. */
  readPrinter(target: ReadTarget): Promise<ReadResult>;
}

export interface DiscoveredPrinter {
  address: string;
  name: string;
  model: string | null;
  location: string | null;
  uuid: string | null;
}

export type LocalNetworkAccess = 'granted' | 'denied' | 'unknown';

export interface PrinterDiscovery {
  /** On iOS the first call shows the system's local network prompt. */
  checkLocalNetworkAccess(): Promise<LocalNetworkAccess>;
  /** Browses mDNS until the returned function is called. An address may be reported repeatedly. */
  startDiscovery(
    onFound: (printer: DiscoveredPrinter) => void,
    onError: (error: Error) => void,
  ): () => void;
}
