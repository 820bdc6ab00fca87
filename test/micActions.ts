import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, flushPendingWork } from './userActions';

/** Longer than the time that recording continues for after a release. */
const RELEASE_WAIT_MS = 250;

/** `fireGestureHandler` always completes a gesture, so it cannot hold one. */
async function emitStateChange(oldState, state) {
  const { handlerTag } = getByGestureTestId('micHold');
  act(() =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state }),
  );
  await flushPendingWork();
}

export async function holdMic(durationMs = 1000) {
  await emitStateChange(State.BEGAN, State.ACTIVE);
  await advanceTime(durationMs);
}

export async function releaseMic() {
  await emitStateChange(State.ACTIVE, State.END);
  await advanceTime(RELEASE_WAIT_MS);
}

/** Ends the press as a slide or a system prompt does. */
export async function cancelMicPress() {
  await emitStateChange(State.ACTIVE, State.CANCELLED);
  await advanceTime(RELEASE_WAIT_MS);
}

export async function speakIntoMic() {
  await holdMic();
  await releaseMic();
}
