import { readConfig } from "./config";
import { createProductionPorts } from "./infra/productionPorts";
import { runProgram, untilAskedToStop } from "./lifecycle";
import { startBackend } from "./startBackend";

runProgram(async () => {
  const config = readConfig(process.env);
  const backend = await startBackend(createProductionPorts(config), config);
  await untilAskedToStop();
  await backend.stop();
});
