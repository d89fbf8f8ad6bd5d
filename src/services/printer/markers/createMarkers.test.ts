import {createMarkers} from './createMarkers';

function createMarker(name, declaredType = 'toner', colorant = '') {
  return createMarkers([{name, declaredType, colorant, levelPct: 50}])[0];
}

describe('colour', () => {
  test.each([
    ['Patrone Schwarz', 'black'],
    ['Cartouche de toner noire', 'black'],
    ['Tóner amarillo', 'yellow'],
    ['Cartuccia ciano', 'cyan'],
    ['Żółty toner', 'yellow'],
    ['Purpurová kazeta', 'magenta'],
    ['Чёрный картридж', 'black'],
    ['ﾏｾﾞﾝﾀトナー', 'magenta'],
    ['青色碳粉', 'cyan'],
    ['검정 토너', 'black'],
    ['YellowToner', 'yellow'],
    ['Black Toner_S/N_:CRUM-1', 'black'],
    ['Photo Black ink', 'photoblack'],
    ['Fotoschwarz', 'photoblack'],
    ['Matte Black ink', 'black'],
    ['Light Cyan ink', 'lightcyan'],
    ['Light Black ink', 'gray'],
    ['Cyan/Magenta/Yellow', 'tri-color'],
    ['BK', 'black'],
    ['Toner (Y)', 'yellow'],
    ['TK-5240M', 'magenta'],
    ['TK-5240CS', 'cyan'],
    ['TNP48Y', 'yellow'],
    ['CLT-M504S', 'magenta'],
    ['Toner [K1];SN1234', 'black'],
    ['Y Toner', 'yellow'],
    ['Cyantoner', 'cyan'],
    ['Photo Drum:Cyan', 'cyan'],
    ['Black Photo Conductor', 'black'],
    ['Fotoleiter Schwarz', 'black'],
    ['Toner Type C', null],
    ['Drum (PC)', null],
    ['Cartridge HP CF410XC', null],
    ['Sorter Toner', null],
    ['Black and Cyan', null],
  ])('of "%s" is %s', (name, color) => {
    expect(createMarker(name).color).toBe(color);
  });

  test.each([
    ['cyan', 'cyan'],
    ['multi-color', 'tri-color'],
    ['#101010', 'black'],
    ['#00CFFF', 'cyan'],
    ['#E4007F', 'magenta'],
    ['#DFD31D', 'yellow'],
    ['#00FFFF#FF00FF#FFFF00', 'tri-color'],
    ['#FF0000', null],
    ['#FF8000', null],
    ['#0000FF', null],
    ['#FFFFFF', null],
    ['none', null],
  ])('of colorant %s is %s', (colorant, color) => {
    expect(createMarker('Cartridge', 'ink', colorant).color).toBe(color);
  });

  test('follows the name when the colorant contradicts it', () => {
    expect(createMarker('Magenta Toner', 'toner', 'yellow').color).toBe('magenta');
  });

  test('is tri-color for an ink named "Color"', () => {
    expect(createMarker('Color', 'ink').color).toBe('tri-color');
  });

  test('follows an ink code on an ink', () => {
    expect(createMarker('PK', 'ink').color).toBe('photoblack');
  });

  test('is null for a drum named "Color"', () => {
    expect(createMarker('Color Drum', 'drum').color).toBeNull();
  });
});

describe('supply type', () => {
  test.each([
    ['Toner (Cyan)', null, 'toner'],
    ['Canon Cartridge 719', null, 'toner'],
    ['Black Ink Cartridge', null, 'ink'],
    ['Drum Cartridge (Cyan)', null, 'drum'],
    ['Developer Cartridge (Cyan)', null, 'other'],
    ['Black TK-1170', null, 'toner'],
    ['Photo Conductor', null, 'drum'],
    ['Fotoleiter', null, 'drum'],
    ['Used Toner Bottle', null, 'waste'],
    ['Ink Absorber', null, 'waste'],
    ['Ribbon Cartridge', null, 'other'],
    ['Toner Filter', null, 'other'],
    ['Resttonerbehälter', null, 'waste'],
    ['Waste Toner Box', 'toner', 'waste'],
    ['Black Drum Cartridge', 'toner', 'drum'],
    ['Toner/Drum Cartridge', 'toner', 'toner'],
    ['Black Cartridge', 'ink', 'ink'],
    ['', null, 'other'],
  ])('of "%s" declared as %s is %s', (name, declaredType, supplyType) => {
    expect(createMarker(name, declaredType).supplyType).toBe(supplyType);
  });
});

