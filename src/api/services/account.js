import { Failure } from "@utils/failure";
import { bodyWith } from "../failures";
import { asSession } from "../http";
import { paths } from "../paths";

export const accountCalls = (http) => ({
  requestCode: (email, language) =>
    http
      .post(paths.requestCode, { email, language })
      .then(bodyWith("resendInSeconds")),

  verifyCode: (email, code) =>
    http.post(paths.verify, { email, code }).then(bodyWith("accessToken")),

  revoke: (session) => http.post(paths.signOut, undefined, asSession(session)),

  deleteAccount: async (userId) => {
    const { status } = await http.delete(paths.account, { userId });
    // A wipe follows, so a Wi-Fi portal's 200 must not pass as confirmation.
    if (status !== 204) throw new Failure("unreachable");
  },
});
