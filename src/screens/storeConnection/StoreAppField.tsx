import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/Card";
import { IconTile } from "../../components/Icon";
import { ListRow, type ListRowProps } from "../../components/ListRow";
import { Section } from "../../components/Section";
import {
  OptionSheet,
  type SheetOption,
} from "../../components/sheets/OptionSheet";
import type { Project } from "../../domain/records";
import { useProjects } from "../../hooks/useProjects";
import { useStoreConnection } from "../../hooks/useStoreConnection";
import { StoreAppIcon } from "./StoreAppIcon";

interface StoreAppFieldProps {
  storeAppId: string | null;
  onChange(
    app: Pick<Project, "name" | "bundleId" | "storeAppId" | "sku"> | null,
  ): void;
}

export function StoreAppField({
  storeAppId,
  onChange,
}: StoreAppFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isConnected, apps } = useStoreConnection();
  const { data: projects = [] } = useProjects();
  const [initialAppId] = useState(storeAppId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // An app in two projects would count twice in the Inbox and in totals.
  const availableApps = apps.filter(
    ({ id }) =>
      id === initialAppId ||
      !projects.some(project => project.storeAppId === id),
  );
  const options: SheetOption<string | null>[] = [
    {
      value: null,
      label: t("storeConnection.field.notLinked"),
      leading: <IconTile name="link-slash" size={36} />,
    },
    ...availableApps.map(app => ({
      value: app.id,
      label: app.name,
      description: app.bundleId ?? undefined,
      leading: <StoreAppIcon app={app} />,
    })),
  ];

  function selectApp(appId: string | null): void {
    const app = apps.find(({ id }) => id === appId);
    onChange(
      app
        ? {
            name: app.name,
            bundleId: app.bundleId,
            sku: app.sku,
            storeAppId: app.id,
          }
        : null,
    );
  }

  function getRowContent(): ListRowProps {
    const app = apps.find(({ id }) => id === storeAppId);
    if (app) {
      return {
        leading: <StoreAppIcon app={app} />,
        title: app.name,
        subtitle: app.bundleId ?? undefined,
      };
    }
    if (storeAppId) {
      return {
        icon: "link",
        title: t("storeConnection.field.linkedElsewhere"),
        subtitle: t("storeConnection.field.linkedElsewhereHint", {
          appId: storeAppId,
        }),
      };
    }
    return {
      icon: isConnected ? "link" : "key",
      title: t(
        isConnected
          ? "storeConnection.field.notLinked"
          : "storeConnection.connect",
      ),
      subtitle: t("storeConnection.field.notLinkedHint"),
    };
  }

  const isRelinking = !!initialAppId && initialAppId !== storeAppId;
  return (
    <Section
      title={t("storeConnection.field.title")}
      footnote={
        isRelinking ? t("storeConnection.field.changeWarning") : undefined
      }>
      <RowGroup>
        <ListRow
          iconColor="info"
          {...getRowContent()}
          onPress={() =>
            isConnected || storeAppId
              ? setIsSheetOpen(true)
              : navigation.navigate("StoreConnection")
          }
        />
      </RowGroup>
      {isSheetOpen && (
        <OptionSheet
          title={t("storeConnection.field.title")}
          options={options}
          value={storeAppId}
          onSelect={selectApp}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
