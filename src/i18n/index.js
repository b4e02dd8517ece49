import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import enApp from "./en/app.json";
import enVoice from "./en/voice.json";
import itApp from "./it/app.json";
import itVoice from "./it/voice.json";

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {
    en: { app: enApp, voice: enVoice },
    it: { app: itApp, voice: itVoice },
  },
  lng: "en",
  fallbackLng: "en",
  defaultNS: "app",
  initAsync: false,
  interpolation: { escapeValue: false },
});

export default i18n;
