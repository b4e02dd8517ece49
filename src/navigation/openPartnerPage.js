import routes from "./routes";

export default (url, navigation) =>
  navigation.navigate(routes.partnerPage, { url });
