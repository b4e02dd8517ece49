/* eslint-env browser */

/** The backend serves the preview itself. */
export const backendAddress = () => window.location.origin;
