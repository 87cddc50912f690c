const KINDS = { Map, Set, Uint8Array };

/** JSON that keeps the collections above, and is ASCII so that no console's encoding matters. */
export const toJson = (whole: unknown): string =>
  JSON.stringify(whole, function (key, value) {
    // A Buffer has turned itself into something else by now.
    const kind = Object.keys(KINDS).find((name) => this[key] instanceof KINDS[name]);
    return kind ? { $kind: kind, items: Array.from(this[key]) } : value;
  }).replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

export const fromJson = (json: string) =>
  JSON.parse(json, (_key, value) => (value?.$kind ? new KINDS[value.$kind](value.items) : value));
