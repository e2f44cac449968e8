export function pickFields(source, names) {
  return Object.fromEntries(names.map(name => [name, source[name]]));
}

/** Returns a Map from key to entries, in order of first appearance. */
export function groupByKey(entries, getKey) {
  const groups = new Map();
  for (const entry of entries) {
    const key = getKey(entry);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(entry);
  }
  return groups;
}

export function indexById(records) {
  return new Map(records.map(record => [record.id, record]));
}
