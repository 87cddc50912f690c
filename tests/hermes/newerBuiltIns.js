// What the phone's Hermes has, and the older published VM lacks. Add nothing here that the phone lacks too.

const BASE64 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

function at(index) {
  return this[index < 0 ? this.length + index : index];
}

for (const { prototype } of [Array, String]) Object.defineProperty(prototype, 'at', { value: at });

Object.hasOwn = (object, key) => Object.prototype.hasOwnProperty.call(object, key);

globalThis.queueMicrotask = (task) => void Promise.resolve().then(task);

globalThis.btoa = (bytes) =>
  bytes.replace(/[^]{1,3}/g, (group) => {
    const bits = (group.charCodeAt(0) << 16) | (group.charCodeAt(1) << 8) | group.charCodeAt(2);
    return [18, 12, 6, 0].map((shift, at) => (at > group.length ? '=' : BASE64[(bits >> shift) & 63])).join('');
  });

globalThis.atob = (base64) => {
  const bytes = [];
  let [bits, count] = [0, 0];
  for (const digit of base64.replace(/=+$/, '')) {
    bits = (bits << 6) | BASE64.indexOf(digit);
    count += 6;
    if (count >= 8) bytes.push(String.fromCharCode((bits >> (count -= 8)) & 255));
  }
  return bytes.join('');
};

globalThis.TextEncoder = class {
  encode(text) {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
};

/** The phone asks its system. This one orders like it only where names differ in plain letters or in numbers. */
class Collator {
  compare = (...texts) => {
    const [a, b] = texts.map((text) => text.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(20, '0')));
    return Number(a > b) - Number(a < b);
  };
}

// Like the phone's, it has no PluralRules.
globalThis.Intl = { Collator };

const silent = () => {};
globalThis.console = { log: silent, info: silent, warn: silent, error: silent };

// Hermes has no decoder of its own, so a phone uses Expo's.
globalThis.TextDecoder = require('expo/src/winter/TextDecoder').TextDecoder;
