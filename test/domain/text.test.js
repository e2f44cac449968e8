import {getNameKey, getSearchKey, getSortKey} from '../../src/domain/text';

test.each([
  ['Soy  Wax ', 'soy wax'],
  ['Cre\u0300me', 'CRÈME'],
  ['Weiß', 'WEISS'],
])('%p and %p are the same name', (name, otherName) => {
  expect(getNameKey(name)).toBe(getNameKey(otherName));
});

test('an accent makes a different name', () => {
  expect(getNameKey('Rosé')).not.toBe(getNameKey('Rose'));
});

test('search ignores accents and curly apostrophes', () => {
  expect(getSearchKey('Søren’s Crème')).toBe("soren's creme");
});

test('numbers in names sort by value', () => {
  expect(getSortKey('Jar 4 oz') < getSortKey('Jar 10 oz')).toBe(true);
});
