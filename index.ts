import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createPhoneEnvironment } from './src/di/createPhoneEnvironment';

const environment = createPhoneEnvironment();

registerRootComponent(() => createElement(App, environment));
