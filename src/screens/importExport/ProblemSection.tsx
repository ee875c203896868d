import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "../../components/Section";
import { shortenText } from "../../domain/shortenText";
import { useFormatters } from "../../state/contexts";
import { ExpandableRows } from "./ExpandableRows";
import { useProblemMessage, type Problem } from "./useProblemMessage";

/** Lists records with the reason why each is skipped or adjusted. */
export function ProblemSection({
  title,
  problems,
}: {
  title: string;
  problems: Problem[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const getProblemMessage = useProblemMessage();

  function getTitle({ label, rowNumber }: Problem): string {
    const shortLabel = shortenText(label, 120);
    if (rowNumber === undefined) {
      return shortLabel;
    }
    return t(label ? "data.preview.labelledRow" : "data.preview.row", {
      number: rowNumber,
      label: shortLabel,
    });
  }

  return (
    problems.length > 0 && (
      <Section title={title} detail={formatNumber(problems.length)}>
        <ExpandableRows
          entries={problems}
          getRow={problem => ({
            title: getTitle(problem),
            subtitle: getProblemMessage({
              ...problem,
              value: shortenText(problem.value ?? ""),
            }),
          })}
        />
      </Section>
    )
  );
}
