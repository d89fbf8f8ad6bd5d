import {i18n} from '../../i18n/i18n';
import type {Marker, PrinterReading} from '../../platform/printerTypes';
import {isCartridge} from '../../services/printer/markers/createMarkers';
import {joinTexts} from '../../utils/joinTexts';
import {MAX_CARTRIDGE_NAME_LENGTH} from '../cartridges/cartridgeSchema';

type DeviceNames = Pick<PrinterReading, 'brand' | 'model'>;

/** The model without the brand that most printers put before it. */
export function getBareModel({brand, model}: DeviceNames): string | null {
  const hasBrandPrefix = brand && model?.toLowerCase().startsWith(`${brand.toLowerCase()} `);
  return hasBrandPrefix && model ? model.slice(brand.length).trim() : model;
}

/** "Kyocera ECOSYS M5526cdw", or the empty string when the printer names neither. */
export function getDeviceName(names: DeviceNames): string {
  return joinTexts([names.brand, getBareModel(names)], ' ');
}

function getGenericLabel(marker: Marker): string {
  const {name, color, supplyType} = marker;
  const colorName = color && i18n.t(`common:color.${color}`);
  if (supplyType === 'other') {
    return (
      name.slice(0, MAX_CARTRIDGE_NAME_LENGTH - 4) || colorName || i18n.t('autoRead:cartridge')
    );
  }
  if (colorName && supplyType !== 'waste') {
    return isCartridge(marker) ? colorName : i18n.t('autoRead:colorDrum', {color: colorName});
  }
  return i18n.t(`common:supplyType.${supplyType}`);
}

/** A short, distinct name for each marker: "Black", "Cyan drum", "Black 2". */
export function getMarkerLabels(markers: Marker[]): string[] {
  const labels = markers.map(getGenericLabel);
  return labels.map((label, index) => {
    const group = markers.filter((_, otherIndex) => labels[otherIndex] === label);
    if (group.length === 1) {
      return label;
    }
    const hasUsableNames =
      new Set(group.map(({name}) => name)).size === group.length &&
      group.every(({name}) => name !== '' && name.length <= MAX_CARTRIDGE_NAME_LENGTH);
    const ordinal = labels.slice(0, index + 1).filter(other => other === label).length;
    return hasUsableNames ? markers[index].name : `${label} ${ordinal}`;
  });
}

export function formatMarkerLevel({levelPct, supplyType}: Marker): string {
  if (levelPct === null) {
    return i18n.t('autoRead:noLevel');
  }
  return i18n.t(supplyType === 'waste' ? 'autoRead:percentFree' : 'common:percent', {
    value: levelPct,
  });
}
