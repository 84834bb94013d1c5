import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each root imports modules that throw on the other platform, so only one is loaded.
const { Root } = Platform.OS === 'web' ? require('./BrowserRoot') : require('./PhoneRoot');

registerRootComponent(Root);
