import type { Coordinates } from '@/lib/model';

import type { Candidate } from './candidate';

export interface SearchStep {
  kind: 'search';
  input: string;
  selection: Candidate | null;
  /** True from the focus of the field until a selection: the panel then covers the map. */
  isExpanded: boolean;
}

export interface ConfirmStep {
  kind: 'confirm';
  coordinates: Coordinates;
  initialLabel: string;
  /** Where Back leads; null closes the screen. */
  previous: Step | null;
}

export type Step = { kind: 'overview' } | SearchStep | ConfirmStep;

export const OVERVIEW_STEP: Step = { kind: 'overview' };

export const EMPTY_SEARCH_STEP: SearchStep = {
  kind: 'search',
  input: '',
  selection: null,
  isExpanded: false,
};

/** `chosenStep`, unless the role or the meeting point has changed under it. */
export function resolveStep(
  chosenStep: Step,
  isOrganizer: boolean,
  hasMeetingPoint: boolean,
): Step {
  if (!isOrganizer) return OVERVIEW_STEP;
  return chosenStep.kind === 'overview' && !hasMeetingPoint ? EMPTY_SEARCH_STEP : chosenStep;
}

/** The step that Back leads to, or null if it closes the screen. */
export function getPreviousStep(step: Step, hasMeetingPoint: boolean): Step | null {
  switch (step.kind) {
    case 'overview':
      return null;
    case 'search':
      if (step.isExpanded) return { ...step, isExpanded: false };
      return hasMeetingPoint ? OVERVIEW_STEP : null;
    case 'confirm':
      return step.previous;
  }
}
