import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import { Select } from '../forms';
import { CrashBoundary, Overlay, OverlayHost, Text } from '.';
import { ContentScrollView } from './ContentScrollView';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

describe('overlays', () => {
  function buildPage(overlayNames: string[]) {
    return (
      <OverlayHost>
        <Text>Page</Text>
        {overlayNames.map((name) => (
          <Overlay key={name}>
            <Text>{name}</Text>
          </Overlay>
        ))}
      </OverlayHost>
    );
  }

  function listAccessibleTexts() {
    return screen.getAllByText(/./).map(({ props }) => props.children);
  }

  test('screen readers reach only the topmost overlay', () => {
    render(buildPage([]));

    screen.rerender(buildPage(['Sheet', 'Picker']));

    expect(listAccessibleTexts()).toEqual(['Picker']);
  });

  test('screen readers reach the page again after the last overlay closes', () => {
    render(buildPage(['Sheet']));

    screen.rerender(buildPage([]));

    expect(listAccessibleTexts()).toEqual(['Page']);
  });
});

describe('a scroll view above the keyboard', () => {
  /** The viewport ends at 400 dp and is scrolled by 50 dp. */
  function renderWithFocusedInput({ inputBottom, containsInput = true }) {
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      getBoundingClientRect: () => ({ bottom: inputBottom }),
    });
    jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue({
      scrollTop: 50,
      contains: () => containsInput,
      getBoundingClientRect: () => ({ bottom: 400 }),
    });
    render(<ContentScrollView testID="scroll-view" />);
    DeviceEventEmitter.emit('keyboardDidShow', {});
  }

  afterEach(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

  test('scrolls a covered input into view, with room for its error', () => {
    renderWithFocusedInput({ inputBottom: 600 });

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 282 });
  });

  test('scrolls again when it is resized', () => {
    renderWithFocusedInput({ inputBottom: 600 });

    fireEvent(screen.getByTestId('scroll-view'), 'layout');

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(2);
  });

  test('does not scroll for a visible input', () => {
    renderWithFocusedInput({ inputBottom: 200 });

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });

  test('does not scroll for an input in another view', () => {
    renderWithFocusedInput({ inputBottom: 600, containsInput: false });

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});

test('a select opens in a sheet only for VoiceOver', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  render(
    <OverlayHost>
      <Select
        label="Sport"
        options={[{ value: 'run', label: 'Run' }]}
        value={null}
        onChange={jest.fn()}
      />
    </OverlayHost>,
  );

  await act(async () => fireEvent.press(screen.getByRole('button')));

  expect(screen.queryAllByRole('heading', { name: 'Sport' })).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
});

test('a crash hides the splash screen', () => {
  function CrashingScreen(): never {
    throw new Error('Render failed');
  }
  jest.mocked(console.error).mockImplementationOnce(() => undefined);

  render(
    <CrashBoundary>
      <CrashingScreen />
    </CrashBoundary>,
  );
  jest.mocked(console.error).mockClear();

  expect(SplashScreen.hide).toHaveBeenCalled();
});
