import {isErased} from '../../database/recordTables';
import {isTimestamp} from '../../domain/dates';
import {pickFields} from '../../domain/objects';
import {
  findInvalidField,
  isId,
  RECORD_FIELDS,
  SYNCED_SETTINGS,
} from '../../domain/recordFields';
import {createVersion} from '../../domain/recordVersions';

// Conversion between stored records and the transport's
// {type, id, updatedAt, writeId, deleted, fields} form.

export const SETTINGS_TYPE = 'settings';

const ENVELOPE_FIELDS = {
  type: type => [SETTINGS_TYPE, ...Object.keys(RECORD_FIELDS)].includes(type),
  id: isId,
  updatedAt: isTimestamp,
  writeId: isId,
  deleted: value => typeof value === 'boolean',
};

export function encodeRecord(type, record) {
  const {id, updatedAt, writeId, deleted} = record;
  const fields = isErased(record)
    ? null
    : pickFields(record, Object.keys(RECORD_FIELDS[type]));
  return {type, id, updatedAt, writeId, deleted, fields};
}

export function encodeChoice({id, updatedAt, writeId, value}) {
  return {
    type: SETTINGS_TYPE,
    id,
    updatedAt,
    writeId,
    deleted: false,
    fields: {value},
  };
}

export function decodeRecord({id, updatedAt, writeId, deleted, fields}) {
  return {...fields, id, updatedAt, writeId, deleted};
}

/** Returns a tombstone without contents that wins over each of `versions`. */
export function createErasedRecord(id, now, versions) {
  return {id, deleted: true, ...createVersion(now, versions)};
}

export function hasValidEnvelope(syncRecord) {
  return findInvalidField(ENVELOPE_FIELDS, syncRecord) === undefined;
}

/** Returns the name of the first invalid field of a record whose envelope is valid. */
export function findMalformedField({type, id, deleted, fields}) {
  if (type === SETTINGS_TYPE) {
    const isKnown = Object.keys(SYNCED_SETTINGS).includes(id);
    return isKnown
      ? findInvalidField({value: SYNCED_SETTINGS[id]}, fields)
      : 'id';
  }
  return deleted && fields === null
    ? undefined
    : findInvalidField(RECORD_FIELDS[type], fields);
}
