import {buildIppAttributes, encodeIppResponse} from '../../../../dev/printers/ippFixtures';
import {startIppSimulator, startRawResponder} from '../../../../dev/printers/ippSimulator';
import {startTcpServer} from '../../../../dev/printers/loopbackServers';
import {HP_LASER, HP_LASER_RESPONSE} from '../../../../dev/printers/printerFixtures';
import {getLevels, readSimulatedHost} from '../../../../dev/printers/readSimulatedHost';
import {encodeField, IPP_TAG} from './ippMessage';

const HP_LEVELS = [64, 15, 0, 82];
const BLACK_TONER = {name: 'BK', type: 'toner', color: '#000000', level: 70};

async function readAttributes(attributes, statusCode?) {
  return readSimulatedHost({
    ipp: await startIppSimulator(encodeIppResponse(attributes, statusCode)),
  });
}

async function readRawResponse(...parts) {
  const bytes = Buffer.concat(parts.map(part => Buffer.from(part)));
  return getLevels(await readSimulatedHost({ipp: await startRawResponder(bytes)}));
}

describe('attributes', () => {
  test('give the identity and the markers', async () => {
    const {reading} = await readSimulatedHost({ipp: await startIppSimulator(HP_LASER_RESPONSE)});

    expect(reading).toMatchObject({protocol: 'ipp', brand: 'HP', ...HP_LASER});
    expect(reading.markers[1]).toEqual({
      name: 'Cyan Cartridge HP W2031A',
      supplyType: 'toner',
      color: 'cyan',
      levelPct: 15,
      partNumber: 'W2031A',
    });
  });

  test("give the cartridge's brand when the model names none", async () => {
    const marker = {...BLACK_TONER, name: 'Canon CRG128 Black Toner'};
    const {reading} = await readAttributes(buildIppAttributes('MF4800 Series', [marker]));

    expect(reading.brand).toBe('Canon');
  });

  test('with one value each give one marker', async () => {
    const {reading} = await readAttributes(buildIppAttributes('Brother HL', [BLACK_TONER]));

    expect(reading.markers).toMatchObject([{name: 'BK', color: 'black', levelPct: 70}]);
  });

  test('of a sleeping printer give markers without levels', async () => {
    const attributes = buildIppAttributes('HP', [{...BLACK_TONER, level: -2}]);

    expect(getLevels(await readAttributes(attributes))).toEqual([null]);
  });

  test('of unequal length leave the missing levels unknown', async () => {
    const result = await readAttributes([
      [IPP_TAG.name, 'marker-names', ['Black', 'Cyan']],
      [IPP_TAG.integer, 'marker-levels', [40]],
    ]);

    expect(getLevels(result)).toEqual([40, null]);
  });

  test('with invalid UTF-8 keep their levels', async () => {
    const result = await readAttributes([
      [IPP_TAG.name, 'marker-names', [Buffer.from('Black \x9a', 'latin1')]],
      [IPP_TAG.integer, 'marker-levels', [40]],
    ]);

    expect(result.reading.markers).toMatchObject([{color: 'black', levelPct: 40}]);
  });

  test('that cannot be decoded are skipped', async () => {
    const result = await readAttributes([
      [0x34, 'media-col', ['unterminated collection', '']],
      [IPP_TAG.integer, 'copies-default', ['x']],
      ...buildIppAttributes('Canon', [BLACK_TONER]),
    ]);

    expect(getLevels(result)).toEqual([70]);
  });

  test('with a language give their text', async () => {
    const name = Uint8Array.from([...encodeField('de'), ...encodeField('Gelb')]);
    const {reading} = await readAttributes([[IPP_TAG.nameWithLanguage, 'marker-names', [name]]]);

    expect(reading.markers).toMatchObject([{name: 'Gelb', color: 'yellow'}]);
  });

  test('are read under the status successful-ok-ignored-or-substituted-attributes', async () => {
    expect(getLevels(await readAttributes(buildIppAttributes('', [BLACK_TONER]), 1))).toEqual([70]);
  });

  test.each([
    ['counts upward', 0, 95, 80],
    ['declares the limits of a consumed supply', 10, 100, 20],
  ])('of a waste box that %s give its free space', async (_, lowLevel, highLevel, expected) => {
    const result = await readAttributes([
      ...buildIppAttributes('', [{name: 'Box', type: 'waste-toner', color: 'none', level: 20}]),
      [IPP_TAG.integer, 'marker-low-levels', [lowLevel]],
      [IPP_TAG.integer, 'marker-high-levels', [highLevel]],
    ]);

    expect(getLevels(result)).toEqual([expected]);
  });

  test.each([
    ['absent', []],
    ['unknown', [{...BLACK_TONER, level: -2}]],
  ])('fall back to printer-supply when marker-levels is %s', async (_, markers) => {
    const {reading} = await readAttributes([
      ...buildIppAttributes('', markers),
      [
        IPP_TAG.octetString,
        'printer-supply',
        ['type=toner;maxcapacity=200;level=50;colorantname=black;'],
      ],
    ]);

    expect(reading.markers).toMatchObject([{supplyType: 'toner', color: 'black', levelPct: 25}]);
  });

  test('of more than 256 markers are oversized', async () => {
    const attributes = buildIppAttributes('', Array(257).fill(BLACK_TONER));

    expect(getLevels(await readAttributes(attributes))).toBe('oversized');
  });
});

