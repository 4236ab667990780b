import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useServices } from "../../app/providers/servicesContext";
import { createDiscovery, type Discovery } from "./controller";

/** Scans once on mount. Losing the focus cancels the scan, and regaining it starts none. */
export function useDiscovery(): Discovery {
  const services = useServices();
  const [discovery] = useState(() => createDiscovery(services));
  useEffect(() => void discovery.scan(), [discovery]);
  useFocusEffect(useCallback(() => discovery.cancel, [discovery]));
  return discovery;
}
