import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RouteProps } from "../app/navigation/types";
import { ScrollContent } from "../components/ScrollContent";
import { SheetLayout } from "../components/SheetLayout";
import { useSlideState, useSlideUpdates } from "../features/slides/hooks";
import { ServiceList } from "../features/slides/ServiceList";
import { SlideFailureNotice } from "../features/slides/SlideFailureNotice";
import { selectFailure } from "../features/slides/state";

export function SlideServiceScreen({ navigation }: RouteProps<"SlideService">): ReactNode {
  const { t } = useTranslation();
  const failure = useSlideState(selectFailure);
  useSlideUpdates();
  return (
    <SheetLayout title={t("slides.service")}>
      <ScrollContent>
        {failure && <SlideFailureNotice failure={failure} layout="banner" />}
        <ServiceList onSelect={navigation.goBack} />
      </ScrollContent>
    </SheetLayout>
  );
}
