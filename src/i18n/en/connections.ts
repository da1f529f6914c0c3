export const connections = {
  title: 'Connections',
  intro:
    'Connect a service to import its last {{dayCount}} days, and every new activity from then on. A workout that arrives twice counts once.',
  invitation: 'Connect a device',
  invitationHint: 'Strava, Suunto, Oura or Wahoo',
  manage: 'Manage connections',
  loadFailed: 'We couldn’t load your connections. Check that you’re online.',
  offline: 'You’re offline. This is the last status that we saw.',
  refreshFailed: 'We couldn’t check just now. This is the last status that we saw.',
  providers: { strava: 'Strava', suunto: 'Suunto', oura: 'Oura', wahoo: 'Wahoo' },
  descriptions: {
    strava: 'Activities with their graphs and laps. Powered by Strava.',
    suunto: 'Workouts from your Suunto watch, with their graphs and laps.',
    oura: 'Readiness, sleep and workouts from your Oura Ring.',
    wahoo:
      'Workouts from your Wahoo devices. Wahoo may use the data that reaches it through this connection.',
  },
  wahooAccount: 'Your Wahoo account',
  support: 'Contact support',
  actions: {
    connect: 'Connect',
    reconnect: 'Reconnect',
    disconnect: 'Disconnect',
    sync: 'Sync now',
  },
  actionNames: {
    connect: 'Connect with {{provider}}',
    reconnect: 'Reconnect {{provider}}',
    disconnect: 'Disconnect {{provider}}',
    sync: 'Sync now with {{provider}}',
  },
  status: {
    loading: 'Checking…',
    unknown: 'Couldn’t check',
    unavailable: 'Unavailable',
    disconnected: 'Not connected',
    connected: 'Connected',
    syncing: 'Syncing…',
    synced: 'Synced {{time}}',
    expired: 'Expired',
    paused: 'Paused',
    failed: 'Sync failed',
    lastSync: '{{status}} · last sync {{time}}',
    today: 'today, {{time}}',
  },
  errors: {
    unauthorized:
      '{{provider}} no longer accepts this connection. Reconnect to carry on. Your activities stay.',
    missing_scope:
      '{{provider}} isn’t sharing everything that we need. Reconnect and leave every box ticked.',
    membership_lapsed:
      '{{provider}} shares data only while your membership is active. Check it in the {{provider}} app.',
    rate_limited: '{{provider}} asked us to slow down. Syncing carries on by itself.',
    app_rejected:
      '{{provider}} is refusing requests from Taperline. The fault is on our side, and we’ll keep trying.',
    invalid_response: '{{provider}} sent an answer that we couldn’t read. We’ll try again shortly.',
    unavailable: 'We couldn’t reach {{provider}}. We’ll try again shortly.',
  },
  nextTry: 'Next try: {{time}}.',
  activityCount_one: '{{count}} activity imported',
  activityCount_other: '{{countText}} activities imported',
  failedActivities_one: 'We couldn’t read {{count}} activity. We keep trying for a week.',
  failedActivities_other: 'We couldn’t read {{count}} activities. We keep trying for a week.',
  connected: '{{provider}} is connected. Your activities are on their way.',
  declined: '{{provider}} wasn’t connected.',
  disconnected: '{{provider}} is disconnected.',
  actionFailed: 'That didn’t work. Check that you’re online and try again.',
  disconnectTitle: 'Disconnect {{provider}}?',
  disconnectKeeps: 'Nothing new will be imported. What is already here stays.',
  disconnectRemoves_one:
    'This removes {{count}} activity from Taperline, as {{provider}}’s terms require. Done workouts, race results and copies from other sources stay. Connect again to bring it back.',
  disconnectRemoves_other:
    'This removes {{countText}} activities from Taperline, as {{provider}}’s terms require. Done workouts, race results and copies from other sources stay. Connect again to bring them back.',
};
