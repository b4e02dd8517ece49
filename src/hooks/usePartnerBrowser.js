import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Linking, Networking } from "react-native";
import Toast from "react-native-toast-message";
import { isHttps } from "@utils/links";

// Payment forms draw their fields in frames like these, which load nothing.
const EMPTY_FRAMES = ["about:blank", "about:srcdoc"];

/** The in-app browser's state, and the WebView props that keep it on https. */
const usePartnerBrowser = (firstUrl) => {
  const { t } = useTranslation();
  const webView = useRef(null);
  const [source, setSource] = useState({ uri: firstUrl });
  const [page, setPage] = useState({ url: firstUrl, canGoBack: false });
  const [progress, setProgress] = useState(0);
  const [failed, setFailed] = useState(false);
  const canGoBack = page.canGoBack && !failed;

  useEffect(() => {
    if (!canGoBack) return undefined;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      webView.current.goBack();
      return true;
    });
    return () => listener.remove();
  }, [canGoBack]);

  // Android's `incognito` keeps cookies on disk until the next page opens.
  useEffect(() => () => Networking.clearCookies(() => {}), []);

  const complain = (key) => Toast.show({ type: "error", text1: t(key) });
  const fail = () => setFailed(true);

  const mayLoad = ({ url, isTopFrame }) => {
    if (isHttps(url)) return true;
    if (isTopFrame === false) return EMPTY_FRAMES.includes(url);
    complain("browser.refused");
    return false;
  };

  return {
    host: new URL(page.url).hostname,
    progress,
    failed,
    canGoBack,
    goBack: () => webView.current.goBack(),
    // Retry mounts a new WebView, since one whose process died cannot reload.
    retry: () => {
      setSource({ uri: page.url });
      setPage({ url: page.url, canGoBack: false });
      setProgress(0);
      setFailed(false);
    },
    openOutside: () =>
      Linking.openURL(page.url).catch(() => complain("browser.noBrowser")),
    webViewProps: {
      ref: webView,
      source,
      incognito: true,
      // The microphone was granted for questions, not for a partner's page.
      mediaCapturePermissionGrantType: "deny",
      // WebView hands whatever this list refuses to other apps, unchecked.
      originWhitelist: ["*"],
      onShouldStartLoadWithRequest: mayLoad,
      onOpenWindow: ({ nativeEvent: { targetUrl } }) => {
        if (!mayLoad({ url: targetUrl })) return;
        webView.current.injectJavaScript(
          `location.assign(${JSON.stringify(targetUrl)}); true;`,
        );
      },
      onNavigationStateChange: (next) => {
        if (isHttps(next.url)) setPage(next);
      },
      onLoadProgress: ({ nativeEvent }) => setProgress(nativeEvent.progress),
      onError: fail,
      onRenderProcessGone: fail,
      onContentProcessDidTerminate: fail,
    },
  };
};

export default usePartnerBrowser;
