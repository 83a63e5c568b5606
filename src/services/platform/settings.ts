export interface AppSettings {
  firebase: {apiKey: string; projectId: string; appId: string};
  linkHost: string;
  contactEmail: string;
  mapStyleUrl: string;
}

export function requireSettings(settings: AppSettings): AppSettings {
  const {firebase, linkHost, contactEmail} = settings;
  const missing = Object.entries({
    'firebase.apiKey': firebase.apiKey,
    'firebase.projectId': firebase.projectId,
    'firebase.appId': firebase.appId,
    linkHost,
    contactEmail,
  }).flatMap(([name, value]) => (value?.trim() ? [] : name));
  if (missing.length > 0) {
    throw new Error(`Fill in ${missing.join(', ')} in app.settings.json.`);
  }
  return settings;
}
