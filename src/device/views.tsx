import { createElement, type ReactNode } from 'react';
import { useDevice, type DatePickerProps } from './device';
import type { MapProps } from './map';

export function MapView(props: MapProps): ReactNode {
  return createElement(useDevice('MapView'), props);
}

export function DatePicker(props: DatePickerProps): ReactNode {
  return createElement(useDevice('DatePicker'), props);
}
