import type { Base64Codec } from "../../src/platform/services";

export const base64: Base64Codec = {
  encode: bytes =>
    btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join("")),
  decode: text =>
    Uint8Array.from(atob(text), character => character.charCodeAt(0)),
};
