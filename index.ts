import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createPhoneServices } from './src/entry/createPhoneServices';

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
