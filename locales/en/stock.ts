export const stock = {
  warehouses: 'Warehouses',
  stacks: 'Stacks',
  noStock: 'No stock',
  inStock: 'In stock',
  location: 'Location',
  mapHint:
    'Tap the map where the warehouse is, or type its latitude and longitude, such as 37.6012, 32.8123.',
  noMapHint:
    'This app has no map. Type the latitude and longitude, such as 37.6012, 32.8123. A rough position will do, and you can change it later.',
  sell: 'Sell from stock',
  move: 'Move to another stack',
  onTheRoad: 'On the road',
  incoming: 'Coming in, not yet in stock',
  outgoing: 'Going out, already off the stock',
  movements: 'Movements',
  noMovements: 'No movements yet',
  noMovementsHint: 'Enter the opening stock, or ship a load to this stack.',
  from: 'From {{name}}',
  to: 'To {{name}}',
  redirected: 'Load redirected to {{name}}',
  runningTotal: 'Stock {{qty}}',
  stockAfter: 'Stock afterwards',
  reasons: {
    opening: 'Opening stock',
    recount: 'Recount',
    loss: 'Write-off',
  },
  adjustmentQty: {
    opening: 'Quantity in the stack',
    recount: 'Quantity counted',
    loss: 'Quantity lost',
  },
};
