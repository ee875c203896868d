import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipGroup } from "../../components/Chip";
import { IconTile } from "../../components/Icon";
import { ProjectIcon } from "../../components/ProjectIcon";
import { PermissionSheet } from "../../components/sheets/PermissionSheet";
import { Column, Row } from "../../components/Stack";
import { showToast } from "../../components/toast";
import { storeAssetFile } from "../../database/assetFiles";
import type { Project } from "../../domain/records";
import { computeWashColor } from "../../domain/washColor";
import { useAction } from "../../hooks/useAction";
import { PermissionDeniedError } from "../../platform/files";
import { useServices } from "../../state/contexts";

/** Three pixels for each point of the largest icon on screen. */
const ICON_PIXELS = 192;

interface IconFieldProps {
  project: Pick<Project, "name" | "iconAssetId">;
  onChange(icon: Pick<Project, "iconAssetId" | "washColor">): void;
}

export function IconField({ project, onChange }: IconFieldProps): ReactNode {
  const { t } = useTranslation();
  const { files, pickers } = useServices();
  const [isAccessDenied, setIsAccessDenied] = useState(false);

  const chooseIcon = useAction(
    async () => {
      const [photo] = await pickers.pickPhotos({
        allowsMultiple: false,
        maxDimension: ICON_PIXELS,
      });
      if (photo) {
        const washColor = computeWashColor(await files.readBytes(photo.path));
        const { assetId } = await storeAssetFile(files, photo);
        onChange({ iconAssetId: assetId, washColor });
      }
    },
    {
      onError: error =>
        error instanceof PermissionDeniedError
          ? setIsAccessDenied(true)
          : showToast({
              message: t("projects.editor.iconUnreadable"),
              isError: true,
            }),
    },
  );

  return (
    <Row gap="lg">
      {project.iconAssetId || project.name.trim() ? (
        <ProjectIcon project={project} size={64} />
      ) : (
        <IconTile name="image" size={64} />
      )}
      <Column grows>
        <ChipGroup>
          <Chip
            icon="image"
            label={t(
              project.iconAssetId
                ? "projects.editor.changeIcon"
                : "projects.editor.chooseIcon",
            )}
            onPress={chooseIcon.run}
          />
          {project.iconAssetId && (
            <Chip
              label={t("common.remove")}
              accessibilityLabel={t("projects.editor.removeIcon")}
              onPress={() => onChange({ iconAssetId: null, washColor: null })}
            />
          )}
        </ChipGroup>
      </Column>
      {isAccessDenied && (
        <PermissionSheet
          permission="photos"
          onClose={() => setIsAccessDenied(false)}
        />
      )}
    </Row>
  );
}
