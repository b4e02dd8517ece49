import { createHttp } from "./http";
import { accountCalls } from "./services/account";
import { chatCalls } from "./services/chat";

/** Every call the app makes. Each rejects with a Failure. */
export const createBackend = (options) => {
  const http = createHttp(options);
  return { ...accountCalls(http), ...chatCalls(http) };
};
