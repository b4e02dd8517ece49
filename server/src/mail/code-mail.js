// The code stays out of the subject, which lock screens and mail logs show.
export const codeMail = {
  en: (code, minutes) => ({
    subject: "Your Voice Travel sign-in code",
    text: `Your sign-in code is ${code}

It works once, for the next ${minutes} minutes.
If you did not ask for it, you can ignore this message.
`,
  }),
  it: (code, minutes) => ({
    subject: "Il tuo codice di accesso a Voice Travel",
    text: `Il tuo codice di accesso è ${code}

Puoi usarlo una sola volta, entro ${minutes} minuti.
Se non l'hai richiesto tu, ignora questo messaggio.
`,
  }),
};
