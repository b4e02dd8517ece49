// Stands in for react-native-webview: a view that keeps the props it is given.
import { useImperativeHandle } from "react";
import { View } from "react-native";

export const commands = { goBack: jest.fn(), injectJavaScript: jest.fn() };

export const WebView = ({ ref, ...props }) => {
  useImperativeHandle(ref, () => commands);
  return <View {...props} />;
};
