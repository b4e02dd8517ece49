import { isHttps } from "@utils/links";

const LOCAL_BACKEND = "http://localhost:3000";

/** The backend's address, which is fixed when the app is built. */
export const backendAddress = () => {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (__DEV__) return address || LOCAL_BACKEND;
  if (!isHttps(address)) {
    throw new Error(
      "A release build needs an https backend address in EXPO_PUBLIC_API_URL.",
    );
  }
  return address;
};
