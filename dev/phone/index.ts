// The entry of `npm run dev:phone`: the phone app itself, labelled as sample data. It runs in Expo
// Go, which brings its own Google Maps key.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../../App';
import { createPhoneEnvironment } from '../../src/di/createPhoneEnvironment';
import { DATA_NOTICE } from '../dataNotice';

const environment = { ...createPhoneEnvironment(), notice: DATA_NOTICE };

registerRootComponent(() => createElement(App, environment));
