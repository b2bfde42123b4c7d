// The entry of `npm run dev:phone`: the phone app itself, labelled as sample data. It runs in Expo
// Go, which brings its own Google Maps key.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../../App';
import { createPhoneServices } from '../../src/entry/createPhoneServices';
import { DATA_NOTICE } from '../dataNotice';

const services = { ...createPhoneServices(), notice: DATA_NOTICE };

registerRootComponent(() => createElement(App, { services }));
