import { File, Paths } from 'expo-file-system';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { mockPickedFile } from '../../../test/app/actions';
import { POSITION_TIMEOUT_MS } from '../device';
import { nativeDevice } from '.';

const { tokenStorage, filePicker, shareSheet, geolocation, reminders } = nativeDevice;

describe('tokenStorage', () => {
  test('reads the written token', async () => {
    await tokenStorage.writeToken('secret');

    expect(await tokenStorage.readToken()).toBe('secret');
  });

  test('reads null after deleteToken', async () => {
    await tokenStorage.writeToken('secret');
    await tokenStorage.deleteToken();

    expect(await tokenStorage.readToken()).toBeNull();
  });
});

describe('filePicker', () => {
  test('returns the name, size and bytes of the picked file', async () => {
    mockPickedFile('ride.fit', Uint8Array.of(14, 0, 255));

    const file = await filePicker.pickFile();

    expect(file).toMatchObject({ name: 'ride.fit', sizeBytes: 3 });
    expect([...(await file.readBytes())]).toEqual([14, 0, 255]);
  });

  test('returns null on cancel', async () => {
    expect(await filePicker.pickFile()).toBeNull();
  });
});

describe('shareSheet', () => {
  async function shareContent(name, content) {
    await shareSheet.shareFile({ name, mimeType: 'text/plain', content });
    return new File(jest.mocked(shareAsync).mock.lastCall[0]);
  }

  test('shares text as a file', async () => {
    const file = await shareContent('export.json', { text: '{"city":"Utö"}' });

    expect(await file.text()).toBe('{"city":"Utö"}');
  });

  test('shares a copy of an existing file under the given name', async () => {
    const capture = new File(Paths.cache, 'capture-1234.png');
    capture.write('pixels');

    const file = await shareContent('poster.png', { uri: capture.uri });

    expect([file.name, await file.text()]).toEqual(['poster.png', 'pixels']);
  });

  test('accepts a path without a URI scheme', async () => {
    const capture = new File(Paths.cache, 'capture-5678.png');
    capture.write('pixels');

    const file = await shareContent('poster.png', { uri: capture.uri.replace('file://', '') });

    expect(await file.text()).toBe('pixels');
  });

  test('replaces reserved characters in the file name', async () => {
    const file = await shareContent('10/20#1.gpx', { text: '' });

    expect(file.name).toBe('10-20-1.gpx');
  });

  test('deletes the previously shared file', async () => {
    const firstFile = await shareContent('first.json', { text: '1' });
    await shareContent('second.json', { text: '2' });

    expect(firstFile.exists).toBe(false);
  });
});

describe('geolocation', () => {
  function mockGrantedPosition(getPosition) {
    jest
      .mocked(Location.requestForegroundPermissionsAsync)
      .mockResolvedValueOnce({ granted: true });
    jest.mocked(Location.getCurrentPositionAsync).mockImplementationOnce(getPosition);
  }

  afterEach(() => jest.useRealTimers());

  test('returns the position when permission is granted', async () => {
    mockGrantedPosition(async () => ({ coords: { latitude: 42.2, longitude: -71.5 } }));

    expect(await geolocation.requestPosition()).toEqual({
      status: 'found',
      position: { lat: 42.2, lon: -71.5 },
    });
  });

  test('returns denied without permission', async () => {
    expect(await geolocation.requestPosition()).toEqual({ status: 'denied' });
  });

  test('returns unavailable when location services are off', async () => {
    mockGrantedPosition(() => Promise.reject(new Error('Location services are disabled')));

    expect(await geolocation.requestPosition()).toEqual({ status: 'unavailable' });
  });

  test('returns unavailable after the timeout', async () => {
    jest.useFakeTimers();
    mockGrantedPosition(() => new Promise(() => {}));

    const result = geolocation.requestPosition();
    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

    expect(await result).toEqual({ status: 'unavailable' });
  });
});

describe('reminders', () => {
  function buildReminder(id, hoursFromNow) {
    const dueAt = new Date(Date.now() + hoursFromNow * 3_600_000).toISOString();
    return { id, title: 'Collect your bib', body: 'Boston Marathon', dueAt };
  }

  async function listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  }

  test('schedules a notification at dueAt', async () => {
    const reminder = buildReminder('bib', 1);

    await reminders.replaceReminders([reminder]);

    expect(await Notifications.getAllScheduledNotificationsAsync()).toMatchObject([
      {
        content: { title: reminder.title, body: reminder.body },
        trigger: { type: 'date', date: new Date(reminder.dueAt), channelId: 'reminders' },
      },
    ]);
  });

  test('skips reminders in the past', async () => {
    await reminders.replaceReminders([buildReminder('past', -1), buildReminder('future', 1)]);

    expect(await listScheduledIds()).toEqual(['future']);
  });

  test('keeps the 64 earliest reminders', async () => {
    const earliest = Array.from({ length: 64 }, (_, index) =>
      buildReminder(`task-${index}`, index + 1),
    );

    await reminders.replaceReminders([buildReminder('latest', 100), ...earliest]);

    expect(await listScheduledIds()).toEqual(earliest.map(({ id }) => id));
  });

  test('keeps only the reminders of the last of two overlapping calls', async () => {
    await Promise.all([
      reminders.replaceReminders([buildReminder('first', 1)]),
      reminders.replaceReminders([buildReminder('second', 1)]),
    ]);

    expect(await listScheduledIds()).toEqual(['second']);
  });

  test('creates a channel for the permission prompt on Android only', async () => {
    await reminders.requestPermission();

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
  });
});
