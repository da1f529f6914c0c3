export const privacy = {
  title: 'What we collect',
  intro:
    'Your data is kept on this phone and on Taperline’s server, so that it works offline and reaches your other phones. The app has no adverts and no trackers.',
  contact: {
    title: 'Contact details',
    text: 'Your email address, to send your sign-in codes. We also keep when each of your phones signed in and was last used, and when your Pro ends. The server sees your network address, and uses it to limit abuse.',
  },
  health: {
    title: 'Health and fitness',
    text: 'Your weight, thresholds, races, workouts and fuel plans, and the activities, sleep and readiness that you import. They set your zones, plans, pacing and training load.',
  },
  location: {
    title: 'Location',
    text: 'The places you save for race week, and the routes of your courses. An imported activity’s route is used to measure it, and is not kept. The app reads your position only when you ask it to save where you are, and never in the background. Maps come from your phone’s map provider, which sees the area you view.',
  },
  connections: {
    title: 'Connected services',
    text: 'If you connect Strava, Suunto, Oura or Wahoo, we keep an encrypted key to fetch your activities. Disconnecting withdraws it. A service may use any data sent to it under its own privacy policy.',
  },
  control: {
    title: 'Your choices',
    text: 'You can export everything as one file at any time. Deleting your account closes it at once and clears this phone. Your records are erased, and your connections withdrawn, within 30 days.',
  },
};
