import { useEffect, useState, type ReactElement } from "react";
import {
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  useColorScheme,
} from "react-native";
import type { WidgetConfigurationScreenProps } from "react-native-android-widget";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { RADII, SPACING, THEMES, TYPOGRAPHY } from "../../../theme/tokens";
import type { SnapshotProject } from "../../systemSnapshot";
import {
  createWidgetI18n,
  getProjectKey,
  readSnapshotProjects,
  renderWidget,
  type WidgetServices,
} from "./renderWidget";

/** The launcher shows this when a widget is added or edited. It runs outside `App`, without the database. */
export function WidgetConfiguration({
  services,
  widgetInfo,
  renderWidget: drawWidget,
  setResult,
}: WidgetConfigurationScreenProps & {
  services: WidgetServices;
}): ReactElement {
  const [{ t }] = useState(() => createWidgetI18n(services));
  const { colors } = THEMES[useColorScheme() === "dark" ? "dark" : "light"];
  const [projects, setProjects] = useState<SnapshotProject[]>([]);
  useEffect(() => {
    readSnapshotProjects(services.files).then(setProjects);
  }, [services]);

  const projectKey = getProjectKey(widgetInfo.widgetId);
  const chosenId = services.storage.getString(projectKey) ?? "";
  const options = [
    { id: "", name: t("system.widgets.lastUsedProject") },
    ...projects,
  ];

  async function chooseProject(projectId: string): Promise<void> {
    services.storage.set(projectKey, projectId);
    drawWidget(await renderWidget(services, widgetInfo));
    setResult("ok");
  }

  return (
    <SafeAreaProvider>
      <SafeAreaView
        style={[styles.screen, { backgroundColor: colors.background }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" style={[styles.title, { color: colors.text }]}>
            {t("system.widgets.chooseProject")}
          </Text>
          {options.map(({ id, name }) => (
            <Pressable
              key={id}
              role="radio"
              aria-checked={id === chosenId}
              onPress={() => chooseProject(id)}
              style={({ pressed }) => [
                styles.option,
                {
                  backgroundColor: pressed ? colors.surfaceInset : colors.card,
                  borderColor: id === chosenId ? colors.accent : colors.border,
                },
              ]}>
              <Text style={[TYPOGRAPHY.bodyMedium, { color: colors.text }]}>
                {name}
              </Text>
            </Pressable>
          ))}
        </ScrollView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: SPACING.sm, padding: SPACING.lg },
  title: { ...TYPOGRAPHY.display, marginBottom: SPACING.sm },
  option: { padding: SPACING.lg, borderWidth: 1, borderRadius: RADII.card },
});
