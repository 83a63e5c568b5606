import 'react-native-url-polyfill/auto';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import settings from './app.settings.json';
import {createPhoneServices} from './src/native/services';

const services = createPhoneServices(settings);

AppRegistry.registerComponent(name, () => () => <App services={services} />);
