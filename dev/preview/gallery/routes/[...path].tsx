import { use, type ReactNode } from 'react';

import { FixtureContext } from '../FixtureContext';

/** Matches every path, so that a fixture that navigates stays on screen. */
export default function FixtureRoute(): ReactNode {
  return use(FixtureContext);
}
