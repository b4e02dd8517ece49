import { readFileSync } from "node:fs";
import { join } from "node:path";

const read = (path) => readFileSync(join(__dirname, "../..", path), "utf8");

describe("the Android project", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");

  test("asks only for the permissions that the app uses", () => {
    const asked = [...manifest.matchAll(/permission\.(\w+)"\s*\/>/g)];
    expect(asked.map(([, name]) => name)).toEqual([
      "INTERNET",
      "RECORD_AUDIO",
      "VIBRATE",
    ]);
  });

  test.each([
    "ACCESS_WIFI_STATE",
    "READ_EXTERNAL_STORAGE",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "WRITE_EXTERNAL_STORAGE",
  ])("removes %s, which a library would add", (name) => {
    expect(manifest).toContain(`permission.${name}" tools:node="remove"`);
  });

  test.each([
    "android.speech.RecognitionService",
    "android.intent.action.TTS_SERVICE",
  ])("can see the phone's %s", (action) => {
    const queries = manifest.match(/<queries>.*?<\/queries>/gs).join();
    expect(queries).toContain(`<action android:name="${action}"/>`);
  });

  test("stays out of cloud backups and off plain http", () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).not.toContain("usesCleartextTraffic");
  });

  test("erases partner sites' storage at launch", () => {
    expect(
      read("android/app/src/main/java/app/voicetravel/MainApplication.kt"),
    ).toContain('getDir("webview", MODE_PRIVATE).deleteRecursively()');
  });

  test("signs a release with the builder's own key", () => {
    const gradle = read("android/app/build.gradle");
    expect(gradle).toMatch(/release \{\s+signingConfig signingConfigs.release/);
    expect(gradle).toContain("findProperty('RELEASE_STORE_FILE')");
    expect(gradle).not.toContain("debug.keystore");
  });
});

describe("the iOS project", () => {
  const plist = read("ios/VoiceTravel/Info.plist");
  const reasons = [
    "NSMicrophoneUsageDescription",
    "NSSpeechRecognitionUsageDescription",
  ];

  test("asks only for the microphone and speech recognition", () => {
    expect(plist.match(/NS\w+UsageDescription/g)).toEqual(reasons);
    expect(read("ios/Podfile")).toMatch(
      /setup_permissions\(\[\s+'Microphone',\s+'SpeechRecognition',\s+\]\)/,
    );
  });

  test.each(reasons)("gives %s in English and Italian", (key) => {
    const [english, italian] = ["en", "it"].map((language) => {
      const strings = read(
        `ios/VoiceTravel/Supporting/${language}.lproj/InfoPlist.strings`,
      );
      return strings.match(`"?${key}"? = "(.+)";`)[1];
    });
    expect(plist).toContain(`<string>${english}</string>`);
    expect(italian).not.toBe(english);
  });

  test("keeps the databases out of iCloud backups", () => {
    expect(read("ios/VoiceTravel/AppDelegate.swift")).toMatch(
      /"SQLite".*isExcludedFromBackup = true/s,
    );
  });

  test("declares scenes, without which Xcode 27 builds crash", () => {
    expect(plist).toContain("UIApplicationSceneManifest");
  });
});
