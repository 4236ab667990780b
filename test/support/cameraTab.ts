import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { writeCamera } from "../../src/features/cameras/storage";
import { openVenue } from "./app";
import { buildCamera } from "./testCamera";

/** Opens the Cameras tab of a venue with one camera for each of `cameraOverrides`. */
export async function openCamerasTab(cameraOverrides, venueOptions = {}) {
  const venue = await openVenue({
    ...venueOptions,
    tab: "Cameras",
    seed: (database, profileId) =>
      database.transact(async (transaction) => {
        for (const overrides of cameraOverrides)
          await writeCamera(transaction, profileId, buildCamera(overrides));
      }),
  });
  await screen.findByLabelText("Pan and tilt");
  return venue;
}

/** Puts a finger down and drags it. Unlike `fireGestureHandler`, it leaves the gesture in progress. */
export async function beginGesture(testId: string, translation = { translationX: 0, translationY: 0 }) {
  await act(async () => {});
  const { handlerTag } = getByGestureTestId(testId);
  const event = { handlerTag, numberOfPointers: 1, ...translation };
  const changeState = (oldState, state) =>
    DeviceEventEmitter.emit("onGestureHandlerStateChange", { ...event, oldState, state });
  const drag = () => DeviceEventEmitter.emit("onGestureHandlerEvent", { ...event, state: State.ACTIVE });

  changeState(State.UNDETERMINED, State.BEGAN);
  changeState(State.BEGAN, State.ACTIVE);
  drag();
  return {
    drag,
    release: () => changeState(State.ACTIVE, State.END),
    cancel: () => changeState(State.ACTIVE, State.CANCELLED),
  };
}

export function dragJoystickRight() {
  return beginGesture("joystick", { translationX: 200, translationY: 0 });
}
