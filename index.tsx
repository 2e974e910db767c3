import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRoot } from './providers/AppRoot';
import { createDeviceServices } from './services/device-services';

// The root layout hides the splash screen once the diary has been read.
void preventAutoHideAsync();

const services = createDeviceServices();
registerRootComponent(() => <AppRoot services={services} />);
