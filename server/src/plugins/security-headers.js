import helmet from "@fastify/helmet";
import fastifyPlugin from "fastify-plugin";

const API_POLICY = { defaultSrc: ["'none'"], frameAncestors: ["'none'"] };

// No upgrade-insecure-requests: the preview is opened over plain http.
const PREVIEW_POLICY = {
  defaultSrc: ["'self'"],
  // SQLite is WebAssembly, run in a worker.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", "blob:"],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "data:"],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

export default fastifyPlugin(async (app, { production }) => {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: production ? API_POLICY : PREVIEW_POLICY,
    },
    strictTransportSecurity: production && { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  });
  // The preview's files replace this with their own.
  app.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
  });
});
