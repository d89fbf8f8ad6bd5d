import {encodeAttribute, IPP_TAG} from '../../src/services/printer/ipp/ippMessage';

export type IppAttribute = [tag: number, name: string, values: (string | number | Uint8Array)[]];

export interface IppMarker {
  name: string;
  type: string;
  color: string;
  level: number;
}

function encodeInteger(value: number): Uint8Array {
  const bytes = Buffer.alloc(4);
  bytes.writeInt32BE(value);
  return bytes;
}

export function encodeIppResponse(attributes: IppAttribute[], statusCode = 0): Uint8Array {
  const printerGroup = attributes.flatMap(([tag, name, values]) =>
    encodeAttribute(
      tag,
      name,
      values.map(value => (typeof value === 'number' ? encodeInteger(value) : value)),
    ),
  );
  const header = Buffer.from([2, 0, 0, 0, 0, 0, 0, 1]);
  header.writeUInt16BE(statusCode, 2);
  return Uint8Array.from([
    ...header,
    IPP_TAG.operationGroup,
    ...encodeAttribute(IPP_TAG.charset, 'attributes-charset', ['utf-8']),
    ...encodeAttribute(IPP_TAG.language, 'attributes-natural-language', ['en']),
    IPP_TAG.printerGroup,
    ...printerGroup,
    IPP_TAG.end,
  ]);
}

export function buildIppAttributes(
  model: string,
  markers: IppMarker[],
  uuid?: string,
): IppAttribute[] {
  return [
    [IPP_TAG.text, 'printer-make-and-model', [model]],
    [IPP_TAG.uri, 'printer-uuid', uuid ? [`urn:uuid:${uuid}`] : []],
    [IPP_TAG.name, 'marker-names', markers.map(marker => marker.name)],
    [IPP_TAG.keyword, 'marker-types', markers.map(marker => marker.type)],
    [IPP_TAG.name, 'marker-colors', markers.map(marker => marker.color)],
    [IPP_TAG.integer, 'marker-levels', markers.map(marker => marker.level)],
  ];
}
