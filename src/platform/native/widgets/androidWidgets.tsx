// On iOS the library does nothing, and WidgetKit draws the widgets.
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from "react-native-android-widget";
import {
  getProjectKey,
  renderWidget,
  WIDGET_KINDS,
  type WidgetServices,
} from "./renderWidget";
import { WidgetConfiguration } from "./WidgetConfiguration";

/** Call it from the entry file: the launcher starts JavaScript without rendering `App`. */
export function registerAndroidWidgets(services: WidgetServices): void {
  registerWidgetTaskHandler(async task => {
    if (task.widgetAction === "WIDGET_DELETED") {
      services.storage.remove(getProjectKey(task.widgetInfo.widgetId));
    } else {
      task.renderWidget(await renderWidget(services, task.widgetInfo));
    }
  });
  registerWidgetConfigurationScreen(props => (
    <WidgetConfiguration services={services} {...props} />
  ));
}

export async function redrawAndroidWidgets(
  services: WidgetServices,
): Promise<void> {
  for (const widgetName of Object.keys(WIDGET_KINDS)) {
    await requestWidgetUpdate({
      widgetName,
      renderWidget: widget => renderWidget(services, widget),
    });
  }
}
