import type {
  Cartridge,
  OrderLine,
  PartMinimum,
  Printer,
  Replacement,
  StockMovement,
} from '../services/api/types';
import type {RecordMap} from '../utils/collections';

interface ViewRecords {
  printers: Printer;
  cartridges: Cartridge;
  orderLines: OrderLine;
  partMinimums: PartMinimum;
  replacements: Replacement;
  stockMovements: StockMovement;
}

export type CollectionName = keyof ViewRecords;

/** What screens show: the confirmed records with the queued mutations applied on top. */
export type View = {[Name in CollectionName]: RecordMap<ViewRecords[Name]>};

/** Edits a `View` without changing it. A collection is copied once, on its first write. */
export class ViewDraft {
  readonly view: View;
  private readonly base: View;

  constructor(base: View) {
    this.base = base;
    this.view = {...base};
  }

  /** Does nothing when the record's id exists. */
  insert<Name extends CollectionName>(name: Name, record: ViewRecords[Name]): void {
    if (!(record.id in this.view[name])) {
      this.upsert(name, record);
    }
  }

  upsert<Name extends CollectionName>(name: Name, record: ViewRecords[Name]): void {
    this.getWritableCollection(name)[record.id] = record;
  }

  /** Does nothing when `id` does not exist. */
  update<Name extends CollectionName>(
    name: Name,
    id: string,
    getUpdated: (record: ViewRecords[Name]) => ViewRecords[Name],
  ): void {
    const record = this.view[name][id];
    if (record) {
      this.upsert(name, getUpdated(record));
    }
  }

  remove(name: CollectionName, id: string): void {
    if (id in this.view[name]) {
      delete this.getWritableCollection(name)[id];
    }
  }

  private getWritableCollection<Name extends CollectionName>(
    name: Name,
  ): RecordMap<ViewRecords[Name]> {
    if (this.view[name] === this.base[name]) {
      this.view[name] = {...this.base[name]};
    }
    return this.view[name];
  }
}
