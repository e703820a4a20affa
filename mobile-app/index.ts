import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { appIn } from './App';
import { buildSettings } from './src/config/settings';
import { realWorld } from './src/services/device/real-world';

// A store's Billing goes in here: appIn({ ...realWorld(settings), billing }).
registerRootComponent(appIn(realWorld(buildSettings(Platform.OS))));
