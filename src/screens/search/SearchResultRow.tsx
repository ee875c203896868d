import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { CARD_PADDING } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { ProjectIcon } from "../../components/ProjectIcon";
import { Column, Row } from "../../components/Stack";
import { Stars } from "../../components/Stars";
import { StatusGlyph } from "../../components/StatusGlyph";
import { Touchable } from "../../components/Touchable";
import {
  findExcerpt,
  findTermsOutside,
} from "../../database/search/highlightMatches";
import type { SearchResult } from "../../database/search/searchRecords";
import { useLayout } from "../../hooks/useLayout";
import { joinDetails } from "../../i18n/joinDetails";
import { useFormatters } from "../../state/contexts";
import { SPACING, TYPOGRAPHY } from "../../theme/tokens";
import { HighlightedText } from "./HighlightedText";

const LEADING_SIZE = 22;

interface ResultLayoutProps {
  terms: string[];
  leading: ReactNode;
  title: string;
  /** Searched for the terms that the title lacks. */
  text: string;
  /** The facts under the title. */
  details: (string | undefined)[];
  onPress(): void;
}

function ResultLayout({
  terms,
  leading,
  title,
  text,
  details,
  onPress,
  children,
}: PropsWithChildren<ResultLayoutProps>): ReactNode {
  const { fontScale } = useLayout();
  const titleLineHeight = TYPOGRAPHY.bodyMedium.lineHeight * fontScale;
  const excerpt = findExcerpt(text, findTermsOutside(title, terms));
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={[styles.leading, { height: titleLineHeight }]}>
        {leading}
      </View>
      <Column grows gap="xs">
        <HighlightedText variant="bodyMedium" text={title} terms={terms} />
        {excerpt !== undefined && (
          <HighlightedText
            variant="label"
            color="textMuted"
            text={excerpt}
            terms={terms}
          />
        )}
        <Row gap="sm" wraps>
          {children}
          <AppText variant="caption" color="textMuted">
            {joinDetails(...details)}
          </AppText>
        </Row>
      </Column>
    </Touchable>
  );
}

interface SearchResultRowProps {
  result: SearchResult;
  terms: string[];
  /** By project id. Empty when the search is within one project. */
  projectNames: Map<string, string>;
}

export function SearchResultRow({
  result,
  terms,
  projectNames,
}: SearchResultRowProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatAge } = useFormatters();

  if (result.type === "project") {
    const { project } = result;
    return (
      <ResultLayout
        terms={terms}
        leading={<ProjectIcon project={project} size={LEADING_SIZE} />}
        title={project.name}
        text={project.bundleId ?? ""}
        details={[t("data.search.project")]}
        onPress={() => navigate("ProjectOverview", { projectId: project.id })}
      />
    );
  }
  if (result.type === "review") {
    const { review } = result;
    return (
      <ResultLayout
        terms={terms}
        leading={<Icon name="quote-left" color="textMuted" />}
        title={review.title}
        text={`${review.body} — ${review.nickname}`}
        details={[
          projectNames.get(review.projectId),
          t("data.search.review"),
          formatAge(review.createdDate),
        ]}
        onPress={() => navigate("ReviewDetail", { reviewId: review.id })}>
        <Stars rating={review.rating} size={10} />
      </ResultLayout>
    );
  }
  const { item, comment } = result;
  const otherTexts = [
    ...item.tags.map(tag => `#${tag}`),
    item.body,
    item.sourceRef ?? "",
  ];
  return (
    <ResultLayout
      terms={terms}
      leading={
        <View role="img" aria-label={t(`common.status.${item.status}`)}>
          <StatusGlyph status={item.status} />
        </View>
      }
      title={item.title}
      text={comment?.body ?? otherTexts.join(" ")}
      details={[
        projectNames.get(item.projectId),
        comment ? t("data.search.comment") : t(`common.kind.${item.kind}`),
        formatAge((comment ?? item).updatedAt),
      ]}
      onPress={() => navigate("ItemDetail", { itemId: item.id })}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
  },
  leading: {
    width: LEADING_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
