export const forms = {
  chooseDate: 'Choose a date',
  choose: 'Choose',
  search: 'Search',
  errors: {
    required: 'Please fill this in.',
    invalid: 'That doesn’t look right.',
    tooLong: 'Use at most {{max}} characters.',
    tooFew: 'Choose at least {{min}}.',
    tooMany: 'Use at most {{max}}.',
    integer: 'Enter a whole number.',
    range: 'Enter {{min}} to {{max}}.',
    number: 'Enter a number.',
    minutes: 'Enter minutes and seconds, like 5:30 or 530.',
    hours: 'Enter hours, minutes and seconds, like 3:30:00 or 33000.',
    timeOfDay: 'Enter a time of day, like 07:30 or 730.',
    ambiguous: 'That could mean {{first}} or {{second}}. Which one?',
  },
};
