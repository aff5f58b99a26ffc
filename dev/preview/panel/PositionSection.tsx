import { useState, type ReactElement } from 'react';

import { parseCoordinates } from '@/lib/coordinateParser';
import { offsetCoordinates } from '@/lib/geo';

import { Section, Slider, Toggle } from './controls';
import { usePhone } from './PhoneStoreContext';

const STEP_M = 20;
const STEPS = [
  { label: 'West', arrow: '←', eastM: -STEP_M, northM: 0 },
  { label: 'North', arrow: '↑', eastM: 0, northM: STEP_M },
  { label: 'South', arrow: '↓', eastM: 0, northM: -STEP_M },
  { label: 'East', arrow: '→', eastM: STEP_M, northM: 0 },
];

export function PositionSection(): ReactElement {
  const [{ position }, setPhone] = usePhone();
  const [draftText, setDraftText] = useState<string | null>(null);
  const isDraftInvalid = draftText !== null && !parseCoordinates(draftText);

  function commitDraft(): void {
    const coordinates = draftText && parseCoordinates(draftText);
    if (!coordinates) return;
    setPhone({ position: coordinates });
    setDraftText(null);
  }

  return (
    <Section title="Position">
      <input
        type="text"
        aria-label="Coordinates"
        aria-invalid={isDraftInvalid}
        value={draftText ?? `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`}
        onChange={(event) => setDraftText(event.target.value)}
        onBlur={commitDraft}
        onKeyDown={(event) => event.key === 'Enter' && commitDraft()}
      />
      <div className="row">
        <span>Walk {STEP_M} m</span>
        {STEPS.map(({ label, arrow, eastM, northM }) => (
          <button
            key={label}
            aria-label={label}
            onClick={() => setPhone({ position: offsetCoordinates(position, eastM, northM) })}
          >
            {arrow}
          </button>
        ))}
      </div>
      <Slider label="Heading" field="headingDeg" min={0} max={359} unit="°" />
      <Slider label="Accuracy" field="accuracyM" min={1} max={300} unit=" m" />
      <Toggle label="GPS signal" field="hasGpsSignal" />
      <Toggle label="Compass" field="hasCompass" />
    </Section>
  );
}
