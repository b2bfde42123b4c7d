/** Build settings of whoever publishes the app. The row of an unset one is hidden. */
export interface PublisherSettings {
  supportEmail?: string;
  privacyPolicyUrl?: string;
}
