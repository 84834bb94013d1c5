import { findNearestPoint, getValueExtent } from '../../src/screens/Markets/chartGeometry';

describe('findNearestPoint', () => {
  const points = ['00', '08', '09', '10'].map((hour) => ({
    fetchedAt: `2027-01-10T${hour}:00:00Z`,
  }));

  it.each([
    [-0.2, 0],
    [0.35, 0],
    [0.5, 1],
    [0.92, 2],
    [1.3, 3],
  ])('maps the fraction %d of unevenly spaced points to index %i', (fraction, index) => {
    expect(findNearestPoint(points, fraction)).toBe(points[index]);
  });
});

describe('getValueExtent', () => {
  it('centres a flat series', () => {
    expect(getValueExtent([5, 5])).toEqual({ yMin: 4, yMax: 6 });
  });
});
