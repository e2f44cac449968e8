import {pickFields} from '../domain/objects';
import {RECORD_FIELDS} from '../domain/recordFields';
import {summarizeSnapshot} from '../domain/snapshot';
import {getNameKey, getSearchKey, getSortKey} from '../domain/text';

const JSON_FIELDS = ['itemIds', 'itemCopies', 'snapshot'];

function deriveNameColumns({name, supplier}) {
  return {
    nameKey: getNameKey(name),
    searchKey: getSearchKey(`${name} ${supplier ?? ''}`),
    sortKey: getSortKey(name),
  };
}

// Derived columns are computed on every write and are never synced.
const RECORD_TABLES = {
  material: {name: 'materials', deriveColumns: deriveNameColumns},
  recipe: {name: 'recipes', deriveColumns: deriveNameColumns},
  recipeItem: {name: 'recipeItems'},
  batch: {
    name: 'batches',
    deriveColumns: batch => summarizeSnapshot(batch.snapshot),
  },
  burnTest: {name: 'burnTests'},
};

export const RECORD_TYPES = Object.keys(RECORD_TABLES);

export function getTableName(type) {
  return RECORD_TABLES[type].name;
}

/** An erased record is a tombstone without contents. */
export function isErased(record) {
  return !record.createdAt;
}

function encodeContents(type, record) {
  const columns = pickFields(record, Object.keys(RECORD_FIELDS[type]));
  for (const name of JSON_FIELDS.filter(field => field in columns)) {
    columns[name] = JSON.stringify(columns[name]);
  }
  return {...columns, ...RECORD_TABLES[type].deriveColumns?.(record)};
}

export function encodeRow(type, record) {
  return {
    id: record.id,
    updatedAt: record.updatedAt,
    writeId: record.writeId,
    deleted: Number(record.deleted),
    ...(isErased(record) ? {} : encodeContents(type, record)),
  };
}

export function decodeRow(row) {
  const record = {...row, deleted: row.deleted === 1};
  for (const name of JSON_FIELDS.filter(field => row[field])) {
    record[name] = JSON.parse(row[name]);
  }
  return record;
}
