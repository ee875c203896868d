import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FIELD_LIMITS } from "../../../api/generated/fieldLimits";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Chip, ChipGroup } from "../../../components/Chip";
import { Sheet } from "../../../components/sheets/Sheet";
import { TextField } from "../../../components/TextField";
import { readTags } from "../../../database/queries/itemList";
import { toggleValue } from "../../../domain/toggleValue";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";

const MAX_SUGGESTION_COUNT = 30;
const { tags: MAX_TAG_COUNT, tagsEntry: MAX_TAG_LENGTH } =
  FIELD_LIMITS.ItemData;

interface TagSheetProps {
  title: string;
  projectId: string;
  initialTags: string[];
  /** False for a filter, which offers only the tags in use. */
  canCreate: boolean;
  onChange(tags: string[]): void;
  onClose(): void;
}

export function TagSheet({
  title,
  projectId,
  initialTags,
  canCreate,
  onChange,
  onClose,
}: TagSheetProps): ReactNode {
  const { t } = useTranslation();
  // Read once per opening, so that the chips do not move while they are toggled.
  const { data: projectTags } = useDatabaseQuery({
    key: ["tags", projectId],
    dependsOn: [],
    read: handle => readTags(handle, projectId),
  });
  const [leadingTags, setLeadingTags] = useState(initialTags);
  const [selectedTags, setSelectedTags] = useState(initialTags);
  const [input, setInput] = useState("");
  const [error, setError] = useState<string>();

  const typedTag = input.trim().replace(/\s+/g, " ");
  const searchText = typedTag.toLowerCase();
  const matches = [...new Set([...leadingTags, ...(projectTags ?? [])])].filter(
    tag => tag.toLowerCase().includes(searchText),
  );
  const exactMatch = matches.find(tag => tag.toLowerCase() === searchText);
  const isNewTag = canCreate && typedTag !== "" && !exactMatch;

  /** Returns false when `tag` is over a limit. */
  function toggleTag(tag: string): boolean {
    const tags = toggleValue(selectedTags, tag);
    if (tag.length > MAX_TAG_LENGTH && !matches.includes(tag)) {
      setError(t("common.errors.tooLong", { limit: MAX_TAG_LENGTH }));
      return false;
    }
    if (tags.length > MAX_TAG_COUNT) {
      setError(t("items.tags.tooMany", { limit: MAX_TAG_COUNT }));
      return false;
    }
    if (typedTag !== "") {
      setLeadingTags([...leadingTags, tag]);
    }
    setSelectedTags(tags);
    setInput("");
    setError(undefined);
    onChange(tags);
    return true;
  }

  function selectTypedTag(): boolean {
    const tag = isNewTag ? typedTag : exactMatch;
    if (tag && !selectedTags.includes(tag)) {
      return toggleTag(tag);
    }
    setInput("");
    return true;
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          grows
          label={t("common.done")}
          onPress={() => selectTypedTag() && onClose()}
        />
      }>
      <TextField
        label={t(canCreate ? "items.tags.findOrAdd" : "items.tags.find")}
        value={input}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        onChangeText={setInput}
        onSubmitEditing={selectTypedTag}
      />
      <ChipGroup>
        {matches
          .slice(0, leadingTags.length + MAX_SUGGESTION_COUNT)
          .map(tag => (
            <Chip
              key={tag}
              role="checkbox"
              label={tag}
              icon={selectedTags.includes(tag) ? "check" : "tag"}
              isSelected={selectedTags.includes(tag)}
              onPress={() => toggleTag(tag)}
            />
          ))}
        {isNewTag && (
          <Chip
            icon="plus"
            iconColor="accent"
            label={t("items.tags.add", { tag: typedTag })}
            onPress={selectTypedTag}
          />
        )}
      </ChipGroup>
      {projectTags && matches.length === 0 && !isNewTag && (
        <AppText color="textMuted">
          {t(typedTag ? "items.tags.noMatch" : "items.tags.empty")}
        </AppText>
      )}
    </Sheet>
  );
}
