import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, StyleSheet, View } from "react-native";
import { usePalette } from "../../app/theme";
import { HeaderTextButton } from "../../components/HeaderBar";
import { PageLayout } from "../../components/PageLayout";
import type { PinPrompt } from "./controller";
import { PinChallenge } from "./PinChallenge";

interface PinPromptOverlayProps {
  prompt: PinPrompt;
  isUnderStatusBar: boolean;
}

/** The keypad of `lock.requirePin`. It covers the focused route; a route of its own would end an unlock. */
export function PinPromptOverlay({ prompt, isUnderStatusBar }: PinPromptOverlayProps): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = usePalette().canvas;
  const cancel = (): void => prompt.close(false);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      prompt.close(false);
      return true;
    });
    return subscription.remove;
  }, [prompt]);

  return (
    <View
      role="dialog"
      aria-modal
      onAccessibilityEscape={cancel}
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
    >
      <PageLayout
        title={t("lock.title")}
        leading={<HeaderTextButton title={t("common.cancel")} onPress={cancel} />}
        isUnderStatusBar={isUnderStatusBar}
      >
        <PinChallenge
          key={prompt.profile.id}
          profile={prompt.profile}
          onVerified={() => prompt.close(true)}
        />
      </PageLayout>
    </View>
  );
}
