import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RouteProps } from "../app/navigation/types";
import { QueryContent } from "../components/QueryContent";
import { SheetLayout } from "../components/SheetLayout";
import { useVenueShare } from "../features/sharing/hooks";
import { SharePanel } from "../features/sharing/SharePanel";

export function ShareVenueScreen({ route }: RouteProps<"ShareVenue">): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetLayout title={t("sharing.shareVenue")}>
      <QueryContent query={useVenueShare(route.params.profileId)}>
        {(share) => <SharePanel {...share} />}
      </QueryContent>
    </SheetLayout>
  );
}
