import { createBackend } from "./backend";
import { readConfig } from "./config";
import { runOperatorCommand } from "./feature/company/operatorCommands";
import { migrateDatabase } from "./infra/postgres/migrateDatabase";
import { rewrapSecrets } from "./infra/postgres/rewrapSecrets";
import { createProductionPorts } from "./infra/productionPorts";
import { runProgram } from "./lifecycle";

runProgram(async () => {
  const config = readConfig(process.env);
  const ports = createProductionPorts(config);
  await migrateDatabase(config.DATABASE_URL, ports.logger);
  const backend = createBackend(ports, config);
  const operations = {
    ...backend.companies,
    rewrapSecrets: () => rewrapSecrets(config.DATABASE_URL, ports.vault),
  };
  console.log(
    await runOperatorCommand(ports, operations, process.argv.slice(2)),
  );
  await backend.close();
  await ports.database.close();
});
