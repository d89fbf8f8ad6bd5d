import {BROTHER_MAINTENANCE_OID} from '../../src/services/printer/snmp/brother';
import {buildIppAttributes, encodeIppResponse} from './ippFixtures';
import {buildMib, SUPPLY_TYPE_CODE} from './snmpFixtures';

export const HP_LASER = {
  model: 'HP Color LaserJet Pro M479fdw',
  uuid: '564e4333-3031-4a21-9c47-0479fd000021',
};

export const HP_LASER_RESPONSE = encodeIppResponse(
  buildIppAttributes(
    HP_LASER.model,
    [
      {name: 'Black Cartridge HP W2030A', type: 'toner', color: '#000000', level: 64},
      {name: 'Cyan Cartridge HP W2031A', type: 'toner', color: '#00FFFF', level: 15},
      {name: 'Magenta Cartridge HP W2033A', type: 'toner', color: '#FF00FF', level: 0},
      {name: 'Yellow Cartridge HP W2032A', type: 'toner', color: '#FFFF00', level: 82},
    ],
    HP_LASER.uuid,
  ),
);

export const EPSON_INKJET = {
  model: 'EPSON WF-4830 Series',
  uuid: 'cfe92100-67c4-41d4-a45f-004830000025',
};

export const EPSON_INKJET_RESPONSE = encodeIppResponse(
  buildIppAttributes(
    EPSON_INKJET.model,
    [
      {name: 'Black ink', type: 'ink-cartridge', color: '#000000', level: 47},
      {name: 'Cyan ink', type: 'ink-cartridge', color: '#00FFFF', level: 71},
      {name: 'Magenta ink', type: 'ink-cartridge', color: '#FF00FF', level: 58},
      {name: 'Yellow ink', type: 'ink-cartridge', color: '#FFFF00', level: 33},
    ],
    EPSON_INKJET.uuid,
  ),
);

export const NAMELESS_MARKERS_RESPONSE = encodeIppResponse(
  buildIppAttributes('Office Laser', [
    {name: '', type: 'toner', color: 'none', level: 60},
    {name: '', type: 'toner', color: 'none', level: -1},
  ]),
);

export const NO_MARKERS_RESPONSE = encodeIppResponse(buildIppAttributes('Label Printer', []));

export const BROTHER_LASER = {model: 'Brother HL-L2350DW series'};

export const BROTHER_LASER_MIB = {
  ...buildMib({
    ...BROTHER_LASER,
    enterpriseNumber: 2435,
    serialNumber: 'E78252A1N000022',
    supplies: [
      {description: 'Black Toner Cartridge', level: -3, capacity: -2},
      {description: 'Drum Unit', type: SUPPLY_TYPE_CODE.drum, level: 8160, capacity: 12_000},
    ],
  }),
  // Drum 68.00%, black toner 10.00%.
  [BROTHER_MAINTENANCE_OID]: Buffer.from('41010400001a906f0104000003e8ff', 'hex'),
};

export const KYOCERA_LASER = {model: 'ECOSYS M5526cdw'};

export const KYOCERA_LASER_MIB = buildMib({
  ...KYOCERA_LASER,
  enterpriseNumber: 1347,
  serialNumber: 'VCF0000024',
  supplies: [
    {description: 'TK-5240K', colorant: 'black', level: 3640, capacity: 4000},
    {description: 'TK-5240C', colorant: 'cyan', level: 1650, capacity: 3000},
    {description: 'TK-5240M', colorant: 'magenta', level: 1440, capacity: 3000},
    {description: 'TK-5240Y', colorant: 'yellow', level: 2190, capacity: 3000},
    {description: 'Waste Toner Box', type: SUPPLY_TYPE_CODE.wasteToner, level: -3, capacity: -2},
  ],
});
