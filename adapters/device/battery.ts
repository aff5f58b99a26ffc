import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';

import type { Battery } from '@/adapters';

export const battery: Battery = {
  async readState() {
    const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
    return {
      // `level` is a fraction, or -1 when unknown.
      percent: level < 0 ? null : Math.round(level * 100),
      isCharging: state === BatteryState.CHARGING || state === BatteryState.FULL,
    };
  },
};
