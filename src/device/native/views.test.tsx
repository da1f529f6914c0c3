import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { KitProvider } from '@/components/common';
import { confirmDate, pressMap } from '../../../test/app/actions';
import { animateToRegion } from '../../../test/app/mocks/reactNativeMaps';
import { nativeDevice } from '.';

const { MapView, DatePicker } = nativeDevice;

describe('MapView', () => {
  const POSITION = { lat: 42, lon: -71 };
  const COORDINATE = { latitude: 42, longitude: -71 };
  const PIN = { id: 'hotel', variant: 'pin', position: { lat: 10, lon: 20 } };

  function TestMap(props) {
    return <MapView accessibilityLabel="Course" isInteractive {...props} />;
  }

  test('opens on its content', () => {
    render(<TestMap markers={[PIN]} />);

    expect(screen.getByTestId('map').props.initialRegion).toMatchObject({
      latitude: 10,
      longitude: 20,
    });
  });

  test('keeps the view when the content changes', () => {
    render(<TestMap fitKey="a" />);
    animateToRegion.mockClear();

    screen.rerender(<TestMap fitKey="a" markers={[PIN]} />);

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  test('fits the content when fitKey changes', () => {
    render(<TestMap fitKey="a" />);

    screen.rerender(<TestMap fitKey="b" markers={[PIN]} />);

    expect(animateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({ latitude: 10, longitude: 20 }),
    );
  });

  test('reports the pressed position', () => {
    const onPress = jest.fn();
    render(<TestMap onPress={onPress} />);

    pressMap(POSITION);

    expect(onPress).toHaveBeenCalledWith(POSITION);
  });

  test('does not report a marker press as a map press', () => {
    const onPress = jest.fn();
    render(<TestMap onPress={onPress} />);

    fireEvent.press(screen.getByTestId('map'), {
      nativeEvent: { action: 'marker-press', coordinate: COORDINATE },
    });

    expect(onPress).not.toHaveBeenCalled();
  });

  test('reports the position of a dragged marker', () => {
    const onMarkerDragEnd = jest.fn();
    render(<TestMap markers={[PIN]} onMarkerDragEnd={onMarkerDragEnd} />);

    fireEvent(screen.getByTestId('map-marker'), 'dragEnd', {
      nativeEvent: { coordinate: COORDINATE },
    });

    expect(onMarkerDragEnd).toHaveBeenCalledWith('hotel', POSITION);
  });
});

describe('DatePicker', () => {
  function renderPicker(props) {
    return renderAsync(<DatePicker title="Race date" value="2030-04-15" {...props} />, {
      wrapper: KitProvider,
    });
  }

  function getSystemPickerOptions() {
    return Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getByTestId('date-picker').props;
  }

  test('confirms the selected calendar date', async () => {
    const onConfirm = jest.fn();
    await renderPicker({ onConfirm });

    await confirmDate('2030-05-01');

    expect(onConfirm.mock.calls).toEqual([['2030-05-01']]);
  });

  test('opens on minDate when the value is earlier', async () => {
    await renderPicker({ minDate: '2030-06-01' });

    const expectedDate = new Date(2030, 5, 1);
    expect(getSystemPickerOptions()).toMatchObject({
      value: expectedDate,
      minimumDate: expectedDate,
    });
  });
});
