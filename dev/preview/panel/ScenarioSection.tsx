import { useState, useSyncExternalStore, type FormEvent } from 'react';
import { useStore } from 'zustand';
import { getLocalTime, padTwoDigits } from '../../../src/domain';
import { formatTime, LANGUAGES, STATION_SCRIPTS } from '../../../src/i18n';
import { APPEARANCES } from '../../../src/stores/settings/createSettingsStore';
import { DEFAULT_POSITION } from '../../ride/defaultPosition';
import { FAKE_OPTIONS, reloadScenario, storeScenario, type ScenarioQuery } from '../scenario';
import type { PanelProps } from './types';

const FONT_SCALES = ['1', '1.3', '1.6', '2'];

const FAKE_FIELDS = [
  ['location', 'Location access'],
  ['notifications', 'Notifications'],
  ['storage', 'Storage'],
  ['notice', 'Service notice'],
  ['ads', 'Ads'],
] as const;

/** Formats `instant` for a `datetime-local` input, in Hyderabad time. */
function formatInputValue(instant: number): string {
  const { year, month, day } = getLocalTime(instant);
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}T${formatTime(instant)}`;
}

/** The scenario parameters as a form. Apply restarts the app with those that were changed. */
export function ScenarioSection({ scenario, services, stores }: PanelProps) {
  const settings = useStore(stores.settings, state => state.value);
  const { clock } = services;
  const time = useSyncExternalStore(clock.subscribe, () => formatInputValue(clock.now()));
  const [changes, setChanges] = useState<ScenarioQuery>({});
  const [feedMode, setFeedMode] = useState(scenario.vehicleFeed ?? 'live');

  function getFieldProps(key: keyof ScenarioQuery, value: string | number) {
    return {
      value: changes[key] ?? String(value),
      onChange: (event: { target: { value: string } }) =>
        setChanges({ ...changes, [key]: event.target.value }),
    };
  }

  // The feed changes at once, so that it can fail in the middle of a ride.
  function handleFeedChange(event: { target: { value: string } }) {
    const vehicleFeed = event.target.value as typeof feedMode;
    services.vehicleFeed.setMode(vehicleFeed);
    storeScenario({ vehicleFeed });
    setFeedMode(vehicleFeed);
  }

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    const now = changes.now ? `${changes.now}+05:30` : new Date(clock.now()).toISOString();
    reloadScenario({ ...changes, now });
  }

  function handleErase() {
    localStorage.clear();
    window.location.reload();
  }

  const coordinateProps = { type: 'number', step: 'any', required: true };
  return (
    <section>
      <h2>Scenario</h2>
      <form onSubmit={handleSubmit}>
        <label className="panel-wide-field">
          Clock
          <input type="datetime-local" required {...getFieldProps('now', time)} />
        </label>
        <SelectField
          label="Vehicle feed"
          options={FAKE_OPTIONS.vehicleFeed}
          value={feedMode}
          onChange={handleFeedChange}
        />
        <label>
          Latitude
          <input
            {...coordinateProps}
            {...getFieldProps('lat', scenario.lat ?? DEFAULT_POSITION.lat)}
          />
        </label>
        <label>
          Longitude
          <input
            {...coordinateProps}
            {...getFieldProps('lon', scenario.lon ?? DEFAULT_POSITION.lon)}
          />
        </label>
        {FAKE_FIELDS.map(([key, label]) => (
          <SelectField
            key={key}
            label={label}
            options={FAKE_OPTIONS[key]}
            {...getFieldProps(key, scenario[key] ?? FAKE_OPTIONS[key][0])}
          />
        ))}
        <SelectField
          label="Language"
          options={LANGUAGES}
          {...getFieldProps('language', settings.uiLanguage)}
        />
        <SelectField
          label="Station script"
          options={STATION_SCRIPTS}
          {...getFieldProps('stationScript', settings.stationScript)}
        />
        <SelectField
          label="Theme"
          options={APPEARANCES}
          {...getFieldProps('theme', settings.appearance)}
        />
        <SelectField
          label="Font scale"
          options={FONT_SCALES}
          {...getFieldProps('fontScale', scenario.fontScale ?? 1)}
        />
        <div className="panel-buttons">
          <button type="submit">Apply and restart</button>
          <button type="button" onClick={handleErase}>
            Erase app data
          </button>
        </div>
      </form>
    </section>
  );
}

interface SelectFieldProps {
  label: string;
  options: readonly string[];
  value: string;
  onChange: (event: { target: { value: string } }) => void;
}

function SelectField({ label, options, ...selectProps }: SelectFieldProps) {
  return (
    <label>
      {label}
      <select {...selectProps}>
        {[...new Set([...options, selectProps.value])].map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
