import { createContext, type ReactNode } from 'react';

/** Carries the current fixture from above the router to its only route. */
export const FixtureContext = createContext<ReactNode>(null);
