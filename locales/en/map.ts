export const map = {
  title: 'Map',
  unavailable: 'The map is not set up in this app',
  emptyReadOnly: 'No parcels yet – a manager adds them',
  nextStepSeason: 'First choose what you make, then mark the fields you work on.',
  nextStepParcel: 'Each parcel shows here in the colour of its job.',
  setUpProducts: 'Choose your products',
  showAllParcels: 'Show all parcels',
  ownJobs: 'Your jobs here',
  noOwnJobs: 'You have no job on this parcel.',
};
