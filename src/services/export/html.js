import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value instanceof Markup) {
    return value.text;
  }
  return value === null || value === false ? '' : escapeHtml(value);
}

/** A template tag that escapes every interpolated value, except its own results. */
export function markup(strings, ...values) {
  return new Markup(
    values.reduce(
      (text, value, index) => text + renderValue(value) + strings[index + 1],
      strings[0],
    ),
  );
}
