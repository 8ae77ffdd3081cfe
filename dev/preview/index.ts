import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { installBrowserPolyfills } from './browserPolyfills';
import { Preview } from './Preview';
import './preview.css';

installBrowserPolyfills();
registerRootComponent(Preview);
