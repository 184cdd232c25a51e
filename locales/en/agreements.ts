export const agreements = {
  title: 'Agreements',
  add: 'Add agreement',
  empty: 'No agreements yet – add one',
  cancelled: 'Cancelled',
  direction: 'Who pays?',
  directions: {
    farmer_pays: 'Farmer pays us',
    contractor_pays: 'We pay the farmer',
  },
  directionHints: {
    farmer_pays: 'We do the work and charge the farmer.',
    contractor_pays: 'We buy the crop from the farmer.',
  },
  contractedM2: 'Contracted area',
  markedM2: 'Marked area',
  variance: 'Difference',
  comparedTogether: '{{agreementCount}} agreements share this land, so they are compared together.',
};
