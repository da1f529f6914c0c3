import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getLocalMidnight } from '@taperline/domain/dates';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { AppState, Linking, Platform } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** Confirms `date` (`YYYY-MM-DD`) in the platform's open date picker. */
export async function confirmDate(date: string) {
  if (Platform.OS === 'android') {
    const [options] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
    await act(async () => options.onValueChange({}, getLocalMidnight(date)));
  } else {
    fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, getLocalMidnight(date));
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

export async function pickDate(trigger: ReactTestInstance, date: string) {
  await userEvent.press(trigger);
  await confirmDate(date);
}

/** Makes the next call of the document picker return a file with `name` and `content`. */
export function mockPickedFile(name: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ name, uri: file.uri, lastModified: 0 }] });
}

/** Delivers `url` to the running app. */
export async function openLink(url: string) {
  await act(async () => {
    for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) listener({ url });
  });
}

export function pressMap({ lat, lon }: { lat: number; lon: number }) {
  fireEvent.press(screen.getByTestId('map'), {
    nativeEvent: { coordinate: { latitude: lat, longitude: lon } },
  });
}

/** Emits the return to the foreground, which starts a sync. */
export async function resumeApp() {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
}
