import { getDirectionSector } from './direction';

describe('getDirectionSector', () => {
  it.each([
    [10, 350, 'ahead'],
    [40, 0, 'ahead-right'],
    [0, 90, 'left'],
    [270, 90, 'behind'],
  ])('names bearing %d° at heading %d° "%s"', (bearingDeg, headingDeg, expectedSector) => {
    expect(getDirectionSector(bearingDeg, headingDeg)).toBe(expectedSector);
  });

  it.each([
    [359, 'north'],
    [44, 'north-east'],
    [225, 'south-west'],
  ])('names bearing %d° without a heading "%s"', (bearingDeg, expectedSector) => {
    expect(getDirectionSector(bearingDeg, null)).toBe(expectedSector);
  });

  it('keeps the previous sector within 4° of its edge', () => {
    expect(getDirectionSector(26, 0, 'ahead')).toBe('ahead');
  });

  it('leaves the previous sector more than 4° past its edge', () => {
    expect(getDirectionSector(27, 0, 'ahead')).toBe('ahead-right');
  });

  it('leaves a compass sector when a heading arrives', () => {
    expect(getDirectionSector(0, 0, 'north')).toBe('ahead');
  });
});
