import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { isWideWindow, showPhoneFrame } from './phone-frame';
import { App } from '../app/App';
import { browserServices, SIGN_IN_RETURN_PATH } from './stand-ins/services';

async function start() {
  if (location.pathname === SIGN_IN_RETURN_PATH) return void maybeCompleteAuthSession();
  if (isWideWindow()) return showPhoneFrame();

  const query = new URLSearchParams(location.search);
  const dataSet = query.get('data');
  if (dataSet) {
    const { loadDataSet } = await import('./sample-data/load');
    await loadDataSet(browserServices, dataSet, Number(query.get('seed') ?? 1));
    // Once only: a reload must keep what was typed since.
    history.replaceState(null, '', '/');
  }
  registerRootComponent(() => <App services={browserServices} />);
}

void start();
