export const sync = {
  title: 'Sync status',
  offlineBanner: 'Offline – positions paused',
  upToDate: 'Everything is up to date',
  pendingCount_one: '{{count}} change waiting',
  pendingCount_other: '{{count}} changes waiting',
  rejectedCount_one: '{{count}} entry needs attention',
  rejectedCount_other: '{{count}} entries need attention',
  lastSynced: 'Last synced {{time}}',
  syncNow: 'Sync now',
  nothingWaiting: 'Nothing is waiting to be sent',
  nothingElseWaiting: 'Nothing else is waiting',
  explanation:
    'Your work is saved on this phone first, and sent automatically when there is signal.',
  failures: {
    connection: {
      title: 'No connection',
      message:
        'The server cannot be reached. Your work is safe on this phone, and Windrow keeps trying.',
    },
    server: {
      title: 'The server has a problem',
      message:
        'The server is not accepting changes. Your work is safe on this phone, and Windrow keeps trying.',
    },
    storage: {
      title: 'Updates cannot be saved',
      message:
        'This phone could not save the latest updates. Free some space; Windrow keeps trying.',
    },
  },
  needsAttention: 'Needs attention',
  nothingRejected: 'Nothing needs attention',
  rejectedExplanation:
    'These entries were not accepted, so they do not count yet. Fix the cause and retry, or discard them.',
  reasons: {
    rejectedDependency: 'This needs an entry above that was not accepted. Fix that one first.',
    deletedReference: 'Your choice for “{{field}}” was deleted. Choose another.',
    stockChanged: '{{name}} did not have enough then. It now holds {{qty}}.',
  },
  retry: 'Retry',
  retryAll: 'Retry all in order',
  stillRejected_one: '{{count}} entry still cannot be saved',
  stillRejected_other: '{{count}} entries still cannot be saved',
  editEntry: 'Edit entry',
  saveAndRetry: 'Save and retry',
  discard: {
    action: 'Discard',
    title: 'Discard this entry?',
    message: 'This is the only copy, and it cannot be brought back.',
    confirm: 'Yes, discard',
  },
  first: {
    title: 'Getting your group’s records',
    subtitle: 'This happens once. Afterwards Windrow works without signal.',
  },
  ended: {
    title: 'You are no longer in this group',
    subtitle:
      'Its records will be removed from this phone. You can then start or join another group.',
    unsent_one:
      '{{count}} entry never reached the group. Share it with the owner now; you will not see it again.',
    unsent_other:
      '{{count}} entries never reached the group. Share them with the owner now; you will not see them again.',
    share: 'Share as text',
    deleteTitle: 'Delete the unsent entries?',
    deleteConfirm: 'Delete and continue',
  },
};
