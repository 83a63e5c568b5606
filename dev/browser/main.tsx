import {browserLocalPersistence} from 'firebase/auth';
import {createRoot} from 'react-dom/client';
import {useWindowDimensions} from 'react-native';
import {App} from '../../App';
import type {AppServices} from '../../src/services/platform/appServices';
import {createBackend} from '../../src/services/platform/backend';
import {addressesAt, DEMO_CONTACT, DEMO_FIREBASE} from '../addresses';
import {DevPanel} from '../panel/DevPanel';
import {PanelHandle} from '../panel/PanelHandle';
import {connectToLocalServices} from '../standIns/localServices';
import {browserDevice} from './device';
import './frame.css';

/** The same width at which frame.css draws the phone. */
const WIDE = 900;

const addresses = addressesAt(PORT_OFFSET);
const backend = createBackend(DEMO_FIREBASE, browserLocalPersistence);
const services: AppServices = {
  ...backend,
  ...connectToLocalServices(backend, addresses),
  device: browserDevice(addresses),
  linkOrigin: location.origin,
  contactEmail: DEMO_CONTACT,
};

function Panel() {
  const Shape = useWindowDimensions().width >= WIDE ? DevPanel : PanelHandle;
  return (
    <Shape
      backend={backend}
      devServer={addresses.devServer}
      openPath={path => location.assign(path)}
    />
  );
}

createRoot(document.getElementById('app')!).render(<App services={services} />);
createRoot(document.getElementById('panel')!, {
  identifierPrefix: 'panel',
}).render(<Panel />);
