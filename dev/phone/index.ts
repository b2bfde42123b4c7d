// The entry of `npm run dev:phone`: the phone app itself, labelled as sample data. It runs in Expo
// Go, which brings its own Google Maps key and has no calendar module.
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { createElement, type ReactElement } from 'react';
import { App } from '../../App';
import { createPhoneServices } from '../../src/entry/createPhoneServices';
import { DATA_NOTICE } from '../dataNotice';
import { FONT_ASSETS } from '../fontAssets';
import { createFileCalendar } from '../../src/infrastructure/calendar/createFileCalendar';
import { systemSharing } from '../../src/infrastructure/sharing/systemSharing';

const services = { ...createPhoneServices(createFileCalendar(systemSharing)), notice: DATA_NOTICE };

function ExpoGoApp(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (fontError) throw fontError;
  return areFontsLoaded ? createElement(App, { services }) : null;
}

registerRootComponent(ExpoGoApp);
