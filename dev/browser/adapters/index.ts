import type { Device } from '@/device';
import { createWebTokenStorage, SvgMap, WebDatePicker, webFilePicker } from '@/device/web';
import { createLocalBilling } from '../../common/localBilling';
import { API_URL, readPurchaseOutcome } from '../settings';
import { STORAGE_KEYS } from '../storageKeys';
import { geolocation } from './geolocation';
import { reminders } from './reminders';
import { shareSheet } from './shareSheet';
import { SimulatedSafeAreaProvider } from './SimulatedSafeAreaProvider';

const tokenStorage = createWebTokenStorage(localStorage, STORAGE_KEYS.token);

export const browserDevice: Device = {
  tokenStorage,
  filePicker: webFilePicker,
  shareSheet,
  geolocation,
  reminders,
  MapView: SvgMap,
  DatePicker: WebDatePicker,
  SafeAreaProvider: SimulatedSafeAreaProvider,
  billing: createLocalBilling({
    apiUrl: API_URL,
    tokenStorage,
    getOutcome: async () => readPurchaseOutcome(),
  }),
};
