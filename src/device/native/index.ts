import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Device } from '../device';
import { AndroidDatePicker } from './AndroidDatePicker';
import { filePicker } from './filePicker';
import { geolocation } from './geolocation';
import { IosDatePicker } from './IosDatePicker';
import { links } from './links';
import { NativeMap } from './NativeMap';
import { reminders } from './reminders';
import { shareSheet } from './shareSheet';
import { tokenStorage } from './tokenStorage';

export const nativeDevice: Device = {
  tokenStorage,
  filePicker,
  shareSheet,
  geolocation,
  reminders,
  links,
  MapView: NativeMap,
  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  SafeAreaProvider,
};
