import { SetupError } from "../../config";
import type { BackendPorts } from "../../port/backendPorts";
import { unwrapCompanyKey } from "./companyKey";

/** Running under another key would lock old companies out, and new ones once it was put right. */
export async function checkMasterKey({
  database,
  vault,
}: BackendPorts): Promise<void> {
  const [oldest] = await database.companies.list(1);
  try {
    if (oldest) unwrapCompanyKey(vault, oldest);
  } catch {
    throw new SetupError(
      "MASTER_KEY is not the key that this database was set up with",
    );
  }
}
