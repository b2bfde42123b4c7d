// The only source of the policy. scripts/buildPrivacyPage.ts evaluates this file by itself, so it
// may import only types and macros. docs/release.md says what each statement depends on.
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export interface PolicySection {
  heading: MessageDescriptor;
  paragraphs: MessageDescriptor[];
  links?: { title: MessageDescriptor; url: string }[];
}

export interface PrivacyPolicy {
  title: MessageDescriptor;
  summary: MessageDescriptor;
  sections: PolicySection[];
}

export const PRIVACY_POLICY: PrivacyPolicy = {
  title: msg`Privacy policy`,
  summary: msg`Wattvane has no account and no ads. We do not track you or ask for your location.`,
  sections: [
    {
      heading: msg`On your device`,
      paragraphs: [
        msg`Your settings and everything that you enter, such as your tariff, are stored only on your device. The app also keeps downloaded figures and a random installation ID, which is never sent. Deleting the app removes all of this.`,
      ],
    },
    {
      heading: msg`On our server`,
      paragraphs: [
        msg`The app loads figures from our server over an encrypted connection. A request shows your IP address, technical details such as the system’s version and language, and which figures you need, such as those of your country, price zone and pins.`,
        msg`The server holds IP addresses only in memory, to limit excessive use. It logs only requests that fail, without the IP address.`,
      ],
    },
    {
      heading: msg({ message: 'Maps', comment: 'Heading in the privacy policy' }),
      paragraphs: [
        msg`Maps come from Apple on iPhone and iPad, and from Google on Android. When you open one, that company receives your IP address, details of your device and the area shown. Google also collects a pseudonymous ID, crash reports and how you move the map. Their own terms and policies apply.`,
      ],
      links: [
        {
          title: msg`Apple Maps: privacy`,
          url: 'https://www.apple.com/legal/privacy/data/en/apple-maps/',
        },
        { title: msg`Google: privacy`, url: 'https://policies.google.com/privacy' },
        { title: msg`Google Maps: terms of use`, url: 'https://maps.google.com/help/terms_maps/' },
      ],
    },
    {
      heading: msg({ message: 'Sharing', comment: 'Heading in the privacy policy' }),
      paragraphs: [
        msg`Anything that you share or add to a calendar goes only to the app that you choose. Wattvane cannot read your calendar, contacts or photos.`,
      ],
    },
    {
      heading: msg`Your rights`,
      paragraphs: [
        msg({
          message:
            'The publisher named on the app’s store page is the data controller. It processes requests on the basis of its legitimate interest in running the service. You can ask it for access or erasure, object to the processing, or complain to your data protection authority.',
          comment: "Use the GDPR's own terms in your language",
        }),
      ],
    },
  ],
};
