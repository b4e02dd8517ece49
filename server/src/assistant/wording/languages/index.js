import de from "./de.js";
import en from "./en.js";
import es from "./es.js";
import fr from "./fr.js";
import it from "./it.js";

/** The languages that code writes. Each has the same entries as en.js, which explains them. */
export const LANGUAGES = { en, it, es, fr, de };
