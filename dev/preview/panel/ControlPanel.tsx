import type { ReactElement } from 'react';

import { GALLERY_PATH } from '../gallery/galleryApi';
import { Section, Segments, Select, Slider, Toggle } from './controls';
import { LinkSection } from './LinkSection';
import { getNewPhoneUrl } from './newPhoneUrl';
import { usePhone } from './PhoneStoreContext';
import { PositionSection } from './PositionSection';

/** Set by `npm run dev`. */
const DEMO_LINK = process.env.EXPO_PUBLIC_DEMO_INVITATION_LINK;

const PERMISSION_OPTIONS = { undetermined: 'Not asked', granted: 'Allowed', blocked: 'Denied' };

export function ControlPanel(): ReactElement {
  const [{ openedSettingsPage }, setPhone] = usePhone();

  return (
    <aside className="panel" aria-label="Phone controls">
      <header>
        <h1>Thataway</h1>
        <p>This tab is one phone, with its own storage and guest account.</p>
        <div className="buttons">
          {DEMO_LINK && (
            <button
              className="primary"
              onClick={() => setPhone({ pendingLink: DEMO_LINK, appState: 'foreground' })}
            >
              Join the demo crew
            </button>
          )}
          <a href={getNewPhoneUrl()} target="_blank" rel="noopener">
            Open another phone
          </a>
          <a href={GALLERY_PATH} target="_blank" rel="noopener">
            Screen gallery
          </a>
        </div>
      </header>

      <div className="column">
        <Section title="Phone">
          <Segments
            label="App"
            field="appState"
            options={{ foreground: 'Open', background: 'Locked', quit: 'Force-quit' }}
          />
          <Segments
            label="Network"
            field="network"
            options={{ online: 'Online', jammed: 'Jammed', 'flight-mode': 'Flight mode' }}
          />
          <Slider label="Clock" field="clockSkewMinutes" min={-60} max={180} unit=" min" />
          <Slider label="Battery" field="batteryPercent" min={1} max={100} unit="%" />
          <Toggle label="Charging" field="isCharging" />
          <Toggle label="Small screen" field="isSmallScreen" />
        </Section>
        <PositionSection />
      </div>

      <div className="column">
        <LinkSection />
        <Section title="System settings">
          {openedSettingsPage && (
            <button className="notice" onClick={() => setPhone({ openedSettingsPage: null })}>
              The app opened the {openedSettingsPage} settings. Change them here.
            </button>
          )}
          <Select
            label="Answer to prompts"
            field="promptAnswer"
            options={{ granted: 'Allow', blocked: 'Deny' }}
          />
          <Select label="Location" field="locationPermission" options={PERMISSION_OPTIONS} />
          <Select
            label="Background location"
            field="backgroundPermission"
            options={PERMISSION_OPTIONS}
          />
          <Select
            label="Notifications"
            field="notificationPermission"
            options={PERMISSION_OPTIONS}
          />
          <Select label="Bluetooth" field="bluetoothPermission" options={PERMISSION_OPTIONS} />
          <Select label="Camera" field="cameraPermission" options={PERMISSION_OPTIONS} />
          <Select
            label="Ultra-Wideband"
            field="uwbSupport"
            options={{ direction: 'With direction', distance: 'Distance only', none: 'None' }}
          />
          <Toggle label="Precise location" field="isLocationPrecise" />
          <Toggle label="Location services" field="areLocationServicesOn" />
          <Toggle label="Bluetooth on" field="isBluetoothOn" />
        </Section>
      </div>
    </aside>
  );
}
