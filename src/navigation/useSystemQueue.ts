import { useNavigation, useNavigationState } from "@react-navigation/native";
import pLimit from "p-limit";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../components/toast";
import { useDatabase, useServices } from "../state/contexts";
import { applyQueue } from "../system/applyQueue";

/**
 * Applies shared images and dictated bugs at launch and on each return to the
 * app, and opens the share screen for those that need the user, one at a time.
 */
export function useSystemQueue(): void {
  const { t } = useTranslation();
  const { system, files } = useServices();
  const database = useDatabase();
  const navigation = useNavigation();
  const [enqueue] = useState(() => pLimit(1));
  const isShareOpen = useNavigationState(state =>
    state.routes.some(route => route.name === "Share"),
  );

  useEffect(() => {
    // Applying the open entry now would override what the user is choosing.
    if (isShareOpen) {
      return;
    }
    let isActive = true;
    async function drainQueue(): Promise<void> {
      const [entry] = isActive ? await applyQueue(database, files) : [];
      if (entry && isActive) {
        navigation.navigate("Share", { entry });
      }
    }
    function startDrain(): void {
      enqueue(drainQueue).catch(() =>
        showToast({ message: t("system.share.queueFailed"), isError: true }),
      );
    }

    startDrain();
    const unsubscribe = system.subscribeToQueue(startDrain);
    return () => {
      isActive = false;
      unsubscribe();
    };
  }, [database, enqueue, files, isShareOpen, navigation, system, t]);
}
