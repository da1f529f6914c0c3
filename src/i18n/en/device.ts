export const device = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  typeDate: 'Type a date',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  reminderChannel: 'Race reminders',
};
