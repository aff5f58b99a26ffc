type StackRouteName = 'index' | 'map' | 'invite';

/** The part of the root stack's navigation object that the router has no equivalent for. */
export interface StackNavigation {
  reset(state: { index: number; routes: { name: StackRouteName }[] }): void;
}

/**
 * Replaces the whole history, bottom first. Call it from an effect: a guarded route exists only
 * once the navigator has rendered with the new session.
 */
export function resetStack(navigation: StackNavigation, ...routeNames: StackRouteName[]): void {
  navigation.reset({ index: routeNames.length - 1, routes: routeNames.map((name) => ({ name })) });
}
