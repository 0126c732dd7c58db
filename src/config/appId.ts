/** Identifies this app among the platform's apps in a session. */
export const APP_ID = 'awning';
