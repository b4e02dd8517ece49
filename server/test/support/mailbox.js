import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { cleanUp } from "./storage.js";

const decodeQuotedPrintable = (raw) =>
  decodeURIComponent(
    raw.replace(/=\r\n/g, "").replace(/=([\dA-F]{2})/g, "%$1"),
  );

/** A real SMTP server. While `refusing`, it quotes each mail in its refusal. */
export async function startMailbox(t) {
  const mailbox = { mails: [], refusing: false, password: "smtp-password" };
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, session, done) =>
      done(null, { user: password === mailbox.password && username }),
    async onData(stream, { envelope }, done) {
      const source = decodeQuotedPrintable(await text(stream));
      const to = envelope.rcptTo.map(({ address }) => address);
      const [code] = /\d{6}/.exec(source.slice(source.indexOf("\r\n\r\n")));
      mailbox.mails.push({ to, source, code });
      done(mailbox.refusing ? new Error(`Refused ${code} for ${to}`) : null);
    },
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.server.address();

  let closing;
  mailbox.close = () => (closing ??= new Promise((done) => server.close(done)));
  cleanUp(t, mailbox.close);
  mailbox.env = {
    SMTP_URL: `smtp://codes:${mailbox.password}@127.0.0.1:${port}`,
    MAIL_FROM: "Voice Travel <codes@example.com>",
  };
  return mailbox;
}
