const COMBINING_ACCENT = /[\u0300-\u036f]/g;

// Letters whose accent is not a combining mark, and keyboard punctuation variants.
const SEARCH_EQUIVALENTS = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};

/** Counts code points, so that an emoji is not counted twice. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Names with equal keys are duplicates. Upper-casing first folds ß and ς. */
export function getNameKey(name) {
  return name
    .normalize('NFKC')
    .trim()
    .replace(/\s+/g, ' ')
    .toUpperCase()
    .toLowerCase();
}

export function getSearchKey(text) {
  return getNameKey(text)
    .normalize('NFD')
    .replace(COMBINING_ACCENT, '')
    .replace(/[øłđıæœ’]/g, character => SEARCH_EQUIVALENTS[character]);
}

/** Pads digits so that 'Jar 4 oz' sorts before 'Jar 10 oz'. */
export function getSortKey(name) {
  return getSearchKey(name).replace(/\d+/g, digits => digits.padStart(10, '0'));
}

/** Keeps the entries whose search key contains every word of `query`. */
export function filterByQuery(
  entries,
  query,
  getKey = entry => entry.searchKey,
) {
  const words = getSearchKey(query).split(' ');
  return entries.filter(entry =>
    words.every(word => getKey(entry).includes(word)),
  );
}

/** Orders by UTF-16 code unit, which is the same on every device. */
export function compareText(left, right) {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

export function pluralize(count, singular, plural = `${singular}s`) {
  return count === 1 ? singular : plural;
}
