import 'react-native-url-polyfill/auto';
import {AppRegistry, Linking} from 'react-native';
import {App} from '../../App';
import {name} from '../../app.json';
import {createPhoneServices} from '../../src/native/services';
import {addressesAt, DEMO_CONTACT, DEMO_FIREBASE} from '../addresses';
import {PanelHandle} from '../panel/PanelHandle';
import {connectToLocalServices} from '../standIns/localServices';

const addresses = addressesAt();
const phone = createPhoneServices({
  firebase: DEMO_FIREBASE,
  linkHost: 'highpost.example',
  contactEmail: DEMO_CONTACT,
  mapStyleUrl: '',
});
const services = {...phone, ...connectToLocalServices(phone, addresses)};
const openPath = path => Linking.openURL(`highpost://${path}`);

AppRegistry.registerComponent(name, () => () => (
  <>
    <App services={services} />
    <PanelHandle
      backend={services}
      devServer={addresses.devServer}
      openPath={openPath}
    />
  </>
));
