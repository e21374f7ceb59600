import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { CLOUD_STATES, reloadWithParameter } from './parameters';
import { SCENARIO_NAMES } from './scenarios';
import { previewClock, setPreviewTime } from './stand-ins/clock';
import type { Preview } from './start-preview';

// The old phone gets this long in the background to push its last change.
const FINAL_PUSH_DELAY_MS = 1500;

export function PreviewPanel({ parameters, cloud, foreground }: Preview): ReactElement {
  const [cloudState, setCloudState] = useState(parameters.cloud);

  function advanceDay(): void {
    foreground.setForeground(false);
    setPreviewTime(moment(previewClock.getTimestamp()).add(1, 'day').toDate());
    foreground.setForeground(true);
  }

  function replacePhone(): void {
    foreground.setForeground(false);
    setTimeout(() => reloadWithParameter('phone', 'new'), FINAL_PUSH_DELAY_MS);
  }

  function changeCloudState(state: (typeof CLOUD_STATES)[number]): void {
    const url = new URL(location.href);
    url.searchParams.set('cloud', state);
    history.replaceState(null, '', url);
    setCloudState(state);
    cloud.setState(state);
    foreground.setForeground(true);
  }

  return (
    <aside className="panel" aria-label="Preview controls">
      <h1>Walktab preview</h1>
      <p>The phone app on real SQLite, with stand-ins for iCloud and the share sheet.</p>
      <fieldset>
        <legend>Load a scenario (erases the data)</legend>
        {SCENARIO_NAMES.map((name) => (
          <button key={name} onClick={() => reloadWithParameter('scenario', name)}>
            {name}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Cloud</legend>
        {CLOUD_STATES.map((state) => (
          <button
            key={state}
            aria-pressed={state === cloudState}
            onClick={() => changeCloudState(state)}
          >
            {state}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <button onClick={advanceDay}>Advance a day</button>
        <button onClick={replacePhone}>Replace the phone</button>
      </fieldset>
    </aside>
  );
}
