import { createApp } from "./app";
import { parseConfig, serverConfigSchema } from "./config";
import { runCommand } from "./runCommand";

async function startServer(): Promise<void> {
  const config = parseConfig(serverConfigSchema, process.env);
  const app = await createApp(config);
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => {
      app.log.info({ signal }, "Shutting down");
      runCommand(() => app.close());
    });
  }
  await app.listen({ host: config.HOST, port: config.PORT });
  if (config.PUBLIC_URL === undefined) {
    app.log.warn(`PUBLIC_URL is not set, so recording URLs start with ${app.listeningOrigin}`);
  }
}

runCommand(startServer);
