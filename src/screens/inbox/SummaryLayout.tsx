import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { ProjectIcon } from "../../components/ProjectIcon";
import { Column, Row } from "../../components/Stack";
import type { Project } from "../../domain/records";
import { useLayout } from "../../hooks/useLayout";
import { joinDetails } from "../../i18n/joinDetails";
import { useFormatters } from "../../state/contexts";

interface SummaryLayoutProps {
  /** For a list that mixes projects. */
  project?: Project;
  origin: string;
  date: string;
  /** Replaces the age. */
  badge?: ReactNode;
  title: string;
  titleAccessory: ReactNode;
  text: string;
}

/** The three lines that every feedback card has. */
export function SummaryLayout({
  project,
  origin,
  date,
  badge,
  title,
  titleAccessory,
  text,
}: SummaryLayoutProps): ReactNode {
  const { formatAge } = useFormatters();
  const { hasLargeText } = useLayout();
  return (
    <Column gap="sm">
      {hasLargeText && badge && <Row>{badge}</Row>}
      <Row gap="sm">
        {project && <ProjectIcon project={project} size={22} />}
        <AppText variant="label" color="textMuted" grows numberOfLines={2}>
          {joinDetails(project?.name, origin)}
        </AppText>
        {!hasLargeText && badge}
        {!badge && (
          <AppText variant="label" color="textMuted" style={styles.age}>
            {formatAge(date)}
          </AppText>
        )}
      </Row>
      <Row gap="sm" wraps={hasLargeText} style={styles.titleLine}>
        <AppText variant="bodyMedium" grows={!hasLargeText} numberOfLines={3}>
          {title}
        </AppText>
        {titleAccessory && <Row style={styles.accessory}>{titleAccessory}</Row>}
      </Row>
      {text !== "" && (
        <AppText variant="label" color="textMuted" numberOfLines={3}>
          {text}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  titleLine: { alignItems: "flex-start" },
  accessory: { minHeight: 22, maxWidth: "100%" },
  age: { flexShrink: 0 },
});
