import { createVehicleFormValues, toVehicleInput, validatePlate } from '../vehicleForm';

describe('validatePlate', () => {
  it.each(['AB', 'ABCDEF123456', '  sbt   4821       '])('accepts "%s"', (plate) => {
    expect(validatePlate(plate)).toBe(true);
  });

  it.each(['', '   ', ' A ', 'ABCDEF1234567'])('rejects "%s" and names the limits', (plate) => {
    expect(validatePlate(plate)).toBe('Enter a plate of 2 to 12 characters.');
  });
});

describe('toVehicleInput', () => {
  it('normalizes spaces and the case of the plate', () => {
    const typedValues = { plate: ' sbt  4821 ', make: ' Toyota', model: 'Corolla ' };

    expect(toVehicleInput({ ...createVehicleFormValues(), ...typedValues })).toEqual({
      plate: 'SBT 4821',
      make: 'Toyota',
      model: 'Corolla',
      rideClass: 'economy',
      seats: 4,
    });
  });
});
