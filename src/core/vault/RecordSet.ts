import type { Code } from '../../models/code';
import type { Photo } from '../../models/photo';
import type { RecordKey, RecordType, VaultRecord } from '../../models/record';

type PlaceChild = Code | Photo;

function isPlaceChild(record: VaultRecord | undefined): record is PlaceChild {
  return (
    record !== undefined &&
    !record.isDeleted &&
    (record.type === 'code' || record.type === 'photo')
  );
}

/** Returns the id of the place that `record` is, or is a code or photo of. */
export function getOwningPlaceId(
  record: VaultRecord | undefined,
): string | null {
  if (isPlaceChild(record)) {
    return record.placeId;
  }
  return record?.type === 'place' ? record.id : null;
}

/** Decrypted records, indexed by key and by place. */
export class RecordSet {
  private readonly recordsByType: Record<RecordType, Map<string, VaultRecord>> =
    {
      place: new Map(),
      code: new Map(),
      photo: new Map(),
      guestPass: new Map(),
      receivedPass: new Map(),
    };
  private readonly childrenByPlaceId = new Map<string, PlaceChild[]>();

  getRecord({ type, id }: RecordKey): VaultRecord | undefined {
    return this.recordsByType[type].get(id);
  }

  listRecords(type: RecordType): VaultRecord[] {
    return Array.from(this.recordsByType[type].values());
  }

  listAllRecords(): VaultRecord[] {
    return Object.values(this.recordsByType).flatMap(records =>
      Array.from(records.values()),
    );
  }

  /** Lists the live codes and photos of a place, in no particular order. */
  listChildren(placeId: string): PlaceChild[] {
    return this.childrenByPlaceId.get(placeId) ?? [];
  }

  setRecord(record: VaultRecord): void {
    const previous = this.getRecord(record);
    this.recordsByType[record.type].set(record.id, record);

    if (isPlaceChild(previous)) {
      const siblings = this.listChildren(previous.placeId);
      siblings.splice(siblings.indexOf(previous), 1);
    }
    if (isPlaceChild(record)) {
      const siblings = this.listChildren(record.placeId);
      siblings.push(record);
      this.childrenByPlaceId.set(record.placeId, siblings);
    }
  }
}
