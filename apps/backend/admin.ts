import { createBackend } from "./backend";
import { readConfig } from "./config";
import { runOperatorCommand } from "./feature/company/operatorCommands";
import { migrateDatabase } from "./infra/postgres/migrateDatabase";
import { createProductionPorts } from "./infra/productionPorts";
import { runProgram } from "./lifecycle";

runProgram(async () => {
  const config = readConfig(process.env);
  const ports = createProductionPorts(config);
  await migrateDatabase(config.DATABASE_URL, ports.logger);
  const backend = createBackend(ports, config);
  console.log(
    await runOperatorCommand(ports, backend.companies, process.argv.slice(2)),
  );
  await backend.close();
  await ports.database.close();
});
