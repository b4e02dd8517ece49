import { launch } from "@redux/launch";
import { sendMessage } from "@redux/slices/chat";
import { requestCode, verifyCode } from "@redux/slices/session";
import { createAppStore } from "@redux/store";
import { CODE } from "./fake-backend";
import { phone } from "./phone";

export const EMAIL = "ada@example.com";

/** The real store, launched, with shorthands for what a traveller does. */
export const launchStore = async () => {
  const store = createAppStore();
  const run = (thunk) => store.dispatch(thunk).unwrap();

  const until = (holds) =>
    new Promise((resolve) => {
      const check = () => {
        if (!holds(store.getState())) return;
        stop();
        resolve();
      };
      const stop = store.subscribe(check);
      check();
    });

  await store.dispatch(launch());
  return {
    ...store,
    run,
    until,
    say: (text) => run(sendMessage({ text, inputMode: "text" })),
    signIn: async (email = EMAIL) => {
      await run(requestCode({ email }));
      await run(verifyCode({ email, code: CODE }));
      await until(({ quota }) => quota.remaining !== null);
    },
  };
};

export const signedInStore = async (email) => {
  const store = await launchStore();
  await store.signIn(email);
  return store;
};

export const relaunchStore = () => {
  phone.killApp();
  return launchStore();
};
