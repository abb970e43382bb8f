import { useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { RemoteControls } from '../RemoteControls';
import { FakeControls } from './FakeControls';
import { ButtonField, FieldGroup, SelectField } from './Fields';
import './workbench.css';

const THEMES = { '': 'As in Settings', light: 'Light', dark: 'Dark', rose: 'Rose' };
const PLATFORMS = { '': 'Default', ios: 'Apple Music (iOS)', android: 'Music files (Android)' };

function Workbench() {
  const frameRef = useRef(null);
  const [query, setQuery] = useState(() => new URLSearchParams(location.search));
  const [scenarioNames, setScenarioNames] = useState([]);
  const [session, setSession] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  async function connectToFrame() {
    const { preview } = frameRef.current.contentWindow;
    setErrorMessage(null);
    setScenarioNames(await preview.listScenarioNames());
    preview.started.then(setSession, error => setErrorMessage(error.message));
  }

  function setQueryParameter(name, value) {
    const nextQuery = new URLSearchParams(query);
    if (value) {
      nextQuery.set(name, value);
    } else {
      nextQuery.delete(name);
    }
    history.replaceState(null, '', `?${nextQuery}`);
    setSession(null);
    setQuery(nextQuery);
  }

  async function resetApp() {
    setSession(null);
    await session?.eraseStoredData();
    frameRef.current.contentWindow.location.reload();
  }

  const getQueryFieldProps = name => ({
    value: query.get(name) ?? '',
    onChange: value => setQueryParameter(name, value),
  });
  const scenarioOptions = {
    '': 'None',
    ...Object.fromEntries(scenarioNames.map(name => [name, name])),
  };

  return (
    <main className="workbench">
      <iframe
        key={query}
        ref={frameRef}
        title="Tunesift"
        src={`?${query}&insets`}
        allow="autoplay"
        onLoad={connectToFrame}
      />
      <aside>
        <header>
          <h1>Tunesift</h1>
          <p>The app’s real screens on a simulated music library. Drag a card to swipe it.</p>
          {errorMessage && <p role="alert">{errorMessage}</p>}
        </header>
        <FieldGroup title="Start from">
          <SelectField
            label="Scenario"
            options={scenarioOptions}
            {...getQueryFieldProps('scenario')}
          />
          <SelectField label="Theme" options={THEMES} {...getQueryFieldProps('theme')} />
          <SelectField label="Platform" options={PLATFORMS} {...getQueryFieldProps('platform')} />
          <ButtonField label="Erase the data" buttonLabel="Reset" onClick={resetApp} />
        </FieldGroup>
        {session && <FakeControls {...session} />}
        {session && <RemoteControls {...session} />}
      </aside>
    </main>
  );
}

export function renderWorkbench() {
  createRoot(document.getElementById('root')).render(<Workbench />);
}
