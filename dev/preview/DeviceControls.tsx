import { clear } from 'idb-keyval';
import { useEffect, useState, type ReactElement } from 'react';
import { PERMISSION_IDS, type PermissionId } from '../../src/types/permission';
import type { DeviceState } from '../fakes/deviceState';
import { Checkbox, Select } from './inputs';
import type { PreviewHandle } from './previewHandle';
import { StoreControls } from './StoreControls';
import { useObservableState } from './useObservableState';

const TIME_STEPS_MS = { '+1 min': 60_000, '+1 h': 3_600_000, '+1 day': 86_400_000 };
const TIME_ZONES = ['Europe/London', 'America/New_York', 'Asia/Tokyo', 'Australia/Sydney'];
const LOCALES = ['en-GB', 'en-US', 'de-DE', 'fr-FR', 'pt-BR', 'ru-RU'];
const NETWORK_TYPES = ['Wi-Fi', '5G', '4G', 'Offline'] as const;
const TICK_INTERVAL_MS = 1000;

interface DeviceControlsProps {
  preview: PreviewHandle;
}

async function resetDevice(): Promise<void> {
  await clear();
  location.reload();
}

export function DeviceControls({ preview: { device, services } }: DeviceControlsProps): ReactElement {
  const state = useObservableState(device);
  const { isDiskFull } = useObservableState(services.fileStore.state);
  const [isClockRunning, setIsClockRunning] = useState(true);
  const { battery = { percent: 100, isCharging: false }, network, deniedPermissions } = state;

  useEffect(() => {
    if (!isClockRunning) return;
    const timer = setInterval(() => services.clock.advanceTime(TICK_INTERVAL_MS), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isClockRunning, services]);

  const updateBattery = (changes: Partial<DeviceState['battery']>): void =>
    device.update({ battery: { ...battery, ...changes } });
  const setGranted = (permission: PermissionId, isGranted: boolean): void =>
    device.update({
      deniedPermissions: isGranted
        ? deniedPermissions.filter(other => other !== permission)
        : [...deniedPermissions, permission],
    });

  return (
    <aside aria-label="Device" className="controls">
      <fieldset>
        <legend>{new Date(state.nowUtc).toLocaleString('en-GB', { timeZone: state.timeZone })}</legend>
        <div className="actions">
          {Object.entries(TIME_STEPS_MS).map(([label, stepMs]) => (
            <button key={label} onClick={() => services.clock.advanceTime(stepMs)}>
              {label}
            </button>
          ))}
        </div>
        <Checkbox label="Clock runs" value={isClockRunning} onChange={setIsClockRunning} />
        <Checkbox label="24-hour time" value={state.is24Hour} onChange={is24Hour => device.update({ is24Hour })} />
        <Select
          label="Zone"
          options={TIME_ZONES}
          value={state.timeZone}
          onChange={timeZone => device.update({ timeZone })}
        />
        <Select label="Locale" options={LOCALES} value={state.locale} onChange={locale => device.update({ locale })} />
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <label>
          Battery {battery.percent}%
          <input
            type="range"
            value={battery.percent}
            onChange={event => updateBattery({ percent: event.target.valueAsNumber })}
          />
        </label>
        <Checkbox label="Charging" value={battery.isCharging} onChange={isCharging => updateBattery({ isCharging })} />
        <Checkbox label="Screen on" value={state.isScreenOn} onChange={isScreenOn => device.update({ isScreenOn })} />
        <Checkbox label="Dark mode" value={state.isDarkMode} onChange={isDarkMode => device.update({ isDarkMode })} />
        <Checkbox
          label="Storage full"
          value={isDiskFull}
          onChange={value => services.fileStore.state.update({ isDiskFull: value })}
        />
        {network && (
          <Select
            label="Network"
            options={NETWORK_TYPES}
            value={network.type}
            onChange={type => device.update({ network: { ...network, type } })}
          />
        )}
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        {PERMISSION_IDS.map(permission => (
          <Checkbox
            key={permission}
            label={permission}
            value={!deniedPermissions.includes(permission)}
            onChange={isGranted => setGranted(permission, isGranted)}
          />
        ))}
        <Select
          label="Answer to a prompt"
          options={['allow', 'deny'] as const}
          value={state.permissionAnswer}
          onChange={permissionAnswer => device.update({ permissionAnswer })}
        />
      </fieldset>
      <StoreControls services={services} />
      <button onClick={resetDevice}>Reset to a fresh install</button>
    </aside>
  );
}
