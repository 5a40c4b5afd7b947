import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/600.css';
import '@fontsource/roboto/700.css';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createStores } from '../src/stores';
import { chooseBrowserFiles, downloadDocument } from './browser/fileDialogs';
import {
  eraseMemory,
  flushMemory,
  loadPersistentMemory,
} from './browser/persistentMemory';
import { preventClickOnNewModal } from './browser/touchClicks';
import { createFakeServices, type FakeServices } from './fakes';
import './phone.css';

const parameters = new URLSearchParams(location.search);

function connectBrowser(services: FakeServices): void {
  services.documentPicker.setFileChooser(chooseBrowserFiles);
  services.documentPicker.subscribeToSaves(downloadDocument);
  services.imagePicker.setFileChooser(chooseBrowserFiles);
  services.display.state.subscribe(({ brightnessOverride }) =>
    document.documentElement.classList.toggle(
      'dimmed',
      brightnessOverride !== undefined,
    ),
  );
  document.addEventListener('touchend', preventClickOnNewModal, {
    capture: true,
  });
  document.addEventListener('visibilitychange', () =>
    services.lifecycle.setState(document.hidden ? 'background' : 'active'),
  );
}

function applyParameters(services: FakeServices): void {
  const language = parameters.get('lang') === 'ja' ? 'ja' : 'en';
  const link = parameters.get('link');
  document.documentElement.lang = language;
  services.device.setLocale({
    language,
    region: language === 'ja' ? 'JP' : 'GB',
  });
  services.linking.setInitialUrl(
    link === null ? undefined : `fudebako://${link}`,
  );
}

async function launchApp(): Promise<void> {
  const memory = await loadPersistentMemory();
  if (parameters.has('erase')) {
    eraseMemory(memory);
    parameters.delete('erase');
    history.replaceState(null, '', `?${parameters}`);
  }
  const services = createFakeServices(memory);
  connectBrowser(services);
  applyParameters(services);

  if (parameters.has('sample') && !memory.system.has('hasSampleData')) {
    const { addSampleData } = await import('./samples');
    await addSampleData(
      services,
      parameters.get('sample') === 'large' ? 10 : 1,
    );
    memory.system.set('hasSampleData', true);
    await flushMemory();
  }

  performance.mark('app-launch');
  const stores = createStores(services);
  void stores.startup.startApp();
  window.preview = { services, stores };
  createRoot(document.querySelector('main')!).render(
    <App services={services} stores={stores} />,
  );
}

void launchApp();
