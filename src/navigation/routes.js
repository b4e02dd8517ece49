export default {
  welcome: "Welcome",
  signIn: "SignIn",
  codeEntry: "CodeEntry",
  tabs: "Tabs",
  chat: "Chat",
  saved: "Saved",
  settings: "Settings",
  conversations: "Conversations",
  partnerPage: "PartnerPage",
};
