import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 500;

/** Buttons for each fake's `actions`, and the lines that its `describeState` returns. */
export function DevicePanel({ fakes }) {
  const [stateLines, setStateLines] = useState([]);

  useEffect(() => {
    const timer = setInterval(
      () => setStateLines(fakes.flatMap((fake) => fake.describeState?.() ?? [])),
      REFRESH_INTERVAL_MS,
    );

    return () => clearInterval(timer);
  }, [fakes]);

  return (
    <>
      <h2>Device controls</h2>
      {fakes
        .flatMap((fake) => Object.entries(fake.actions))
        .map(([label, action]) => (
          <button key={label} onClick={() => action()}>
            {label}
          </button>
        ))}
      <ul>
        {stateLines.map((line, index) => (
          <li key={index}>{line}</li>
        ))}
      </ul>
    </>
  );
}