describe('fallback', () => {
  test.each([
    ['another path after HTTP 404', {path: '/ipp/printer'}],
    ['another path after IPP status 0x0406', {path: '/', rejectsPathInIpp: true}],
    ['IPP 1.1 on another path', {path: '/ipp', versions: ['1.1']}],
    ['IPP 1.0', {versions: ['1.0']}],
    ['TLS after HTTP 426', {tls: 'upgrade-required'}],
    ['TLS on a port that drops plain text', {tls: 'only'}],
  ])('reaches %s', async (_, options) => {
    const ipp = await startIppSimulator(HP_LASER_RESPONSE, options);

    expect(getLevels(await readSimulatedHost({ipp}))).toEqual(HP_LEVELS);
  });

  test('reaches TLS on port 443 when port 631 is closed', async () => {
    const https = await startIppSimulator(HP_LASER_RESPONSE, {tls: 'only'});

    expect(getLevels(await readSimulatedHost({https}))).toEqual(HP_LEVELS);
  });
});

describe('HTTP response', () => {
  const sizedHeader = `HTTP/1.1 200 OK\r\nContent-Length: ${HP_LASER_RESPONSE.length}\r\n\r\n`;

  test('after 100 Continue is read', async () => {
    const levels = await readRawResponse(
      'HTTP/1.1 100 Continue\r\n\r\n',
      sizedHeader,
      HP_LASER_RESPONSE,
    );

    expect(levels).toEqual(HP_LEVELS);
  });

  test('in chunks is read', async () => {
    const levels = await readRawResponse(
      'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\na\r\n',
      HP_LASER_RESPONSE.subarray(0, 10),
      `\r\n${(HP_LASER_RESPONSE.length - 10).toString(16)}\r\n`,
      HP_LASER_RESPONSE.subarray(10),
      '\r\n0\r\n\r\n',
    );

    expect(levels).toEqual(HP_LEVELS);
  });

  test('in HTTP/1.0 without a length is read', async () => {
    expect(await readRawResponse('HTTP/1.0 200 OK\r\n\r\n', HP_LASER_RESPONSE)).toEqual(HP_LEVELS);
  });

  test('on a connection that stays open is read', async () => {
    const bytes = Buffer.concat([Buffer.from(sizedHeader), HP_LASER_RESPONSE]);
    const ipp = await startTcpServer(socket => socket.once('data', () => socket.write(bytes)));

    expect(getLevels(await readSimulatedHost({ipp}))).toEqual(HP_LEVELS);
  });

  test.each([
    ['that is not HTTP', 'SSH-2.0-OpenSSH\r\n', 'malformed'],
    ['with a web page', 'HTTP/1.0 200 OK\r\n\r\n<html></html>', 'malformed'],
    ['that demands a password', 'HTTP/1.1 401 Unauthorized\r\n\r\n', 'refused'],
    ['of 404 on every path', 'HTTP/1.1 404 Not Found\r\n\r\n', 'no_levels'],
    ['that announces 2 MB', 'HTTP/1.1 200 OK\r\nContent-Length: 2000000\r\n\r\n', 'oversized'],
  ])('%s fails', async (_, response, failure) => {
    expect(await readRawResponse(response)).toBe(failure);
  });

  test('of more than 1 MiB is oversized', async () => {
    expect(await readRawResponse('HTTP/1.0 200 OK\r\n\r\n', Buffer.alloc(1_100_000))).toBe(
      'oversized',
    );
  });
});
