import { useState, type ReactNode } from "react";
import { MultiOptionSheet } from "../../../components/sheets/OptionSheet";
import { APP_PLATFORMS, type AppPlatform } from "../../../domain/projects";
import { useItemOptions } from "./useItemOptions";

export function PlatformSheet({
  initialPlatforms,
  onChange,
  ...sheetProps
}: {
  title: string;
  initialPlatforms: AppPlatform[];
  onChange(platforms: AppPlatform[]): void;
  onClose(): void;
}): ReactNode {
  // Held here, so that a toggle builds on the previous one before its write commits.
  const [platforms, setPlatforms] = useState(initialPlatforms);
  return (
    <MultiOptionSheet
      {...sheetProps}
      options={useItemOptions().platforms}
      values={platforms}
      onChange={values => {
        setPlatforms(values);
        onChange(APP_PLATFORMS.filter(platform => values.includes(platform)));
      }}
    />
  );
}
