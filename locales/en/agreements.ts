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
  areaHint: 'Marked on the map: {{area}}',
  variance: 'Difference',
  parcelCount_one: 'Covers {{count}} parcel',
  parcelCount_other: 'Covers {{count}} parcels',
  comparedTogether: '{{agreementCount}} agreements share this land, so they are compared together.',
  edit: 'Edit agreement',
  showAllAgreements: 'Show all {{total}} agreements',
  showAllParcels: 'Show all {{total}} parcels',
  rate: 'Price',
  areaUnit: 'Area unit',
  areaUnits: { m2: 'm²', decare: 'Decares', hectare: 'Hectares' },
  rateLabels: { m2: 'Price per m²', decare: 'Price per decare', hectare: 'Price per hectare' },
  reasonHint: 'The difference is posted to the ledger with this reason.',
  settlement: {
    title: 'Settle on marked area',
    confirm: 'Yes, settle',
    reason: 'Settled on marked area',
    explanation:
      'The contracted area changes from {{contractedArea}} to {{markedArea}}, and the difference is posted to the ledger.',
    blockers: {
      shared_parcel:
        'This cannot be settled on marked area: another agreement of this season covers the same parcel, which would be charged twice. Edit the contracted area instead.',
      no_difference: 'The contracted area equals the marked area, so there is nothing to settle.',
    },
  },
  cancellation: {
    title: 'Cancel agreement',
    confirm: 'Yes, cancel agreement',
    explanation:
      'The amount of the agreement “{{name}}” is reversed in the ledger. Payments stay as they are. This cannot be undone.',
  },
};
