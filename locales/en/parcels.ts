export const parcels = {
  title: 'Parcels',
  count_one: '{{count}} parcel',
  count_other: '{{count}} parcels',
  name: 'Parcel name',
  area: 'Area',
  addPoint: 'Add point',
  editShape: 'Edit shape',
  drawHint: 'Zoom in and tap each corner of the field, or aim the cross and press Add point.',
};
