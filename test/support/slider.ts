import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

/** With the 26 pt thumb, a travel of 1000 pt. */
const SLIDER_WIDTH = 1026;

/**
 * Lays the slider out and starts a drag of its thumb. Distances are in thousandths of the travel.
 * `fireGestureHandler` always ends its gesture, so it cannot test what happens during one.
 */
export async function startSliderDrag(label: string) {
  const slider = await screen.findByRole("adjustable", { name: label, disabled: false });
  await act(async () => fireEvent(slider, "layout", { nativeEvent: { layout: { width: SLIDER_WIDTH } } }));
  const { handlerTag } = getByGestureTestId(label);

  function emit(eventName, event) {
    return act(async () => DeviceEventEmitter.emit(eventName, { handlerTag, translationX: 0, ...event }));
  }

  await emit("onGestureHandlerStateChange", { oldState: State.UNDETERMINED, state: State.BEGAN });
  await emit("onGestureHandlerStateChange", { oldState: State.BEGAN, state: State.ACTIVE });
  return {
    moveTo: (translationX: number) => emit("onGestureHandlerEvent", { state: State.ACTIVE, translationX }),
    release: () => emit("onGestureHandlerStateChange", { oldState: State.ACTIVE, state: State.END }),
  };
}
