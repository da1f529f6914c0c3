import type { CalendarDate } from '@taperline/domain/dates';
import type { Position } from '@taperline/domain/records';
import { createContext, useContext, type ComponentType, type ReactNode } from 'react';
import type { Billing } from './billing';
import type { MapProps } from './map';

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** The value to append to a `FormData` for a multipart upload. */
  blob: Blob;
}

export interface FilePicker {
  /** Resolves to null when the athlete cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: { text: string } | { uri: string };
}

/** A file that may be too large to hold in memory. */
export interface StreamedFile extends Omit<SharedFile, 'content'> {
  writeContent: (appendBytes: (bytes: Uint8Array) => void) => Promise<void>;
}

export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
  /** Opens the sheet once `writeContent` has resolved. */
  shareStreamedFile(file: StreamedFile): Promise<void>;
  /** Deletes the app's own copies of the files that it has shared. */
  deleteSharedFiles(): void;
  shareText(text: string): Promise<void>;
}

export type PositionResult =
  { status: 'found'; position: Position } | { status: 'denied' | 'unavailable' };

export const POSITION_TIMEOUT_MS = 15_000;

export interface Geolocation {
  /** Requests permission if needed. Resolves to `unavailable` after `POSITION_TIMEOUT_MS`. */
  requestPosition(): Promise<PositionResult>;
}

export interface Reminder {
  id: string;
  title: string;
  body: string;
  dueAt: string;
  /** The link path that a tap on the reminder opens. */
  path: string;
}

export interface Reminders {
  requestPermission(): Promise<boolean>;
  /** Cancels every scheduled reminder and schedules `reminders`. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
}

/** The URLs that open the app, from a link or a tapped reminder. */
export interface Links {
  getPrefix(): string;
  getInitialUrl(): Promise<string | null>;
  /** Returns the function that unsubscribes. */
  subscribeToUrls(onUrl: (url: string) => void): () => void;
}

/** The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  onDismiss: () => void;
}

/** What the app needs of the phone. An entry point passes one to `<App>`. */
export interface Device {
  tokenStorage: TokenStorage;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  geolocation: Geolocation;
  reminders: Reminders;
  MapView: ComponentType<MapProps>;
  DatePicker: ComponentType<DatePickerProps>;
  SafeAreaProvider: ComponentType<{ children: ReactNode }>;
  /** Absent when the build has no store. */
  billing?: Billing;
  /** Absent in the browser, where navigation must not rewrite the page's URL. */
  links?: Links;
}

/** The admin screen provides only the adapters that it uses. */
export const DeviceContext = createContext<Partial<Device>>({});

export function useDevice<Name extends Exclude<keyof Device, 'billing' | 'links'>>(
  name: Name,
): Device[Name] {
  const adapter = useContext(DeviceContext)[name];
  if (!adapter) throw new Error(`DeviceContext has no "${name}" adapter`);
  return adapter;
}

export function useBilling(): Billing | undefined {
  return useContext(DeviceContext).billing;
}

export function useLinks(): Links | undefined {
  return useContext(DeviceContext).links;
}
