// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import './global.css';
import {API_URL} from '@env';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createAppConfig} from './src/device/native/createAppConfig';
import {createNativeDevice} from './src/device/native/createNativeDevice';

const config = createAppConfig({apiUrl: API_URL, isDebugBuild: __DEV__});
const device = createNativeDevice();

function Root() {
  return <App device={device} config={config} />;
}

AppRegistry.registerComponent(appName, () => Root);
