export const seasons = {
  title: 'Seasons & Products',
  active: 'Active',
  activate: 'Make this the active season',
  currentlyActive: 'Active now: {{name}}',
  isActive: 'This is the product’s active season.',
  emptyReadOnly: 'No seasons yet – ask the owner to add one',
  nameHint: 'The year, or a cut such as “Second cut”',
  unit: 'Unit',
  countedIn: {
    bale: 'Counted in bales',
    tonne: 'Weighed in tonnes',
  },
  presetsTitle: 'What do you make?',
  presetsHint: 'One tap adds the product and this year’s season.',
  presets: {
    roundBale: 'Round bale',
    squareBale: 'Square bale',
    silage: 'Silage',
  },
};
