import { base64 } from "../../standIns/base64";
import images from "./generated/images.json";

export type ImageName = keyof typeof images;

export function getImageBytes(name: ImageName): Uint8Array {
  return base64.decode(images[name]);
}
