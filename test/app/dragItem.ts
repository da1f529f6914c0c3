import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const VIEW_SIZE = 100;

/** Jest has no layout, so this puts the target at the origin and every other target far from it. */
function mockLayout(targetId: string) {
  const measureAt = (pageY: number) => (callback) => callback(0, 0, VIEW_SIZE, VIEW_SIZE, 0, pageY);
  jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue({ measure: measureAt(0) });
  jest.mocked(View.prototype.measure).mockImplementation(function (callback) {
    measureAt(this.props.testID === `drop-target-${targetId}` ? 0 : 10 * VIEW_SIZE)(callback);
  });
}

/** Emits the native events of a drag. `fireGestureHandler` would end it before any measurement. */
export async function dragItem(itemId: string, targetId: string) {
  mockLayout(targetId);
  const { handlerTag } = getByGestureTestId(`drag-${itemId}`);
  const emitStateChange = (oldState, state) =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', {
      handlerTag,
      oldState,
      state,
      absoluteX: 50,
      absoluteY: 50,
    });

  emitStateChange(State.UNDETERMINED, State.BEGAN);
  emitStateChange(State.BEGAN, State.ACTIVE);
  await screen.findByTestId('drop-highlight');
  emitStateChange(State.ACTIVE, State.END);
}
