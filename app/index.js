import { registerRootComponent } from 'expo';
import App from './App';
import { watchForUpdates } from './src/services/appUpdates';

registerRootComponent(App);
watchForUpdates();
