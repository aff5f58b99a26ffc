import './panel.css';

import { registerRootComponent } from 'expo';

import { createPhoneStore } from '../phone/phoneStore';
import { ControlPanel } from './ControlPanel';
import { readLaunchLink } from './newPhoneUrl';
import { PhoneFrame } from './PhoneFrame';
import { PhoneStoreContext } from './PhoneStoreContext';

/** Renders the panel, and beside it a frame that loads the app at this page's path. */
export function startPhonePage(): void {
  const store = createPhoneStore();
  window.phoneStore = store;
  store.setState({ pendingLink: readLaunchLink() });
  history.replaceState(null, '', location.pathname);

  registerRootComponent(function PhonePage() {
    return (
      <PhoneStoreContext value={store}>
        <main className="workbench">
          <PhoneFrame />
          <ControlPanel />
        </main>
      </PhoneStoreContext>
    );
  });
}
