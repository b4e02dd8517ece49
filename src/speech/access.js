import { bounded } from "./guards";
import { sameTag } from "./languages";

const CHECK_LIMIT_MS = 1500;
const DIALOG_LIMIT_MS = 120000;
const ANDROID_13 = 33;
const NO_PROMISE = { onDevice: false, packOffered: false };

/** Decides whether the app may listen, and whether audio stays on the phone. */
export function createAccess({ recognition, permission, platform }) {
  let remembered = null;

  async function lookUpSupport(language) {
    if (!recognition.supportsOnDeviceRecognition()) {
      return NO_PROMISE;
    }
    const isLanguage = (tag) => sameTag(tag, language);
    if (platform.os === "ios") {
      // iOS answers for its own language only, and quietly uses its servers
      // for one it cannot recognise itself.
      return { ...NO_PROMISE, onDevice: isLanguage(platform.locale()) };
    }
    if (platform.version < ANDROID_13) {
      return NO_PROMISE;
    }
    const packs = await recognition.getSupportedLocales({});
    const onDevice = packs.installedLocales.some(isLanguage);
    return {
      onDevice,
      packOffered: !onDevice && packs.locales.some(isLanguage),
    };
  }

  // Android takes a while to list its packs, which would cost the first word.
  async function supportFor(language) {
    if (remembered?.language === language) {
      return remembered;
    }
    const found = await bounded(() => lookUpSupport(language), CHECK_LIMIT_MS);
    remembered = found ? { ...found, language } : null;
    return found ?? NO_PROMISE;
  }

  /** The verdict is "allowed", "ask", "denied", "unavailable" or "consent". */
  async function check({ language, consented }) {
    const status = await bounded(permission.check, CHECK_LIMIT_MS, "ask");
    if (status !== "granted") {
      return { verdict: status };
    }
    const { onDevice, packOffered } = await supportFor(language);
    const available = () => recognition.isRecognitionAvailable();
    if (!onDevice && !(await bounded(available, CHECK_LIMIT_MS, true))) {
      return { verdict: "unavailable" };
    }
    if (onDevice || consented) {
      return { verdict: "allowed", onDevice };
    }
    remembered = null;
    return { verdict: "consent", packOffered };
  }

  return {
    check,
    /** Shows the system's dialog, then checks again. */
    async ask(settings) {
      const granted = await bounded(permission.request, DIALOG_LIMIT_MS, false);
      return granted ? check(settings) : { verdict: "denied" };
    },
    /** Resolves with whether the phone took the request. */
    async downloadPack(locale) {
      const download = () =>
        recognition.androidTriggerOfflineModelDownload({ locale });
      return Boolean(await bounded(download, DIALOG_LIMIT_MS));
    },
    forget() {
      remembered = null;
    },
  };
}
