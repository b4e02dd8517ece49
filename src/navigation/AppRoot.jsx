import { useFonts } from "expo-font";
import { useEffect } from "react";
import { StatusBar, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";
import fontFiles from "@assets/fontFiles";
import { colors, sizes } from "@assets/theme";
import ToastHost from "@components/ToastHost";
import useInterfaceLanguage from "@hooks/useInterfaceLanguage";
import { launch } from "@redux/launch";
import Starting from "@screens/Starting";
import StorageFailed from "@screens/StorageFailed";
import SessionStack from "./SessionStack";

const AppRoot = () => {
  const dispatch = useDispatch();
  const language = useInterfaceLanguage();
  const status = useSelector((state) => state.session.status);
  // If Roboto will not load, the system's typeface does the job.
  const [fontsLoaded, fontError] = useFonts(fontFiles);

  useEffect(() => {
    dispatch(launch());
  }, [dispatch]);

  let content = <SessionStack />;
  if (status === "failed") content = <StorageFailed />;
  if (status === "starting" || !(fontsLoaded || fontError))
    content = <Starting />;

  return (
    <GestureHandlerRootView style={styles.backdrop}>
      <StatusBar barStyle="dark-content" />
      <View lang={language} style={styles.column}>
        <SafeAreaProvider>
          {content}
          <ToastHost />
        </SafeAreaProvider>
      </View>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", backgroundColor: colors.row },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: sizes.column,
    overflow: "hidden",
    backgroundColor: colors.white,
  },
});

export default AppRoot;
