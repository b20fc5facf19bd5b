import { useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { formatTime } from '../../../src/i18n';
import { RIDE_SPEEDS, type RideSpeed } from '../../ride/createRideSimulator';
import { getVisibleJourneyParams } from '../appUrls';
import type { PanelProps } from './types';

export function RideSection({ services: { clock }, simulator }: PanelProps) {
  const time = useSyncExternalStore(clock.subscribe, () => formatTime(clock.now()));
  const currentSpeed = useStore(simulator, state => state.speed);
  const [wasRefused, setWasRefused] = useState(false);

  function handleRide(speed: RideSpeed) {
    setWasRefused(!simulator.startRide(speed, getVisibleJourneyParams()));
  }

  return (
    <section>
      <div className="panel-heading">
        <h2>Ride this trip</h2>
        <span className="panel-time">{time} in Hyderabad</span>
      </div>
      <p role="status">
        {wasRefused
          ? 'This trip has ended or has no train. Open another one.'
          : 'Moves the clock and the phone along the open trip, the alert’s, or a sample one.'}
      </p>
      <div className="panel-buttons">
        {RIDE_SPEEDS.map(speed => (
          <button
            key={speed}
            aria-pressed={speed === currentSpeed}
            onClick={() => handleRide(speed)}>
            Ride at {speed}×
          </button>
        ))}
        <button disabled={currentSpeed === null} onClick={simulator.stopRide}>
          Stop ride
        </button>
      </div>
    </section>
  );
}
