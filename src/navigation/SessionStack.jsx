import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { colors } from "@assets/theme";
import CodeEntry from "@screens/Auth/CodeEntry";
import EmailEntry from "@screens/Auth/EmailEntry";
import Welcome from "@screens/Auth/Welcome";
import Conversations from "@screens/Main/Conversations";
import PartnerPage from "@screens/Main/PartnerPage";
import routes from "./routes";
import TravellerTabs from "./TravellerTabs";

const Stack = createNativeStackNavigator();
const screenOptions = { headerShown: false };
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.white },
};

const SessionStack = () => {
  const { t } = useTranslation();
  const { status, expired } = useSelector((state) => state.session);
  return (
    // The key drops the other stack's history when the session changes.
    <NavigationContainer
      key={status}
      theme={theme}
      documentTitle={{ formatter: () => t("appName") }}
    >
      {status === "signedIn" ? (
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen name={routes.tabs} component={TravellerTabs} />
          <Stack.Screen name={routes.conversations} component={Conversations} />
          <Stack.Screen
            name={routes.partnerPage}
            component={PartnerPage}
            options={{ animation: "slide_from_bottom", gestureEnabled: false }}
          />
        </Stack.Navigator>
      ) : (
        <Stack.Navigator
          initialRouteName={expired ? routes.signIn : routes.welcome}
          screenOptions={screenOptions}
        >
          <Stack.Screen name={routes.welcome} component={Welcome} />
          <Stack.Screen name={routes.signIn} component={EmailEntry} />
          <Stack.Screen name={routes.codeEntry} component={CodeEntry} />
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
};

export default SessionStack;
