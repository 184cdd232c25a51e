export const englishTexts = {
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'Your account',
        paragraphs: [
          'This server stores your e-mail address, a hash of your password, your active sign-ins and any device token that your phone registers. Your address is used to sign you in and to send a password reset code when you ask for one.',
          'Your work group sees your name, role, permissions and current machine, and your phone number if you enter one. It does not see your e-mail address.',
        ],
      },
      {
        heading: 'Your location',
        paragraphs: [
          'Location sharing is off until you turn it on. While it is on, the app sends your position, heading, speed and accuracy to your work group, even when the app is not on screen. Only the latest position is stored. It is erased when the server learns that you have turned sharing off, or when you leave the group.',
          'A panic alert sends your position to the group even with sharing off. That position stays with the alert until your account or the group is deleted.',
        ],
      },
      {
        heading: 'Business records',
        paragraphs: [
          'The server stores what your group enters: parcels, agreements, machines, jobs, production, shipments, stock, payments and expenses, and the names, phone numbers, tax numbers and notes of farmers and customers. It also stores who made an entry, when, and from which installation of the app. These records are kept until the group deletes them or is itself deleted.',
          'The phone of each member keeps a copy for offline work. The owner decides who sees prices and contact details.',
        ],
      },
      {
        heading: 'Who else receives data',
        paragraphs: [
          'Whoever runs this server can access its database and any backups. Its request log holds the time, path and result of each request, without names, e-mail addresses or coordinates. Your IP address is held in memory to limit repeated requests. The app encrypts its connection to the server.',
          'The map provider (Apple, Google, or a tile service set by the publisher of the app) receives requests for the areas you view. A parcel lookup sends the place names and the block and parcel numbers to the land registry. Reset codes pass through the mail service of this server.',
          'If the app was published with crash reporting, Google Firebase Crashlytics receives error reports with device details, an installation id and your member id, but not your name or coordinates. Windrow shows no advertising.',
        ],
      },
      {
        heading: 'Deleting your data',
        paragraphs: [
          'Delete your account under Profile in the app, or on the page linked below, which lists what is erased and what stays.',
        ],
      },
    ],
  },
  deletion: {
    title: 'Delete your account',
    sections: [
      {
        heading: 'What is deleted',
        paragraphs: [
          'Your account, e-mail address, name, phone number, position and the coordinates of your panic alerts are erased at once, also in groups that you left earlier. This cannot be undone. Entries that your phone has not sent yet will not reach your group.',
          'If you own a group with no other members, the group and all its records are deleted too. If it has other members, first hand it to one of them or delete it in the app.',
        ],
      },
      {
        heading: 'What stays',
        paragraphs: [
          'Jobs, loads, payments and other business records stay with the group and show “Former member” in place of your name. Text that someone typed into a record, such as a note, is not changed.',
          'Other phones drop your details at their next sync. Any server backups keep them until whoever runs the server removes those backups.',
        ],
      },
    ],
    emailLabel: 'E-mail',
    passwordLabel: 'Password',
    submitLabel: 'Delete my account permanently',
    errors: {
      validation_failed: 'Enter your full e-mail address and your password.',
      invalid_credentials: 'The e-mail or password is wrong.',
      too_many_requests: 'Too many tries. Wait 15 minutes and try again.',
      ownership_transfer_required:
        'Your group has other members, so nothing was deleted. First hand the group to one of them or delete it in the app.',
      internal_error: 'The deletion did not finish. Try again shortly.',
    },
  },
  accountDeleted: {
    title: 'Your account is deleted',
    message: 'To remove the records stored on your phone as well, uninstall the app.',
  },
};

export type PageTexts = typeof englishTexts;
