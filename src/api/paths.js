export const paths = {
  requestCode: "/auth/request-code",
  verify: "/auth/verify",
  refresh: "/auth/refresh",
  signOut: "/auth/sign-out",
  account: "/account",
  chat: "/chat",
  quota: "/quota",
};
