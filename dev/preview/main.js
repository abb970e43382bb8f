import { loadRuntime } from './loadRuntime';

// With this function present, React's development build lists every changed prop for its profiler,
// which takes seconds for an array of 100,000 songs.
console.timeStamp = undefined;

const wideWindowQuery = matchMedia('(min-width: 760px)');

async function startSession(query) {
  await loadRuntime();
  const { startPreviewSession } = await import('./startPreviewSession');
  return startPreviewSession(new URLSearchParams(query));
}

// The workbench's iframe loads this same page at phone width.
if (wideWindowQuery.matches) {
  import('./workbench/Workbench').then(({ renderWorkbench }) => renderWorkbench());
} else {
  // The workbench, the screenshot script and the browser tests control the app through this object.
  window.preview = {
    started: startSession(location.search),
    restart(query) {
      this.started = startSession(query);
    },
    async listScenarioNames() {
      await loadRuntime();
      const { scenarios } = await import('../scenarios');
      return scenarios.map(scenario => scenario.name);
    },
  };
}

wideWindowQuery.addEventListener('change', () => location.reload());
