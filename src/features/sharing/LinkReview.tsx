import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Callout } from "../../components/Callout";
import { EditorLoader } from "../../components/form/EditorSheet";
import { SheetLayout } from "../../components/SheetLayout";
import { StateMessage } from "../../components/StateMessage";
import { createUniqueName } from "../../shared/validation/name";
import { ProfileForm } from "../profiles/ProfileForm";
import { useLinkReviewData } from "./hooks";
import { ImportForm } from "./ImportForm";

interface LinkReviewProps {
  link: string;
  onPasteAnother(): void;
}

export function LinkReview({ link, onPasteAnother }: LinkReviewProps): ReactNode {
  const { t } = useTranslation();
  const title = t("sharing.reviewTitle");
  return (
    <EditorLoader title={title} query={useLinkReviewData(link)}>
      {({ parsedLink, siblingNames }) => {
        switch (parsedLink.kind) {
          case "venue":
            return <ImportForm venue={parsedLink.venue} siblingNames={siblingNames} />;
          case "obs":
            return (
              <ProfileForm
                title={title}
                siblingNames={siblingNames}
                initialValues={{
                  ...parsedLink.connectInfo,
                  name: createUniqueName(t("sharing.defaultName"), siblingNames),
                }}
                header={
                  <Callout
                    tone="neutral"
                    icon="link"
                    title={t("sharing.obsNoticeTitle")}
                    message={t("sharing.obsNoticeMessage")}
                  />
                }
              />
            );
          case "invalid":
            return (
              <SheetLayout title={title}>
                <StateMessage
                  icon="unlink-outline"
                  title={t(`sharing.problems.${parsedLink.problem}.title`)}
                  message={t(`sharing.problems.${parsedLink.problem}.message`)}
                  action={{ title: t("sharing.pasteAnother"), variant: "secondary", onPress: onPasteAnother }}
                />
              </SheetLayout>
            );
        }
      }}
    </EditorLoader>
  );
}