describe('part number', () => {
  test.each([
    ['Black Cartridge HP CF410X', 'CF410X'],
    ['Patrone Gelb HP 415A (W2032A)', 'W2032A'],
    ['Black Cartridge 507A HP CE400A', 'CE400A'],
    ['black ink HP F6U66A', 'F6U66A'],
    ['black ink HP 952XL (F6U19AN)', 'F6U19AN'],
    ['black ink HP CD975A', 'CD975A'],
    ['black ink HP CH563WN', 'CH563WN'],
    ['cyan ink HP 4S6W2NE', '4S6W2NE'],
    ['Black Cartridge HP 976YC L0S20YC', 'L0S20YC'],
    ['Black Cartridge HP CF226JC', 'CF226JC'],
    ['Toner Cartridge HP 92298A', '92298A'],
    ['Canon 137 Black Toner', '137'],
    ['Lexmark Black Cartridge 50F2H00', '50F2H00'],
    ['Black Toner Cartridge OKI 44973536', '44973536'],
    ['Dell Black Toner 593-BBJX', '593-BBJX'],
    ['Cyan Toner Cartridge, Phaser 6500N, PN 106R01594', '106R01594'],
    ['Black Ink Supply Unit T9441/T9451/T9461', 'T9441/T9451/T9461'],
    ['Black TK-1170', 'TK-1170'],
    ['CK-8511C', 'CK-8511C'],
    ['Canon CRG119 Black Toner', 'CRG119'],
    ['Canon Cartridge 719/719H', '719/719H'],
    ['Black Ink Cartridge SJIC36P-BK', 'SJIC36P-BK'],
    ['Cyan Ink Supply Unit T9452', 'T9452'],
    ['Black Toner, PN 006R01509;SN0123456789', '006R01509'],
    ['Toner TN-2420', 'TN-2420'],
    ['Toner MLT-D111S S/N:CRUM-1234', 'MLT-D111S'],
    ['Black Toner P/N: 44469803', '44469803'],
  ])('of "%s" is %s', (name, partNumber) => {
    expect(createMarker(name).partNumber).toBe(partNumber);
  });

  test.each([
    'black ink cartridge HP unknown',
    'Cyan Cartridge HP 415A',
    'Toner S/N:CRUM-16042712345',
    'Toner S/N: CT123456',
    'Black Toner [K1];SN106R01234',
    'Black Toner, PN 000000',
    'Toner Ser. No. CT123456',
    'Black Toner Cartridge OKI DATA CORP',
    'Black Toner MP C4502A',
    'Matte Black DesignJet T1700',
    'Canon iR-ADV C5235A Black Toner',
    'Canon Cartridge 700 pages',
    'Fuser Kit HP 110V-CE484A, 220V-B5L36A',
    'Ink for SC-T3405',
    'Toner for MX-M266NV',
    'Fuser Kit HP 110V-CE484A, 220V-CE506A',
  ])('of "%s" is null', name => {
    expect(createMarker(name).partNumber).toBeNull();
  });

  test('is null when cartridges of different colours share it', () => {
    const supplies = ['Canon Cartridge 054 Black', 'Canon Cartridge 054 Cyan'].map(name => ({
      name,
      declaredType: 'toner',
      colorant: '',
      levelPct: 50,
    }));

    expect(createMarkers(supplies).map(marker => marker.partNumber)).toEqual([null, null]);
  });

  test('is null for a drum that shares it with a toner', () => {
    const supplies = ['Canon 051 Black Toner', 'Canon 051 Black Drum'].map(name => ({
      name,
      declaredType: null,
      colorant: '',
      levelPct: 50,
    }));

    expect(createMarkers(supplies).map(marker => marker.partNumber)).toEqual(['051', null]);
  });
});
