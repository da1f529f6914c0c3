import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { getApiUrl } from '@/config/apiUrl';
import { nativeDevice } from '@/device/native';
import { App } from './App';

registerRootComponent(() => createElement(App, { device: nativeDevice, apiUrl: getApiUrl() }));
