import { measureName } from './measureName';

it('keeps a short name on one line', () => {
  expect(measureName('HITEC City')).toMatchObject({ lines: ['HITEC City'], height: 16 });
});

it('breaks a long name at the space nearest to its middle', () => {
  expect(measureName('Mahatma Gandhi Bus Station')).toMatchObject({
    lines: ['Mahatma Gandhi', 'Bus Station'],
    height: 32,
  });
});

it('gives Telugu a taller line', () => {
  expect(measureName('ఉప్పల్').height).toBe(19);
});
