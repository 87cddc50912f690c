/** HTML that is safe as it is. Anything else that goes into an element is text, and is escaped. */
export interface Markup {
  readonly html: string;
}

export type Child = Markup | string | false | null | undefined | Child[];
type Attributes = Record<string, string | number | false | undefined>;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const VOID_TAGS = ['img', 'col', 'meta'];

const UNPRINTABLE = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\ufeff\ufffe\uffff]/g;
const LINE_BREAK = /\r\n?|[\n\v\f\u2028\u2029]/g;

/** Without control characters, and with one kind of line break. */
export const printable = (text: string): string =>
  text.normalize('NFC').replace(UNPRINTABLE, '').replace(LINE_BREAK, '\n');

export const escapeHtml = (text: string): string =>
  printable(text).replace(/[&<>"]/g, (character) => ENTITIES[character] as string);

export function toHtml(child: Child): string {
  if (!child) return '';
  if (Array.isArray(child)) return child.map(toHtml).join('');
  return typeof child === 'string' ? escapeHtml(child).replaceAll('\n', '<br>') : child.html;
}

export function el(tag: string, attributes: Attributes, ...children: Child[]): Markup {
  const given = Object.entries(attributes).filter(([, value]) => value !== undefined && value !== false);
  const start = `<${tag}${given.map(([name, value]) => ` ${name}="${escapeHtml(String(value))}"`).join('')}>`;
  return { html: VOID_TAGS.includes(tag) ? start : `${start}${toHtml(children)}</${tag}>` };
}
