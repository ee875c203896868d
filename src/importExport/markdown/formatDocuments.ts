// The headings are part of the format, so they are English in every language of the app.
import type {
  Attachment,
  Comment,
  Item,
  Project,
  Release,
  TriageEntry,
} from "../../domain/records";
import { formatFrontMatter } from "./frontMatter";
import { FORMAT_VERSION } from "./layout";
import { formatSections } from "./sections";

/** An asset in the archive. `path` is relative to the document that refers to it. */
export interface ExportedAsset {
  path: string;
  sizeBytes: number;
}

export interface ExportedAttachment extends Attachment {
  /** Null when the file is missing from the export. */
  path: string | null;
}

function escapeInlineText(text: string): string {
  return text.replace(/\s+/g, " ").replace(/[\\`*_[\]<>&~]/g, "\\$&");
}

function formatAttachmentLink(attachment: ExportedAttachment): string {
  const name = escapeInlineText(attachment.fileName);
  if (attachment.path === null) {
    return `- ${name} (missing from this export)`;
  }
  const imagePrefix = attachment.mimeType.startsWith("image/") ? "!" : "";
  return `- ${imagePrefix}[${name}](${attachment.path})`;
}

export function formatProjectDocument(
  project: Project,
  icon: ExportedAsset | undefined,
): string {
  const frontMatter = formatFrontMatter({
    fixfinchFormat: FORMAT_VERSION,
    name: project.name,
    bundleId: project.bundleId,
    storeAppId: project.storeAppId,
    sku: project.sku,
    platforms: project.platforms,
    washColor: project.washColor,
    icon: project.iconAssetId && {
      path: icon?.path ?? null,
      sizeBytes: icon?.sizeBytes ?? null,
      assetId: project.iconAssetId,
    },
    createdAt: project.createdAt,
    updatedAt: project.updatedAt,
    id: project.id,
  });
  const iconLink = icon ? `\n![Icon](${icon.path})\n` : "";
  return `${frontMatter}\n# ${escapeInlineText(project.name)}\n${iconLink}`;
}

export function formatReleaseDocument(release: Release): string {
  const { version, state, targetDate, releasedAt, changelog } = release;
  const frontMatter = formatFrontMatter({
    version,
    state,
    targetDate,
    releasedAt,
    createdAt: release.createdAt,
    updatedAt: release.updatedAt,
    id: release.id,
  });
  const sections =
    changelog === null
      ? []
      : [
          {
            name: "changelog",
            attributes: {},
            heading: "Changelog",
            text: changelog,
          },
        ];
  return frontMatter + formatSections(release.notes, sections);
}

export function formatItemDocument(
  item: Item,
  comments: Comment[],
  attachments: ExportedAttachment[],
): string {
  const hasAttachments = attachments.length > 0;
  const frontMatter = formatFrontMatter({
    title: item.title,
    kind: item.kind,
    status: item.status,
    severity: item.severity,
    priority: item.priority,
    tags: item.tags,
    platforms: item.platforms,
    effort: item.effort,
    staged: item.staged,
    releaseId: item.releaseId,
    source: item.source,
    sourceRef: item.sourceRef,
    createdAt: item.createdAt,
    updatedAt: item.updatedAt,
    id: item.id,
    projectId: item.projectId,
    attachments: hasAttachments
      ? attachments.map(attachment => ({
          fileName: attachment.fileName,
          path: attachment.path,
          mimeType: attachment.mimeType,
          sizeBytes: attachment.sizeBytes,
          assetId: attachment.assetId,
          createdAt: attachment.createdAt,
          updatedAt: attachment.updatedAt,
          id: attachment.id,
        }))
      : undefined,
  });
  const attachmentSection = {
    name: "attachments",
    attributes: {},
    heading: "Attachments",
    text: attachments.map(formatAttachmentLink).join("\n"),
  };
  const commentSections = comments.map(
    ({ id, createdAt, updatedAt, body }) => ({
      name: "comment",
      attributes: { id, createdAt, updatedAt },
      heading: `Comment, ${createdAt.slice(0, 16).replace("T", " ")} UTC`,
      text: body,
    }),
  );
  return (
    frontMatter +
    formatSections(item.body, [
      ...(hasAttachments ? [attachmentSection] : []),
      ...commentSections,
    ])
  );
}

/** JSON, because thousands of entries in one YAML file would block the UI for seconds. */
export function formatTriageDocument(entries: TriageEntry[]): string {
  const rows = entries.map(entry => ({
    source: entry.source,
    sourceRef: entry.sourceRef,
    itemId: entry.itemId,
    dismissedAt: entry.dismissedAt,
    updatedAt: entry.updatedAt,
    id: entry.id,
  }));
  return `${JSON.stringify(rows, null, 2)}\n`;
}
