import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createPhoneServices } from './src/entry/createPhoneServices';
import { createFileCalendar } from './src/infrastructure/calendar/createFileCalendar';
import { createSystemCalendar } from './src/infrastructure/calendar/createSystemCalendar';
import { systemSharing } from './src/infrastructure/sharing/systemSharing';

const services = createPhoneServices(createSystemCalendar(createFileCalendar(systemSharing)));

registerRootComponent(() => createElement(App, { services }));
