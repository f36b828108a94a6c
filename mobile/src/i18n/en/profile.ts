export const profile = {
  title: 'Profile',
  driverId: 'Driver ID %{driverCode}',
  truck: 'Assigned truck',
  unitNumber: 'Unit number',
  model: 'Truck',
  vin: 'VIN',
  version: 'Cabsight %{version}',
};
