import { useDeferredValue, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { IconButton } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { QueryView } from "../../components/QueryView";
import { ReadableColumn, Screen } from "../../components/Screen";
import { Row } from "../../components/Stack";
import { readProjects } from "../../database/queries/projectSummaries";
import type { SearchResponse } from "../../database/search/searchRecords";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { SPACING } from "../../theme/tokens";
import type { ScreenProps } from "../routes";
import { SearchField } from "./SearchField";
import { SearchResults } from "./SearchResults";
import { useSearch } from "./useSearch";

const NO_PROJECT_NAMES = new Map<string, string>();

export function SearchScreen({
  navigation,
  route,
}: ScreenProps<"Search">): ReactNode {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const [text, setText] = useState("");
  const query = useDeferredValue(text).trim();
  const search = useSearch(query, projectId);
  const { data: projectNames = NO_PROJECT_NAMES } = useDatabaseQuery({
    key: ["projectNames"],
    dependsOn: ["project"],
    read: async handle =>
      new Map((await readProjects(handle)).map(({ id, name }) => [id, name])),
  });
  const projectName = projectId && projectNames.get(projectId);

  function renderResponse(response: SearchResponse): ReactNode {
    const hasTerms = response.terms.length > 0;
    if (response.results.length > 0 || (hasTerms && response.isIndexing)) {
      return (
        <SearchResults
          response={response}
          projectNames={projectId ? NO_PROJECT_NAMES : projectNames}
        />
      );
    }
    const state = hasTerms ? "noMatch" : "empty";
    const searchAllAction = {
      label: t("data.search.noMatch.searchAll"),
      onPress: () => navigation.setParams({ projectId: undefined }),
    };
    return (
      <EmptyState
        icon="magnifying-glass"
        title={t(`data.search.${state}.title`)}
        message={t(`data.search.${state}.message`, { query })}
        secondaryAction={hasTerms && projectId ? searchAllAction : undefined}
      />
    );
  }

  return (
    <Screen>
      <ReadableColumn>
        <Row gap="sm" style={styles.header}>
          <IconButton
            icon="chevron-left"
            label={t("common.back")}
            onPress={navigation.goBack}
          />
          <SearchField
            autoFocus
            value={text}
            placeholder={
              projectName
                ? t("data.search.projectPlaceholder", { name: projectName })
                : t("data.search.placeholder")
            }
            onChange={setText}
          />
        </Row>
        <KeyboardAvoidingView
          automaticOffset
          behavior="padding"
          style={styles.body}>
          <QueryView query={search} skeleton={[64, 64, 64, 64]}>
            {renderResponse}
          </QueryView>
        </KeyboardAvoidingView>
      </ReadableColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  body: { flex: 1 },
});
