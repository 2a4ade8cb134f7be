let lastId = 0;
export const newId = () => `id-${++lastId}`;
export const NOW = '2026-03-10T12:00:00.000Z';
export const cents = (reais) => Math.round(reais * 100);

export const aVehicle = (fields = {}) => ({
  id: 'truck',
  plate: 'ABC1D23',
  nickname: '',
  axles: 5,
  singleAxles: [1],
  costs: [],
  archived: false,
  createdAt: NOW,
  ...fields,
});

export const aTrip = (fields = {}) => ({
  id: newId(),
  vehicleId: 'truck',
  origin: 'Rondonópolis',
  originState: 'MT',
  destination: 'Santos',
  destinationState: 'SP',
  freightAmount: cents(5000),
  advanceAmount: 0,
  startDate: '2026-03-10',
  status: 'finished',
  createdAt: NOW,
  updatedAt: NOW,
  ...fields,
});

/** Without a trip it is the vehicle's own. */
export const anExpense = (trip, category, reais, fields = {}) => ({
  id: newId(),
  tripId: trip?.id,
  vehicleId: trip?.vehicleId ?? 'truck',
  category,
  amount: cents(reais),
  date: trip?.startDate ?? '2026-03-10',
  createdAt: NOW,
  ...fields,
});

/** A full tank at 7.00 a litre. */
export const aFill = (date, odometer, litres, fields = {}) =>
  anExpense(undefined, 'fuel', (litres ?? 100) * 7, { date, odometer, litres, fullTank: true, ...fields });

export const aTire = (fields = {}) => ({
  id: newId(),
  fireNumber: newId(),
  brand: 'Pirelli',
  size: '295/80',
  purchaseDate: '2026-01-05',
  purchaseCost: cents(2400),
  ...fields,
});
