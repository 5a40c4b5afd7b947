import { useRef, useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { CONTROL_GROUPS } from './controls';

const DEVICE_SIZES = {
  Small: [320, 568],
  Phone: [390, 844],
  Tablet: [820, 1180],
};

function Panel(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [[width, height], setSize] = useState(DEVICE_SIZES.Phone);
  const [results, setResults] = useState<Record<string, string | void>>({});

  function relaunchApp(changes: Record<string, string>): void {
    const frameLocation = frameRef.current!.contentWindow!.location;
    const lang = new URLSearchParams(frameLocation.search).get('lang') ?? 'en';
    frameLocation.replace(
      `/phone.html?${new URLSearchParams({ lang, ...changes })}`,
    );
  }

  return (
    <>
      <iframe
        ref={frameRef}
        title="Phone"
        src={`/phone.html${location.search}`}
        width={width}
        height={height}
      />
      <aside>
        <h1>Fudebako preview</h1>
        <h2>Device</h2>
        <button onClick={() => setSize([height, width])}>Rotate</button>
        {Object.entries(DEVICE_SIZES).map(([label, size]) => (
          <button key={label} onClick={() => setSize(size)}>
            {label}
          </button>
        ))}
        <h2>Language</h2>
        <button onClick={() => relaunchApp({ lang: 'en' })}>English</button>
        <button onClick={() => relaunchApp({ lang: 'ja' })}>日本語</button>
        <h2>Data</h2>
        <button onClick={() => relaunchApp({})}>Restart the app</button>
        <button onClick={() => relaunchApp({ sample: '1' })}>
          Add sample data
        </button>
        <button onClick={() => relaunchApp({ erase: '1' })}>
          Erase everything
        </button>
        {CONTROL_GROUPS.map(({ title, actions }) => (
          <section key={title}>
            <h2>{title}</h2>
            {Object.entries(actions).map(([label, runAction]) => (
              <button
                key={label}
                onClick={() =>
                  setResults({
                    [title]: runAction(
                      frameRef.current!.contentWindow!.preview!,
                    ),
                  })
                }
              >
                {label}
              </button>
            ))}
            <div>
              <output>{results[title] ?? ''}</output>
            </div>
          </section>
        ))}
      </aside>
    </>
  );
}

createRoot(document.querySelector('main')!).render(<Panel />);
