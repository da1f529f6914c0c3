export * from './filePicker';
export * from './SvgMap';
export * from './tokenStorage';
export * from './WebDatePicker';
