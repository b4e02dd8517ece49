import axios from "axios";
import { Failure } from "@utils/failure";
import { bodyWith, failureOf } from "./failures";
import { paths } from "./paths";

const TIMEOUT_MS = 30_000;

const bearerOf = (session) => `Bearer ${session.accessToken}`;

/** Options for a POST with no body, which a 401 must not set off a refresh for. */
export const asSession = (session) => ({
  headers: { Authorization: bearerOf(session), "Content-Type": false },
});

/**
 * The app's one axios instance. A request that names a `userId` is sent with
 * that account's token, or not at all once someone else has signed in.
 * `onRefused(session)` is awaited when the backend will not renew a session.
 */
export const createHttp = ({
  baseURL,
  sessions,
  onRefused,
  timeout = TIMEOUT_MS,
}) => {
  const http = axios.create({ baseURL, timeout });
  const renewals = new Map();

  const renew = async (stale) => {
    try {
      const fresh = await http
        .post(paths.refresh, undefined, asSession(stale))
        .then(bodyWith("accessToken"));
      if (sessions.current() === stale) await sessions.save(fresh);
    } catch (failure) {
      if (failure.code === "unauthorized" && sessions.current() === stale) {
        await onRefused(stale);
      }
      throw failure;
    } finally {
      renewals.delete(stale);
    }
  };

  const renewOnce = (stale) => {
    if (!renewals.has(stale)) renewals.set(stale, renew(stale));
    return renewals.get(stale);
  };

  http.interceptors.request.use((config) => {
    if (!config.userId) return config;
    const session = sessions.current();
    if (session?.userId !== config.userId) throw new Failure("unauthorized");
    config.headers.Authorization = bearerOf(session);
    return config;
  });

  http.interceptors.response.use(undefined, async (error) => {
    const { config, response } = error;
    if (response?.status !== 401 || !config.userId || config.isRepeat) {
      throw failureOf(error);
    }
    // Another call may have renewed the token while this one was under way.
    const session = sessions.current();
    if (session && config.headers.Authorization === bearerOf(session)) {
      await renewOnce(session);
    }
    return http.request({ ...config, isRepeat: true });
  });

  return http;
};
