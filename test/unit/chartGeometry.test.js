import {
  findNearestPoint,
  getChartExtent,
  getValueExtent,
  listTicks,
} from '../../src/components/charts/chartGeometry';

describe('findNearestPoint', () => {
  const points = ['00', '08', '09', '10'].map((hour) => ({
    time: `2027-01-10T${hour}:00:00Z`,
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
    expect(getValueExtent([100, 100])).toEqual({ yMin: 99, yMax: 101 });
  });
});

describe('getChartExtent', () => {
  it('widens for a near marker, and not for a distant one', () => {
    expect(getChartExtent([100, 110], [114, 200]).yMax).toBe(114);
  });
});

describe('listTicks', () => {
  it('gives round values within the extent', () => {
    expect(listTicks({ yMin: 85_300, yMax: 95_100 }).values).toEqual([
      86_000, 88_000, 90_000, 92_000, 94_000,
    ]);
  });

  it('has enough decimals for a narrow extent', () => {
    expect(listTicks({ yMin: 1.4991, yMax: 1.5012 }).decimals).toBe(4);
  });
});
