import { useState, type PropsWithChildren, type ReactNode } from "react";

import type { AssetFile } from "../../domain/records";
import { Row } from "../Stack";
import { AssetTile, isImageAsset } from "./AssetTile";
import { ImageViewer } from "./ImageViewer";

interface AssetGalleryProps {
  assets: AssetFile[];
  tileWidth?: number;
  tileHeight?: number;
  onRemove?(asset: AssetFile): void;
}

/** Tiles that open their images in the viewer. `children` follow the last tile. */
export function AssetGallery({
  assets,
  tileWidth,
  tileHeight,
  onRemove,
  children,
}: PropsWithChildren<AssetGalleryProps>): ReactNode {
  const [openAssetId, setOpenAssetId] = useState<string>();
  const images = assets.filter(isImageAsset);
  const openIndex = images.findIndex(image => image.assetId === openAssetId);
  return (
    <Row gap="sm" wraps>
      {assets.map(asset => (
        <AssetTile
          key={asset.assetId}
          asset={asset}
          width={tileWidth}
          height={tileHeight}
          onOpenImage={() => setOpenAssetId(asset.assetId)}
          onRemove={onRemove && (() => onRemove(asset))}
        />
      ))}
      {children}
      {openIndex >= 0 && (
        <ImageViewer
          images={images}
          initialIndex={openIndex}
          onRemove={onRemove}
          onClose={() => setOpenAssetId(undefined)}
        />
      )}
    </Row>
  );
}
