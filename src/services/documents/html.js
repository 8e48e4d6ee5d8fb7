import { inReadingOrder } from '../../utils/script';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function sourceOf(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(sourceOf).join('');
  return inReadingOrder(String(value ?? '')).replace(
    /[&<>"']/g,
    (sign) => `&#${sign.charCodeAt(0)};`,
  );
}

/** A template tag that treats every value as text, except what another `html` template made. */
export const html = (parts, ...values) =>
  new Markup(parts.map((part, index) => part + sourceOf(values[index])).join(''));

/** For source that the app wrote itself, such as a style sheet. */
export const trusted = (source) => new Markup(source);
