export const legs = {
  title: 'Legs',
  edit: 'Edit legs',
  editSingle: 'Distance, terrain and legs',
  courseNote: 'Paced on its course of {{distance}}',
  menu: {
    title: 'Leg {{number}}',
    open: 'Leg {{number}} options',
    insert: 'Insert a leg before',
    remove: 'Remove',
  },
  totals: {
    message: 'We only know this race’s totals. How many swims does it have?',
    action: 'Set swims',
  },
  equal: {
    title: 'Equal legs',
    swimCount: 'Number of swims',
    swimKm: 'Total swim',
    runKm: 'Total run',
    order: 'Order',
    orders: {
      runFirst: 'Run first',
      swimFirst: 'Swim first',
      runFirstAndLast: 'Run first and last',
    },
  },
  list: {
    title: 'Paste a list',
    label: 'Every leg, in order',
    placeholder: 'Run 1.2 km\nSwim 350 m\n2400',
    hint: 'One leg on each line. With no sport, runs and swims alternate. A plain number is in {{unit}}.',
    invalidEntry:
      'We can’t tell the distance in “{{entry}}”. Write it like “Run 1.2 km” or “Swim 350 m”.',
    count: 'Enter 1 to {{max}} legs.',
  },
  useLegs: 'Use these legs',
  removeCourses: {
    title_one: 'Remove a course?',
    title_other: 'Remove {{count}} courses?',
    message_one: 'A course you added belongs to a leg that is no longer in the race.',
    message_other: 'Courses you added belong to legs that are no longer in the race.',
  },
};
