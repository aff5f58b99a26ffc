import { dependencies } from '@/package.json';

import licenseIndex from './licenses.json';

test('every production dependency is listed; if not, run `npm run generate:licenses`', () => {
  const listedNames = Object.values(licenseIndex).flatMap(Object.values).flat();

  expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
});
