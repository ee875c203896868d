import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationState,
  type PartialState,
} from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../components/toast";
import { useDatabase, useServices } from "../state/contexts";
import { parseLink } from "../system/links";
import { readLinkRoutes } from "./linkRoutes";

/** Opens `fixfinch://` links. A link only navigates: it never writes a record. */
export function useDeepLinks(): void {
  const { t } = useTranslation();
  const { system } = useServices();
  const { reader } = useDatabase();
  const navigation = useNavigation();

  const openLink = useEffectEvent(async (url: string) => {
    const link = parseLink(url);
    if (!link) {
      return showToast({ message: t("system.unknownLink"), isError: true });
    }
    switch (link.target) {
      case "trends":
        return navigation.navigate("Tabs", { screen: "Trends" }, { pop: true });
      case "search":
        return navigation.navigate("Search", {});
      case "new":
        // A composer that is already open has read its parameters, and would ignore new ones.
        return navigation.dispatch(
          StackActions.push("ItemComposer", link.fields),
        );
      default: {
        const linkRoutes = await readLinkRoutes(reader, link);
        // Its key keeps the tabs mounted.
        const { key, name, state } = navigation.getState()!.routes[0]!;
        const routes = [
          { key, name, state: state as PartialState<NavigationState> },
          ...linkRoutes,
        ];
        navigation.dispatch(
          CommonActions.reset({ index: routes.length - 1, routes }),
        );
      }
    }
  });

  useEffect(() => system.subscribeToLinks(url => openLink(url)), [system]);
}
