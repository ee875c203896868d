import type { ReactNode } from "react";
import { AppText } from "../AppText";

export function Markdown({ text }: { text: string }): ReactNode {
  return <AppText>{text}</AppText>;
}
