import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useVenueSession } from "../../app/providers/sessionContext";
import { Callout } from "../../components/Callout";
import { PressTarget } from "../../components/PressTarget";
import type { SlideFailure } from "../../protocols/slides/errors";
import { useOpenSlideSetup, useSlideAddress } from "./hooks";
import { SlideMessage } from "./SlideMessage";

function getProblemKey(failure: SlideFailure) {
  switch (failure) {
    case "loginMissing":
    case "loginRejected":
    case "unrecognized":
    case "updatesBlocked":
      return failure;
    default:
      return "unreachable";
  }
}

interface SlideFailureNoticeProps {
  failure: SlideFailure;
  /** "banner" sits above slides that remain visible; the others replace them. */
  layout: "full" | "embedded" | "banner";
}

export function SlideFailureNotice({ failure, layout }: SlideFailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { slides } = useVenueSession();
  const address = useSlideAddress();
  const openSetup = useOpenSlideSetup();
  const problemKey = getProblemKey(failure);
  const isLogin = problemKey === "loginMissing" || problemKey === "loginRejected";
  const title = t(`slides.problem.${problemKey}.title`);
  const icon = isLogin ? "key-outline" : "cloud-offline-outline";

  if (layout === "banner") {
    const message = t(isLogin ? "slides.tapToLogIn" : "slides.tapToRetry");
    return (
      <PressTarget label={`${title}. ${message}`} onPress={isLogin ? openSetup : slides.retry}>
        <Callout tone={isLogin ? "warning" : "danger"} icon={icon} title={title} message={message} />
      </PressTarget>
    );
  }
  const retryAction = { title: t("common.retry"), onPress: slides.retry };
  const setupAction = { title: t(isLogin ? "slides.enterLogin" : "common.edit"), onPress: openSetup };
  return (
    <SlideMessage
      icon={icon}
      title={title}
      message={t(`slides.problem.${problemKey}.message`, { address })}
      actions={isLogin ? [setupAction] : [setupAction, retryAction]}
      isEmbedded={layout === "embedded"}
    />
  );
}
