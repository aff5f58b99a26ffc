import type { FakeDevice } from '@/dev/fakes/createFakeDevice';

import type { PhoneState } from './phoneStore';

const APPROXIMATE_ACCURACY_M = 1500;

/** Sets every fake to the panel's values. */
export function applyPhoneState(device: FakeDevice, state: PhoneState): void {
  const { promptAnswer } = state;
  device.clock.setSkewMs(state.clockSkewMinutes * 60_000);
  device.battery.setState({ percent: state.batteryPercent, isCharging: state.isCharging });
  device.location.setState({
    position: state.hasGpsSignal ? state.position : null,
    accuracyM: state.isLocationPrecise ? state.accuracyM : APPROXIMATE_ACCURACY_M,
    headingDeg: state.hasCompass ? state.headingDeg : null,
    foreground: state.locationPermission,
    background: state.backgroundPermission,
    isPrecise: state.isLocationPrecise,
    areServicesEnabled: state.areLocationServicesOn,
    promptAnswer,
  });
  device.localNotifications.setPermission(state.notificationPermission);
  device.localNotifications.setPromptAnswer(promptAnswer);
  device.radios.configure({
    bluetoothPermission: state.bluetoothPermission,
    bluetoothPower: state.isBluetoothOn ? 'on' : 'off',
    uwbSupport: state.uwbSupport,
    promptAnswer,
  });
  device.network.setConnected(state.network !== 'flight-mode');
  device.lifecycle.setForeground(state.appState === 'foreground');
}
