// Safari goes on reporting "prompt" after the traveller has agreed.
let agreed = false;

export default {
  async check() {
    const { state } = await navigator.permissions.query({ name: "microphone" });
    if (state === "denied") {
      return "denied";
    }
    if (state === "granted" || agreed) {
      return "granted";
    }
    // With no microphone there is nothing to ask for, and the recogniser
    // names that cause itself.
    const devices = await navigator.mediaDevices.enumerateDevices();
    return devices.some(({ kind }) => kind === "audioinput")
      ? "ask"
      : "granted";
  },

  async request() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    stream.getTracks().forEach((track) => track.stop());
    agreed = true;
    return true;
  },

  // A page cannot open its browser's settings.
  openSettings: null,
};
