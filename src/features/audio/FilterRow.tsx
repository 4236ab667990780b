import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useVenueSession } from "../../app/providers/sessionContext";
import type { IconName } from "../../components/Icon";
import { ToggleRow } from "../../components/ListRow";
import type { InputFilter } from "../../protocols/obs/audio";
import { useObsFailureToast } from "../connection/hooks";
import { useAudioState, useIsAudioReady } from "./hooks";
import { selectIsFilterEnabled } from "./state";

/** OBS's built-in audio filters, by kind. */
const FILTER_ICONS = {
  basic_eq_filter: "options-outline",
  compressor_filter: "contract-outline",
  expander_filter: "expand-outline",
  gain_filter: "volume-high-outline",
  invert_polarity_filter: "swap-vertical-outline",
  limiter_filter: "speedometer-outline",
  noise_gate_filter: "pulse-outline",
  noise_suppress_filter: "ear-outline",
  upward_compressor_filter: "trending-up-outline",
  vst_filter: "extension-puzzle-outline",
} as const satisfies Record<string, IconName>;

function isBuiltInKind(kind: string): kind is keyof typeof FILTER_ICONS {
  return Object.hasOwn(FILTER_ICONS, kind);
}

export function FilterRow({ inputName, filter }: { inputName: string; filter: InputFilter }): ReactNode {
  const { t } = useTranslation();
  const { audio } = useVenueSession();
  const toastFailure = useObsFailureToast();
  // OBS appends a version to the kind of a revised filter, as in noise_suppress_filter_v2.
  const kind = filter.kind.replace(/_v\d+$/, "");
  return (
    <ToggleRow
      role="switch"
      title={filter.name}
      detail={isBuiltInKind(kind) ? t(`audio.filters.kinds.${kind}`) : undefined}
      icon={isBuiltInKind(kind) ? FILTER_ICONS[kind] : "funnel-outline"}
      isChecked={useAudioState((state) => selectIsFilterEnabled(state, inputName, filter.name))}
      disabled={!useIsAudioReady()}
      onChange={(isEnabled) => toastFailure(audio.setFilterEnabled(inputName, filter.name, isEnabled))}
    />
  );
}
